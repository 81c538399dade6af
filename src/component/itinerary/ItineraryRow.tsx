import type { ReactElement, ReactNode } from 'react';
import type { ItineraryPage } from '../../../core/contract/itineraries';
import { newYorkDay } from '../../../core/time/newYork';
import { formatNearDay } from '../../utils/days';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { DatePlate } from '../time/DatePlate';
import { ListRow } from '../ui/ListRow';

type ListedItinerary = ItineraryPage['itineraries'][number];

interface Props {
  itinerary: ListedItinerary;
  now: number;
  onPress: () => void;
  trailing?: ReactNode;
  last?: boolean;
}

export function ItineraryRow({ itinerary, now, ...row }: Props): ReactElement {
  const { name, date, stopCount } = itinerary;
  const facts = [formatNearDay(date, now), formatCount(stopCount, 'stop')];
  return (
    <ListRow
      title={name}
      detail={formatFacts(...facts)}
      label={[name, ...facts].join(', ')}
      leading={<DatePlate day={date} past={date < newYorkDay(now)} />}
      {...row}
    />
  );
}
