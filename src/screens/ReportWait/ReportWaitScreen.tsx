import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Sheet } from '../../component/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { locateUser, useFollowPosition } from '../../store/device/position';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { ReportSheet } from './ReportSheet';

export function ReportWaitScreen({ route, navigation }: ScreenProps<'ReportWait'>): ReactElement {
  const { lineId, waitMin, soldOut, thenGoBack } = route.params;
  const { line, pin, refusal, refetch, now } = useLine(lineId);
  const dispatch = useAppDispatch();
  const focused = useIsFocused();

  // Locating starts now, so that the fix is ready by the time a wait is chosen.
  useFollowPosition();
  useEffect(() => void dispatch(locateUser()), [dispatch]);

  function onSent(): void {
    if (thenGoBack) navigation.goBack();
    else navigation.popTo('LineDetail', { lineId });
  }

  const sheet = { visible: focused, onClose: navigation.goBack };
  return pin ? (
    <ReportSheet
      pin={pin}
      line={line}
      startMin={waitMin}
      soldOut={soldOut}
      now={now}
      onSent={onSent}
      {...sheet}
    />
  ) : (
    <Sheet asScreen title="Report wait" {...sheet}>
      <Placeholder noun="line" refusal={refusal} heights={[48, 80, 112, 56]} onRetry={refetch} />
    </Sheet>
  );
}
