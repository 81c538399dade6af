import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { describeEnding, endingWord } from '../../../core/rules/headlineWords';
import { pinBand } from '../../../core/rules/waitBand';
import { WaitBullet } from '../../component/line/WaitBullet';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatAge } from '../../utils/formatTime';
import {
  formatDoubt,
  formatLastReport,
  formatWait,
  shownTrend,
  waitLabels,
} from '../../utils/formatWait';
import { Answer } from './Answer';

const BULLET = 72;

interface Props {
  pin: Pin;
  /** Unknown until the whole line has loaded. */
  reporterCount?: number;
  now: number;
}

/** How long: the headline, what it rests on, and any reason to doubt it. */
export const WaitAnswer = memo(function WaitAnswer({
  pin,
  reporterCount,
  now,
}: Props): ReactElement {
  const { headlineMin, estimateMin, estimateAt } = pin;
  const doubt = formatDoubt(pin);
  const hasEstimate = pin.status !== 'ended' && estimateMin !== null && estimateAt !== null;
  const sources = hasEstimate && describeSources(pin.reportCount, reporterCount);
  const evidence = hasEstimate && `Estimate ${formatWait(estimateMin)} ${sources}`;
  const trend = shownTrend(pin);
  return (
    <View testID="wait-tile">
      <View accessible style={styles.row}>
        <WaitBullet wait={pin} size={BULLET} />
        <View style={styles.words}>
          <Text variant="subtitle">{lead(pin, now)}</Text>
          {hasEstimate && headlineMin !== null && (
            <Text variant="label">
              {formatFacts(waitLabels[pinBand(pin)], pin.rough && 'rough', trend)}
            </Text>
          )}
          {hasEstimate ? (
            <Text variant="meta" color="muted">
              {!doubt && (
                <Text variant="meta" color="muted">
                  {sources}
                </Text>
              )}
              {`${doubt ? 'Last wait reported' : ' ·'} ${formatAge(estimateAt, now)}`}
            </Text>
          ) : (
            <Text variant="meta" color="muted">
              {formatLastReport(pin, now)}
            </Text>
          )}
        </View>
      </View>
      {!!doubt && (
        <Answer icon="help-circle-outline" sentence={doubt} details={[evidence || null]} />
      )}
    </View>
  );
});

function lead(pin: Pin, now: number): string {
  if (pin.status === 'hidden') return 'Hidden';
  if (pin.status === 'ended') return describeEnding(pin, now);
  if (pin.doubt === 'maybe_ended') return `May have ${endingWord(pin).toLowerCase()}`;
  if (pin.headlineMin === null) return waitLabels.unknown;
  if (pin.status === 'stale') return `Was ${formatWait(pin.headlineMin)}`;
  return pin.headlineMin === 0 ? 'No line' : `About ${formatWait(pin.headlineMin)}`;
}

function describeSources(reportCount: number, reporterCount = reportCount): string {
  const reports = `from ${formatCount(reportCount, 'report')}`;
  if (reporterCount >= reportCount) return reports;
  return `${reports}, ${formatCount(reporterCount, 'person', 'people')}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
  words: { flex: 1 },
});
