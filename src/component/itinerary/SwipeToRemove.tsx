import type { ReactElement, ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { cancelPress } from '../../utils/platform/cancelPress';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** How far left a card must go, so that a slanted scroll removes nothing. */
const THRESHOLD = 110;
const FADE_IN_DISTANCE = 24;

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

/** Removes a card that is swiped left. Offer a button for the same. */
export function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={THRESHOLD}
      dragOffsetFromRightEdge={20}
      overshootRight={false}
      containerStyle={styles.card}
      onSwipeableOpenStartDrag={cancelPress}
      onSwipeableOpen={onRemove}
      renderRightActions={(_progress, shift) => <Underside shift={shift} />}
    >
      {children}
    </Swipeable>
  );
}

/** Invisible at rest, or it would fringe the card's corners. */
function Underside({ shift }: { shift: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, -shift.value / FADE_IN_DISTANCE) }));
  return (
    <Animated.View aria-hidden style={[styles.underside, fade]}>
      <Icon name="trash-outline" color="onAccent" />
      <Text variant="label" color="onAccent">
        Remove
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.card },
  underside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
}));
