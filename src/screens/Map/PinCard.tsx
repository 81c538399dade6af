import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { agePin } from '../../../core/rules/pinAge';
import { LineCard } from '../../component/line/LineCard';
import { space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';
import { useAppSelector } from '../../store/hooks';
import { selectNextReportAt, useLines } from '../../store/lines/selectLines';
import { LineAsk } from '../shared/asks/LineAsk';
import { useJoinAction } from '../shared/inLine/useJoinAction';
import { MainButtons } from '../shared/lines/MainButtons';
import { SaveButton } from '../shared/saving/SaveButton';
import { useDistanceTo } from '../shared/places/useDistanceTo';

interface Props {
  lineId: string;
  now: number;
  onClose: () => void;
}

export function PinCard({ lineId, now, onClose }: Props): ReactElement | null {
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const [pin] = useLines([lineId]);
  useEffect(() => {
    if (!pin) onClose();
  }, [pin, onClose]);
  const aged = pin && agePin(pin, now);
  const join = useJoinAction(aged, now);
  const hasReported = useAppSelector((state) => selectNextReportAt(state, lineId) > now);
  if (!pin || !aged) return null;
  return (
    <LineCard
      line={aged}
      now={now}
      distanceMeters={distanceTo(pin)}
      trailing={
        <>
          <SaveButton variant="icon" target={{ targetType: 'line', targetId: pin.id, line: pin }} />
          <IconButton
            icon="close"
            label="Close"
            color="muted"
            style={styles.close}
            onPress={onClose}
          />
        </>
      }
      onDetails={() => navigation.navigate('LineDetail', { lineId: pin.id })}
      notice={<LineAsk pin={aged} now={now} style={styles.ask} />}
      mainAction={
        <MainButtons key={pin.id} pin={aged} now={now} next={hasReported ? join : null} />
      }
    />
  );
}

const styles = StyleSheet.create({
  ask: { marginTop: space.sm },
  close: { marginTop: 6, marginLeft: space.sm, marginRight: -space.md },
});
