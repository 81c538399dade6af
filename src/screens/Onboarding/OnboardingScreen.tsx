import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useAppDispatch } from '../../store/hooks';
import { requestLocation } from '../../store/device/position';
import { onboardingFinished } from '../../store/device/preferences';
import { intro, IntroCard } from './IntroCard';

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [page, setPage] = useState(0);
  const isLast = page === intro.length - 1;

  function next(): void {
    pager.current?.scrollTo({ x: (page + 1) * width, animated: false });
    setPage(page + 1);
  }

  // The map opens behind the system's prompt, which a browser lets people ignore for ever.
  function finish(): void {
    void dispatch(requestLocation());
    dispatch(onboardingFinished());
  }

  const skip = <Button variant="signLink" label="Skip" onPress={finish} style={styles.skip} />;
  return (
    <Screen
      scroll={false}
      header={<SignBand title="NYC Line Tracker" actions={!isLast && skip} />}
      footer={
        <Button label={isLast ? 'Show lines near me' : 'Next'} onPress={isLast ? finish : next} />
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {intro.map((card, index) => (
          <IntroCard key={card.title} card={card} width={width} current={index === page} />
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={`Card ${page + 1} of ${intro.length}`}
        style={styles.dots}
      >
        {intro.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === page && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  skip: { paddingHorizontal: space.md },
  dots: { flexDirection: 'row', gap: 6, padding: space.lg },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.text },
}));
