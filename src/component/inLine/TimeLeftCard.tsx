import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeLeft, type TimeLeft, type WaitSoFar } from '../../../core/inLine/timeLeft';
import { MINUTE } from '../../../core/time/durations';
import { formatTimeLeft } from '../../utils/formatInLine';
import { formatClock } from '../../utils/formatTime';
import { formatWait, waitFigure } from '../../utils/formatWait';
import { space } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RangeMeter } from './RangeMeter';

interface Props {
  wait: WaitSoFar;
  isForgotten: boolean;
  now: number;
}

const COUNT_TWICE = 'Count the people ahead of you twice, a few minutes apart, for';

export function TimeLeftCard({ wait, isForgotten, now }: Props): ReactElement {
  const left = timeLeft(wait, now);
  if (isForgotten)
    return <NoEstimate title="Timer left on" advice="It has run too long to measure your wait." />;
  if (!left) return <NoEstimate title="No wait to go by" advice={`${COUNT_TWICE} an estimate.`} />;
  if (left.progress === 'overtaken') {
    const how = wait.counts.length > 0 ? 'Count the people ahead of you again for' : COUNT_TWICE;
    return (
      <NoEstimate
        title="Longer than expected"
        advice={`Our estimate was too short. ${how} a new one.`}
      />
    );
  }

  const { figure, unit } = waitFigure(Math.round((left.likelyAt - now) / MINUTE));
  return (
    <Card accessible testID="time-left" style={styles.card}>
      {figure === '0' ? (
        <Text variant="title" center>
          Could be any minute
        </Text>
      ) : (
        <View style={styles.figure}>
          <Text variant="heading" color="muted">
            About{' '}
          </Text>
          <Text variant="hero" maxFontSizeMultiplier={1.4}>
            {figure}
          </Text>
          <Text variant="heading"> {unit} to go</Text>
        </View>
      )}
      <RangeMeter startedAt={wait.startedAt} range={left} now={now} />
      <View style={styles.ends}>
        <Text variant="label">{formatTimeLeft(left, now)}</Text>
        <Text variant="label">Likely through by {formatClock(left.latestAt)}</Text>
      </View>
      <Text variant="meta" color="muted">
        {describeBasis(left, wait)}
      </Text>
    </Card>
  );
}

function describeBasis({ basis, progress }: TimeLeft, { headlineMin }: WaitSoFar): string {
  const isSlow = progress === 'slow';
  if (basis === 'pace')
    return isSlow ? 'Slower than your counts suggested. Count again.' : 'Going by your own counts';
  const reported = `the ${formatWait(headlineMin ?? 0)} reported when you joined`;
  return isSlow ? `Slower than ${reported}` : `Going by ${reported}`;
}

function NoEstimate({ title, advice }: { title: string; advice: string }): ReactElement {
  return (
    <Card accessible testID="time-left" style={styles.card}>
      <Text variant="title" center>
        {title}
      </Text>
      <Text color="muted" center>
        {advice}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
