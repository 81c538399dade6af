import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { showToast } from '../../store/device/toasts';
import { useAppDispatch } from '../../store/hooks';
import { timerStarted, timerStopped } from '../../store/reviews/lineTimer';
import { elapsedMs, type LineTimer } from '../../utils/lineTimer';
import { useFinishWait } from '../shared/inLine/useFinishWait';

interface Props {
  timer: LineTimer;
  canSellOut: boolean;
  now: number;
}

const DOUBLE_TAP_MS = 500;

/** The three ways in which a wait ends. */
export function WaitButtons({ timer, canSellOut, now }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { finish, busy } = useFinishWait(timer);

  function leave(): void {
    dispatch(timerStopped());
    showToast('Timer stopped', { label: 'Undo', onPress: () => dispatch(timerStarted(timer)) });
  }
  const reportSoldOut = (): void =>
    navigation.navigate('ReportWait', { lineId: timer.lineId, soldOut: true, thenGoBack: true });

  // These buttons appear where "I'm in this line" was, and must not take its second tap.
  const hasJustJoined = elapsedMs(timer, now) < DOUBLE_TAP_MS;
  const secondary = {
    compact: true,
    variant: 'secondary',
    disabled: busy,
    style: styles.button,
  } as const;
  return (
    <View style={[styles.row, hasJustJoined && styles.deaf]}>
      <Button {...secondary} label="I left" onPress={leave} />
      {canSellOut && <Button {...secondary} label="Sold out" onPress={reportSoldOut} />}
      <Button compact label="I'm through" busy={busy} style={styles.button} onPress={finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  deaf: { pointerEvents: 'none' },
  button: { flexGrow: 1 },
});
