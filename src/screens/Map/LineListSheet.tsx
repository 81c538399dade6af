import type { ReactElement } from 'react';
import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { Sheet } from '../../component/ui/Sheet';
import type { MapTarget } from '../../types/map';
import { formatCount } from '../../utils/formatCount';
import { LineList } from './LineList';
import type { MapLines } from './useMapLines';

/** Every line in view, or those that share one spot. */
export type Listing = 'inView' | MapTarget[];

interface Props {
  listing: Listing;
  lines: MapLines;
  origin: Point;
  now: number;
  onPress: (line: Pin) => void;
  onClose: () => void;
}

export function LineListSheet({ listing, lines, onClose, ...list }: Props): ReactElement {
  const inView = listing === 'inView';
  const listed = inView
    ? lines.inView
    : lines.all.filter((line) => listing.some(({ id }) => id === line.id));
  return (
    <Sheet
      title={`${formatCount(listed.length, 'line')} ${inView ? 'here' : 'at this spot'}`}
      subtitle={inView ? 'Nearest first' : undefined}
      onClose={onClose}
    >
      <LineList lines={listed} {...list} />
    </Sheet>
  );
}
