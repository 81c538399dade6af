import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line, Pin } from '../../../core/contract/lines';
import { isNearEnoughToReport } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { usePosition } from '../../store/device/position';
import { useAppDispatch } from '../../store/hooks';
import { joinLine } from '../../store/reviews/joinLine';
import { useLineTimer } from '../../store/reviews/lineTimer';
import { isForgotten } from '../../utils/lineTimer';
import { haptics } from '../../utils/platform/haptics';
import { MainAction, reportLabel } from '../shared/lines/MainAction';

interface Props {
  pin: Pin;
  line: Line | undefined;
  now: number;
}

/** The main action, and for anyone near a live line the button that joins it, which leads after a report. */
export function MainButtons({ pin, line, now }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const position = usePosition();
  const timer = useLineTimer();
  const hasJoined = timer?.lineId === pin.id && !isForgotten(timer, now);
  const mayJoin =
    !hasJoined && isLive(pin.status) && position !== null && isNearEnoughToReport(position, pin);
  const isPaired = mayJoin && !!line?.nextReportAt && Date.parse(line.nextReportAt) > now;

  function join(): void {
    dispatch(joinLine(pin));
    haptics.success();
    navigation.navigate('InLine', undefined, { pop: true });
  }

  // One tree for both layouts, so that a press outlasts the line's arrival.
  return (
    <View style={[styles.buttons, isPaired && styles.pair]}>
      {mayJoin && (
        <Button
          compact
          variant={isPaired ? 'primary' : 'secondary'}
          label="I'm in this line"
          style={isPaired && styles.half}
          onPress={join}
        />
      )}
      {isPaired ? (
        <Button
          compact
          variant="secondary"
          label={reportLabel(pin, line)}
          style={styles.half}
          onPress={() => navigation.navigate('ReportWait', { lineId: pin.id })}
        />
      ) : (
        <MainAction pin={pin} line={line} now={now} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  pair: { flexDirection: 'row-reverse' },
  half: { flex: 1, paddingHorizontal: space.sm },
});
