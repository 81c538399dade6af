import { useEffect } from 'react';
import type { Itinerary, ItineraryPage } from '../../../core/contract/itineraries';
import { newYorkDay } from '../../../core/time/newYork';
import { itinerariesApi, useGetItinerariesInfiniteQuery } from '../../api/itineraries';
import type { Paged } from '../../types/paging';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useUser } from '../session/session';
import type { AppThunk } from '../store';
import { COPIES_KEPT, selectItineraries, selectItinerary } from './itineraryCopies';

/** Fetches the next few that the phone lacks, and learns which of its copies were deleted elsewhere. */
function refreshCopies({ itineraries, nextCursor }: ItineraryPage, today: string): AppThunk {
  return (dispatch, getState) => {
    const outdated = itineraries
      .filter(({ date }) => date >= today)
      .slice(-COPIES_KEPT / 2)
      .filter(({ id, version }) => selectItinerary(getState(), id)?.version !== version);
    const unlisted = selectItineraries(getState()).filter(
      (copy) => !nextCursor && !itineraries.some(({ id }) => id === copy.id),
    );
    for (const { id } of [...outdated, ...unlisted]) {
      dispatch(itinerariesApi.util.prefetch('getItinerary', id, { force: true }));
    }
  };
}

function pageOf(copies: Itinerary[]): ItineraryPage {
  const itineraries = [...copies].sort((a, b) => b.date.localeCompare(a.date));
  return { itineraries, nextCursor: null };
}

/** The user's itineraries or, while the server cannot list them, those that the phone holds. */
export function useItineraryList(now: number): Paged<ItineraryPage> {
  const dispatch = useAppDispatch();
  const query = useGetItinerariesInfiniteQuery(undefined, { skip: !useUser() });
  const copies = useAppSelector(selectItineraries);
  const firstPage = query.currentData?.pages[0];
  const today = newYorkDay(now);
  useEffect(() => {
    if (firstPage) dispatch(refreshCopies(firstPage, today));
  }, [firstPage, today, dispatch]);

  if (firstPage || !query.error || copies.length === 0) return query;
  return { ...query, currentData: { pages: [pageOf(copies)] } };
}
