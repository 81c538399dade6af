import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { agePin } from '../../../core/rules/pinAge';
import { LineCard } from '../../component/line/LineCard';
import { useAppSelector } from '../../store/hooks';
import { selectPinsById } from '../../store/lines/pins';
import { selectSavesById } from '../../store/saved/saved';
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
  const pin = useAppSelector(
    (state) => selectPinsById(state)[lineId] ?? selectSavesById(state)[lineId]?.line,
  );
  useEffect(() => {
    if (!pin) onClose();
  }, [pin, onClose]);
  if (!pin) return null;
  return (
    <LineCard
      line={agePin(pin, now)}
      now={now}
      distanceMeters={distanceTo(pin)}
      trailing={
        <SaveButton variant="icon" target={{ targetType: 'line', targetId: lineId, line: pin }} />
      }
      onDetails={() => navigation.navigate('LineDetail', { lineId })}
      onReport={() => navigation.navigate('ReportWait', { lineId })}
    />
  );
}
