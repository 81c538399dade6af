import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CityEvent } from '../../../core/contract/events';
import type { Pin } from '../../../core/contract/lines';
import { Sheet } from '../../component/ui/Sheet';
import type { MapTarget } from '../../types/map';
import { formatCount } from '../../utils/formatCount';
import { compareByWait } from '../../utils/sortLines';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { ExpectedLines } from './ExpectedLines';

interface Props {
  stack: MapTarget[];
  lines: Pin[];
  forecasts: CityEvent[];
  now: number;
  onPress: (line: Pin) => void;
  onClose: () => void;
}

/** The lines that share one spot, which no zoom can pull apart. */
export function StackSheet({ stack, lines, forecasts, onClose, ...row }: Props): ReactElement {
  const isStacked = ({ id }: { id: string }): boolean => stack.some((target) => target.id === id);
  const live = lines.filter(isStacked).sort(compareByWait);
  const expected = forecasts.filter(isStacked);
  const count = formatCount(live.length + expected.length, 'line');
  return (
    <Sheet title={`${count} at this spot`} onClose={onClose}>
      <View>
        {live.map((line) => (
          <LiveLineRow readOnly key={line.id} line={line} last={line === live.at(-1)} {...row} />
        ))}
        <ExpectedLines events={expected} now={row.now} />
      </View>
    </Sheet>
  );
}
