import type { ReactElement } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { agePin } from '../../../core/rules/pinAge';
import { LineRow } from '../../component/line/LineRow';
import { useDistanceTo } from './useDistanceTo';

interface Props {
  line: Pin;
  now: number;
  onPress: (line: Pin) => void;
  last?: boolean;
}

/** A line in any list on the map or in search: aged to `now`, with its distance from the user. */
export function LiveLineRow({ line, now, onPress, last }: Props): ReactElement {
  const distanceTo = useDistanceTo();
  const aged = agePin(line, now);
  return (
    <LineRow
      line={aged}
      now={now}
      distanceMeters={distanceTo(line)}
      onPress={() => onPress(aged)}
      last={last}
    />
  );
}
