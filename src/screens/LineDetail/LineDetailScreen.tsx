import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { nameLine } from '../../../core/rules/lineName';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Screen } from '../../component/ui/Screen';
import { Text } from '../../component/ui/Text';
import { useFollowPosition } from '../../store/device/position';
import { showToast } from '../../store/device/toasts';
import { useForecast } from '../../store/lines/useForecast';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { formatProse } from '../../utils/formatProse';
import { isCoolingDown } from '../../utils/isCoolingDown';
import { LineAsk } from '../shared/asks/LineAsk';
import { useJoinAction } from '../shared/inLine/useJoinAction';
import { FromTheLine } from '../shared/lines/FromTheLine';
import { MainButtons } from '../shared/lines/MainButtons';
import { Placeholder } from '../shared/loading/Placeholder';
import { ActionRow } from './ActionRow';
import { CorrectionNotice } from './CorrectionNotice';
import { LineHeader } from './LineHeader';
import { OwnerSection } from './OwnerSection';
import { PlaceStrip } from './PlaceStrip';
import { ReportsSection } from './ReportsSection';
import { ReviewsSection } from './ReviewsSection';
import { StatusNotices } from './StatusNotices';
import { TrendSection } from './TrendSection';
import { VerdictAnswer } from './VerdictAnswer';
import { WaitAnswer } from './WaitAnswer';
import { WhenAnswer } from './WhenAnswer';

export function LineDetailScreen({ route, navigation }: ScreenProps<'LineDetail'>): ReactElement {
  const { lineId, usualAt } = route.params;
  useFollowPosition(useIsFocused());
  const { line, pin, refusal, refetch, now } = useLine(lineId);
  const forecast = useForecast(line);

  const mergedIntoId = line && line.id !== lineId ? line.id : null;
  useEffect(() => {
    if (!mergedIntoId) return;
    navigation.setParams({ lineId: mergedIntoId });
    showToast('That line was merged into this one');
  }, [mergedIntoId, navigation]);

  // Naming the page draws the navigator again, so that waits for the first frame.
  const title = useDeferredValue(pin ? nameLine(pin) : null, null);
  useEffect(() => void (title && navigation.setOptions({ title })), [title, navigation]);

  const join = useJoinAction(pin, now);
  const hasReported = isCoolingDown(line, now);
  // After a report the button moves to the footer, so it waits until the line says whether there was one.
  const offersJoin = join && !hasReported && (line ?? refusal) !== null;
  const isPublic = pin && pin.status !== 'hidden';
  return (
    <Screen
      testID="line-detail"
      header={<LineHeader pin={pin} onBack={navigation.goBack} />}
      subheader={pin && <PlaceStrip pin={pin} place={line?.place} />}
      // The user's new report brings the estimate back into view.
      topKey={line?.nextReportAt ?? undefined}
      footer={
        isPublic && (
          <AfterFirstFrame>
            <MainButtons pin={pin} line={line} now={now} next={hasReported ? join : null} />
          </AfterFirstFrame>
        )
      }
      onRefresh={refetch}
    >
      {line && <StatusNotices line={line} now={now} refusal={refusal} onRetry={refetch} />}
      {pin && (
        <Card rows>
          <WaitAnswer pin={pin} reporterCount={line?.reporterCount} now={now} />
          <VerdictAnswer pin={pin} line={line} />
          <WhenAnswer forecast={forecast} now={now} />
        </Card>
      )}
      {offersJoin && <Button compact variant="secondary" icon="timer-outline" {...join} />}
      <AfterFirstFrame>{isPublic && <ActionRow pin={pin} viewer={line?.viewer} />}</AfterFirstFrame>
      {line ? (
        <>
          <CorrectionNotice line={line} now={now} />
          {isPublic && <LineAsk pin={line} now={now} />}
          {!!line.description && <Text selectable>{formatProse(line.description)}</Text>}
          {isPublic && <FromTheLine line={line} now={now} />}
          <AfterFirstFrame>
            <TrendSection
              key={line.id}
              usualAt={usualAt}
              line={line}
              forecast={forecast}
              now={now}
            />
            <ReportsSection line={line} now={now} />
            <ReviewsSection line={line} now={now} />
            {line.viewer?.isOwner && <OwnerSection line={line} onDeleted={navigation.goBack} />}
          </AfterFirstFrame>
        </>
      ) : (
        <AfterFirstFrame>
          <Placeholder
            noun="line"
            refusal={refusal}
            heights={pin ? [240, 64] : [176, 240, 64]}
            onRetry={refetch}
          />
        </AfterFirstFrame>
      )}
    </Screen>
  );
}
