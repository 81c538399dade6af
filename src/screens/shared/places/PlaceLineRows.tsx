import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlaceLineRow } from '../../../component/place/PlaceLineRow';
import type { PlaceView } from './usePlace';

interface Props extends Pick<PlaceView, 'lines' | 'usual'> {
  now: number;
}

export function PlaceLineRows({ lines, usual, now }: Props): ReactElement[] {
  const navigation = useNavigation();
  return lines.map((line) => (
    <PlaceLineRow
      key={line.id}
      line={line}
      now={now}
      usual={usual.find(({ lineId }) => lineId === line.id)}
      last={line === lines.at(-1)}
      onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
    />
  ));
}
