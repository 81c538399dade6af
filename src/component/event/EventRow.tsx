import type { ReactElement, ReactNode } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import { newYorkDay } from '../../../core/time/newYork';
import { formatDay } from '../../utils/days';
import { ageEvent } from '../../utils/eventTime';
import { formatDistance } from '../../utils/formatDistance';
import { eventStatusLabels, formatEventHours } from '../../utils/formatEvent';
import { formatFacts } from '../../utils/formatFacts';
import { DatePlate } from '../time/DatePlate';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { EventBadges } from './EventBadges';
import { eventTypeLabels } from './eventTypes';

interface Props {
  event: CityEvent;
  /** The status shown follows it. */
  now: number;
  distanceMeters?: number | null;
  onPress: () => void;
  /** A control of its own, such as the bookmark. */
  trailing?: ReactNode;
  /** One more line of text, such as a note. */
  extra?: ReactNode;
  last?: boolean;
}

export function EventRow({
  event: fetched,
  now,
  distanceMeters = null,
  extra,
  ...row
}: Props): ReactElement {
  const event = ageEvent(fetched, now);
  const day = newYorkDay(Date.parse(event.startAt));
  const isPast = event.status === 'past';
  const status = eventStatusLabels[event.status];
  const hours = formatEventHours(event);
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const facts = [eventTypeLabels[event.type], distance, event.place.name] as const;
  const expected = event.expectedLine && 'expected line';
  const spoken = [event.title, status, formatDay(day), hours, ...facts, expected];
  return (
    <ListRow
      title={event.title}
      label={spoken.filter(Boolean).join(', ')}
      leading={<DatePlate day={day} dashed={event.type === 'forecast'} past={isPast} />}
      {...row}
    >
      <Text variant="meta" color={isPast ? 'muted' : 'text'}>
        {formatFacts(isPast && status, hours)}
      </Text>
      <Text variant="meta" color="muted" numberOfLines={2}>
        {formatFacts(...facts)}
      </Text>
      {!isPast && <EventBadges event={event} />}
      {extra}
    </ListRow>
  );
}
