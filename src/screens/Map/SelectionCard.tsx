import { type ReactElement, useEffect } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import { AskCard } from '../shared/asks/AskCard';
import { EventCard } from '../shared/events/EventCard';
import { PinCard } from './PinCard';
import { PlaceCard } from './PlaceCard';
import { PointCard } from './PointCard';
import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  forecasts: CityEvent[];
  now: number;
  onClose: () => void;
}

export function SelectionCard({ selection, forecasts, ...card }: Props): ReactElement {
  switch (selection.kind) {
    case 'line':
      return <PinCard lineId={selection.id} {...card} />;
    case 'forecast':
      return (
        <ForecastCard
          event={forecasts.find(({ id }) => id === selection.id)}
          onClose={card.onClose}
        />
      );
    case 'ask':
      return <AskCard key={selection.id} askId={selection.id} {...card} />;
    case 'place':
      return <PlaceCard place={selection.place} {...card} />;
    case 'point':
      return <PointCard point={selection.point} onClose={card.onClose} />;
  }
}

/** It closes when its event ends or leaves the map. */
function ForecastCard({
  event,
  onClose,
}: {
  event?: CityEvent;
  onClose: () => void;
}): ReactElement | null {
  useEffect(() => {
    if (!event) onClose();
  }, [event, onClose]);
  return event ? <EventCard event={event} /> : null;
}
