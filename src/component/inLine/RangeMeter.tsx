import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeLeft } from '../../../core/inLine/timeLeft';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/tokens';

interface Props {
  startedAt: number;
  range: TimeLeft;
  now: number;
}

/** The time waited is solid, and the stretch in which the wait should end is dashed, like any forecast. */
export function RangeMeter({ startedAt, range, now }: Props): ReactElement {
  const styles = useStyles();
  const along = (time: number): `${number}%` =>
    `${(100 * Math.max(0, time - startedAt)) / (range.latestAt - startedAt)}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.part, styles.range, { left: along(range.earliestAt) }]} />
      <View style={[styles.part, styles.waited, { width: along(now) }]} />
    </View>
  );
}

const HEIGHT = 12;

const useStyles = makeStyles(({ colors }) => ({
  track: { height: HEIGHT, borderRadius: radius.round, backgroundColor: colors.sunken },
  part: { position: 'absolute', height: HEIGHT, minWidth: HEIGHT, borderRadius: radius.round },
  range: {
    right: 0,
    minWidth: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  waited: { backgroundColor: colors.accent },
}));
