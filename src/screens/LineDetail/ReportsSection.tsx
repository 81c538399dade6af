import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../../core/contract/lines';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { ReportRow } from './ReportRow';

const SHOWN_AT_FIRST = 4;

export function ReportsSection({ line, now }: { line: Line; now: number }): ReactElement | null {
  const [expanded, setExpanded] = useState(false);
  if (line.reports.length === 0) return null;

  const shown = expanded ? line.reports : line.reports.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={styles.section}>
      <SectionHeading title="Recent reports" />
      {shown.map((report, index) => (
        <ReportRow key={report.id} report={report} now={now} last={index === shown.length - 1} />
      ))}
      {line.reports.length > SHOWN_AT_FIRST && (
        <Button
          compact
          variant="secondary"
          label={expanded ? 'Show fewer' : `Show ${line.reports.length - shown.length} more`}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
