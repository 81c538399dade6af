import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { isLive } from '../../../core/rules/lineStatus';
import { pinBand } from '../../../core/rules/waitBand';
import { BandMark } from '../../component/line/BandMark';
import { HeroFigure } from '../../component/line/HeroFigure';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatAge } from '../../utils/formatTime';
import { formatLastReport, statusLabels, waitLabels } from '../../utils/formatWait';
import { Tile } from './Tile';

interface Props {
  pin: Pin;
  /** Unknown until the whole line has loaded. */
  reporterCount?: number;
  now: number;
}

export function WaitTile({ pin, reporterCount, now }: Props): ReactElement {
  const { estimateMin, estimateAt, status } = pin;
  const band = pinBand(pin);

  if (band === 'ended' || estimateMin === null || estimateAt === null) {
    return (
      <Tile question="How long?" testID="wait-tile">
        <Text variant="subtitle" color="muted" style={styles.noEstimate}>
          {isLive(status) ? waitLabels.unknown : statusLabels[status]}
        </Text>
        <Text variant="meta" color="muted">
          {formatLastReport(pin, now)}
        </Text>
      </Tile>
    );
  }
  return (
    <Tile question="How long?" testID="wait-tile">
      <HeroFigure value={estimateMin} unit=" min" muted={band === 'stale'} />
      <View style={styles.band}>
        <BandMark band={band} size={16} />
        <Text variant="label" style={styles.bandName}>
          {formatFacts(waitLabels[band], pin.rough && 'rough')}
        </Text>
      </View>
      <Text variant="meta" color="muted">
        {describeSources(pin.reportCount, reporterCount)}
      </Text>
      <Text variant="meta" color="muted">
        {formatAge(estimateAt, now)}
      </Text>
    </Tile>
  );
}

function describeSources(reportCount: number, reporterCount = reportCount): string {
  const reports = `from ${formatCount(reportCount, 'report')}`;
  if (reporterCount >= reportCount) return reports;
  return `${reports}, ${formatCount(reporterCount, 'person', 'people')}`;
}

const styles = StyleSheet.create({
  noEstimate: { marginVertical: space.sm },
  band: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  bandName: { flexShrink: 1 },
});
