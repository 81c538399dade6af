import { useEffect, useMemo } from 'react';
import type { Itinerary, Stop } from '../../../core/contract/itineraries';
import { agePin } from '../../../core/rules/pinAge';
import { SECOND } from '../../../core/time/durations';
import { useGetItineraryQuery } from '../../api/itineraries';
import { type ApiRefusal, isGone, refusalOf } from '../../api/refusal';
import { joinLine } from '../../api/socket';
import { ageEvent } from '../../utils/eventTime';
import { applyEdit } from '../../utils/itineraryEdit';
import { nextExpiry } from '../../utils/nextExpiry';
import { stopAll } from '../../utils/stopAll';
import { useNow } from '../connection/clock';
import { useAppSelector } from '../hooks';
import { useRefetchAt } from '../connection/useRefetchAt';

interface LiveItinerary {
  /** With the edits still being saved. Undefined while loading, and once it is deleted. */
  itinerary: Itinerary | undefined;
  /** As the server has it. */
  saved: Itinerary | undefined;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  refetch: () => unknown;
  now: number;
}

function ageStop({ line, event, ...stop }: Stop, now: number): Stop {
  return { ...stop, line: line && agePin(line, now), event: event && ageEvent(event, now) };
}

/** One itinerary, with its waits kept current by the socket and by the clock. */
export function useItinerary(id: string): LiveItinerary {
  const { currentData, error, refetch } = useGetItineraryQuery(id);
  const pending = useAppSelector(({ itineraryEdits }) => itineraryEdits.pending);
  const now = useNow();
  const refusal = refusalOf(error);
  const saved = isGone(refusal) ? undefined : currentData;

  const lines = saved?.stops.flatMap(({ line }) => line ?? []) ?? [];
  const lineIds = lines.map((line) => line.id).sort();
  const joinKey = lineIds.join();
  useEffect(() => {
    const joinedIds = joinKey.split(',').filter(Boolean);
    return stopAll(joinedIds.map((lineId) => joinLine(lineId)));
  }, [joinKey]);
  useRefetchAt(nextExpiry(lines, SECOND), refetch);

  const itinerary = useMemo(() => {
    if (!saved) return undefined;
    const edits = pending.filter(({ itineraryId }) => itineraryId === id).map(({ edit }) => edit);
    const edited = edits.reduce(applyEdit, saved);
    return { ...edited, stops: edited.stops.map((stop) => ageStop(stop, now)) };
  }, [saved, pending, id, now]);
  return { itinerary, saved, refusal, refetch, now };
}
