import type { ReactElement } from 'react';
import { PinCard } from './PinCard';
import { PlaceCard } from './PlaceCard';
import { PointCard } from './PointCard';
import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  now: number;
  onClose: () => void;
}

export function SelectionCard({ selection, ...card }: Props): ReactElement {
  switch (selection.kind) {
    case 'line':
      return <PinCard lineId={selection.id} {...card} />;
    case 'place':
      return <PlaceCard place={selection.place} {...card} />;
    case 'point':
      return <PointCard point={selection.point} onClose={card.onClose} />;
  }
}
