import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Line } from '../../../core/contract/lines';
import { TREND_HOURS } from '../../component/line/trend';
import { TrendChart } from '../../component/line/TrendChart';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { SectionHeading } from '../../component/ui/SectionHeading';

export function TrendSection({ line, now }: { line: Line; now: number }): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeading title={`Last ${TREND_HOURS} hours`} />
      <TrendChart reports={line.reports} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
