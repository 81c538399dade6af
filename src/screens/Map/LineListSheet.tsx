import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import { EventRow } from '../../component/event/EventRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { Sheet } from '../../component/ui/Sheet';
import type { MapTarget } from '../../types/map';
import { formatCount } from '../../utils/formatCount';
import { LineList, type LineListProps } from './LineList';
import type { MapLines } from './useMapLines';

/** Every line in view, or those that share one spot. */
export type Listing = 'inView' | MapTarget[];

interface Props extends Omit<LineListProps, 'lines'> {
  listing: Listing;
  lines: MapLines;
  forecasts: CityEvent[];
  onClose: () => void;
}

export function LineListSheet({
  listing,
  lines,
  forecasts,
  onClose,
  ...list
}: Props): ReactElement {
  const navigation = useNavigation();
  const inView = listing === 'inView';
  const isListed = ({ id }: { id: string }): boolean =>
    inView || listing.some((target) => target.id === id);
  const listed = inView ? lines.inView : lines.all.filter(isListed);
  const expected = forecasts.filter(isListed);
  const count = formatCount(listed.length + (inView ? 0 : expected.length), 'line');
  return (
    <Sheet title={`${count} ${inView ? 'here' : 'at this spot'}`} onClose={onClose}>
      <LineList lines={listed} {...list} />
      {expected.length > 0 && <SectionHeading title="Expected now" />}
      {expected.map((event) => (
        <EventRow
          key={event.id}
          event={event}
          now={list.now}
          last={event === expected.at(-1)}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
    </Sheet>
  );
}
