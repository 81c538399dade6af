import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { showToast } from '../../store/device/toasts';
import { useAppDispatch } from '../../store/hooks';
import { timerStarted, timerStopped } from '../../store/reviews/lineTimer';
import type { LineTimer } from '../../utils/lineTimer';
import { useFinishWait } from '../shared/inLine/useFinishWait';

interface Props {
  timer: LineTimer;
  canSellOut: boolean;
}

/** The three ways in which a wait ends. */
export function WaitButtons({ timer, canSellOut }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { finish, busy } = useFinishWait(timer);

  function leave(): void {
    dispatch(timerStopped());
    showToast('Timer stopped', { label: 'Undo', onPress: () => dispatch(timerStarted(timer)) });
  }
  const reportSoldOut = (): void =>
    navigation.navigate('ReportWait', { lineId: timer.lineId, soldOut: true, thenGoBack: true });

  const secondary = {
    compact: true,
    variant: 'secondary',
    disabled: busy,
    style: styles.button,
  } as const;
  return (
    <View style={styles.row}>
      <Button {...secondary} label="I left" onPress={leave} />
      {canSellOut && <Button {...secondary} label="Sold out" onPress={reportSoldOut} />}
      <Button compact label="I'm through" busy={busy} style={styles.button} onPress={finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
