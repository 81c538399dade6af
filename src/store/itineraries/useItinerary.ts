import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Itinerary, Stop } from '../../../core/contract/itineraries';
import { agePin } from '../../../core/rules/pinAge';
import { useGetItineraryQuery } from '../../api/itineraries';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { ageEvent } from '../../utils/eventTime';
import { applyEdit } from '../../utils/itineraryEdit';
import { stopAll } from '../../utils/stopAll';
import { useNow } from '../connection/clock';
import { useCatchUp } from '../connection/useCatchUp';
import { useAppDispatch, useAppSelector } from '../hooks';
import { followLine } from '../lines/followLines';
import { selectLines, withLine } from '../lines/selectLines';
import { useUser } from '../session/session';
import { selectItinerary } from './itineraryCopies';

interface LiveItinerary {
  /** With the edits still being saved. Undefined while loading, once deleted, and once the session has ended. */
  itinerary: Itinerary | undefined;
  /** As the server has it, without the stops' lines. */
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
  const dispatch = useAppDispatch();
  const query = useGetItineraryQuery(id);
  const { error, refetch } = query;
  useCatchUp(query);
  const pending = useAppSelector(({ itineraryEdits }) => itineraryEdits.pending);
  const now = useNow();
  const refusal = refusalOf(error);
  const saved = useAppSelector((state) => selectItinerary(state, id));
  const isSignedIn = useUser() !== null;

  const lineStops = saved?.stops.filter(({ targetType }) => targetType === 'line') ?? [];
  const joinKey = lineStops
    .map(({ targetId }) => targetId)
    .sort()
    .join();
  useEffect(() => {
    const lineIds = joinKey.split(',').filter(Boolean);
    return stopAll(lineIds.map((lineId) => dispatch(followLine(lineId))));
  }, [joinKey, dispatch]);

  const edited = useMemo(() => {
    const edits = pending.filter(({ itineraryId }) => itineraryId === id).map(({ edit }) => edit);
    return saved && isSignedIn ? edits.reduce(applyEdit, saved) : undefined;
  }, [saved, isSignedIn, pending, id]);
  const stops = useAppSelector(
    (state) => edited?.stops.map((stop) => withLine(selectLines(state), stop)) ?? [],
    shallowEqual,
  );
  const itinerary = useMemo(
    () => edited && { ...edited, stops: stops.map((stop) => ageStop(stop, now)) },
    [edited, stops, now],
  );
  return { itinerary, saved, refusal, refetch, now };
}
