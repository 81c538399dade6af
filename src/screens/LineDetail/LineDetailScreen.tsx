import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { VerdictNow } from '../../component/review/VerdictNow';
import { space } from '../../component/theme/tokens';
import { Screen } from '../../component/ui/Screen';
import { Text } from '../../component/ui/Text';
import { showToast } from '../../store/device/toasts';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { formatProse } from '../../utils/formatProse';
import { Placeholder } from '../shared/loading/Placeholder';
import { ActionRow } from './ActionRow';
import { CorrectionNotice } from './CorrectionNotice';
import { LineHeader } from './LineHeader';
import { MainButtons } from './MainButtons';
import { OwnerSection } from './OwnerSection';
import { PlaceStrip } from './PlaceStrip';
import { ReportsSection } from './ReportsSection';
import { ReviewsSection } from './ReviewsSection';
import { StatusNotices } from './StatusNotices';
import { TileRow } from './Tile';
import { TrendSection } from './TrendSection';
import { VerdictTile } from './VerdictTile';
import { WaitTile } from './WaitTile';

export function LineDetailScreen({ route, navigation }: ScreenProps<'LineDetail'>): ReactElement {
  const { lineId, usualAt } = route.params;
  const { line, pin, refusal, refetch, now } = useLine(lineId);

  const mergedIntoId = line && line.id !== lineId ? line.id : null;
  useEffect(() => {
    if (!mergedIntoId) return;
    navigation.setParams({ lineId: mergedIntoId });
    showToast('That line was merged into this one');
  }, [mergedIntoId, navigation]);

  const isPublic = pin && pin.status !== 'hidden';
  return (
    <Screen
      testID="line-detail"
      header={<LineHeader pin={pin} onBack={navigation.goBack} />}
      subheader={pin && <PlaceStrip name={pin.placeName} address={line?.place.address} />}
      // The user's new report brings the estimate back into view.
      topKey={line?.nextReportAt ?? undefined}
      footer={isPublic && <MainButtons pin={pin} line={line} now={now} />}
      onRefresh={refetch}
    >
      {line && <StatusNotices line={line} now={now} refusal={refusal} onRetry={refetch} />}
      {pin && (
        <View style={styles.answers}>
          <TileRow>
            <WaitTile pin={pin} reporterCount={line?.reporterCount} now={now} />
            <VerdictTile pin={pin} line={line} />
          </TileRow>
          {line && <VerdictNow line={line} />}
        </View>
      )}
      {isPublic && <ActionRow pin={pin} viewer={line?.viewer} />}
      {line ? (
        <>
          <CorrectionNotice line={line} now={now} />
          {!!line.description && <Text selectable>{formatProse(line.description)}</Text>}
          <TrendSection key={line.id} usualAt={usualAt} line={line} now={now} />
          <ReportsSection line={line} now={now} />
          <ReviewsSection line={line} now={now} />
          {line.viewer?.isOwner && <OwnerSection line={line} onDeleted={navigation.goBack} />}
        </>
      ) : (
        <Placeholder
          noun="line"
          refusal={refusal}
          heights={pin ? [240, 64] : [176, 240, 64]}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.md } });
