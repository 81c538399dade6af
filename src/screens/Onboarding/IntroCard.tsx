import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { LegendPicture, PinsPicture, QueuePicture, Streets } from './pictures';

export const intro = [
  {
    Picture: PinsPicture,
    title: "What's that line for?",
    text: 'Bakeries, pop-ups, sample sales, restrooms. See the lines around you, live on the map.',
  },
  {
    Picture: LegendPicture,
    title: 'Know before you go',
    text: 'Each pin is the wait in minutes, from people who are there. Old reports turn gray.',
  },
  {
    Picture: QueuePicture,
    title: 'In line? Pass it on',
    text: 'Reporting takes two taps. Your location finds lines near you and shows you were there. Nobody else sees it.',
  },
];

interface Props {
  card: (typeof intro)[number];
  width: number;
  current: boolean;
}

export function IntroCard({ card: { Picture, title, text }, width, current }: Props): ReactElement {
  const styles = useStyles();
  return (
    // A phone's ScrollView ignores `aria-hidden`.
    <View aria-hidden={!current} style={[styles.page, { width }]}>
      <ScrollView contentContainerStyle={styles.card}>
        <View aria-hidden style={styles.picture}>
          <Streets />
          <Picture />
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="muted" style={styles.text}>
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A browser's pager wraps each page in a box of its own, which the page has to fill.
  page: { flexGrow: 1, maxHeight: '100%' },
  card: { flexGrow: 1, padding: space.lg, paddingBottom: 0, gap: space.sm },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.hairline,
  },
  // Three lines, so that the pictures are the same height on every card.
  text: { minHeight: 66 },
}));
