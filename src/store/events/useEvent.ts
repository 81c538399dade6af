import type { EventDetail } from '../../../core/contract/events';
import { useGetEventQuery } from '../../api/events';
import { type ApiRefusal, isGone, refusalOf } from '../../api/refusal';
import { ageEvent } from '../../utils/eventTime';
import { useNow } from '../connection/clock';
import { useCatchUp } from '../connection/useCatchUp';

interface LiveEvent {
  /** Undefined while loading, and once the event is no longer available. */
  event: EventDetail | undefined;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  refetch: () => unknown;
  now: number;
}

/** One event, kept current by the socket and by the clock. */
export function useEvent(eventId: string): LiveEvent {
  const query = useGetEventQuery(eventId);
  const { currentData, error, refetch } = query;
  useCatchUp(query);
  const now = useNow();
  const refusal = refusalOf(error);
  const event = isGone(refusal) ? undefined : currentData;
  return { event: event && ageEvent(event, now), refusal, refetch, now };
}
