import { type ReactElement, useState } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import { Button } from '../../component/ui/Button';
import { Screen } from '../../component/ui/Screen';
import { Text } from '../../component/ui/Text';
import { useLine } from '../../store/useLine';
import type { ScreenProps } from '../../types/navigation';
import { LinePlaceholder } from '../shared/LinePlaceholder';
import { CorrectionNotice } from './CorrectionNotice';
import { LineHeader } from './LineHeader';
import { OwnerSection } from './OwnerSection';
import { ReportsSection } from './ReportsSection';
import { StatusNotices } from './StatusNotices';
import { TileRow } from './Tile';
import { TrendSection } from './TrendSection';
import { WaitTile } from './WaitTile';

export function LineDetailScreen({ route, navigation }: ScreenProps<'LineDetail'>): ReactElement {
  const { lineId } = route.params;
  const { line, pin, refusal, refetch, now } = useLine(lineId);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  const reportButton = pin && pin.status !== 'hidden' && (
    <Button
      label={reportLabel(pin, line)}
      onPress={() => navigation.navigate('ReportWait', { lineId })}
    />
  );
  return (
    <Screen
      testID="line-detail"
      header={<LineHeader pin={pin} line={line} onBack={navigation.goBack} />}
      footer={reportButton}
      refreshing={refreshing}
      onRefresh={refresh}
    >
      {line && <StatusNotices line={line} refusal={refusal} onRetry={refresh} />}
      {pin && (
        <TileRow>
          <WaitTile pin={pin} reporterCount={line?.reporterCount} now={now} />
        </TileRow>
      )}
      {line ? (
        <>
          <CorrectionNotice line={line} now={now} />
          {!!line.description && <Text selectable>{line.description}</Text>}
          <TrendSection line={line} now={now} />
          <ReportsSection line={line} now={now} />
          {line.viewer?.isOwner && <OwnerSection line={line} onDeleted={navigation.goBack} />}
        </>
      ) : (
        <LinePlaceholder
          refusal={refusal}
          heights={pin ? [240, 64] : [176, 240, 64]}
          onRetry={refresh}
        />
      )}
    </Screen>
  );
}

function reportLabel(pin: Pin, line: Line | undefined): string {
  if (line?.needsRestart) return 'Start this line again';
  return pin.status === 'ended' ? "Line's back? Report wait" : 'Report wait';
}
