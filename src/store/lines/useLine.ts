import { useEffect, useMemo, useRef } from 'react';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { agePin } from '../../../core/rules/pinAge';
import { type Standing, useGetLineQuery } from '../../api/lines';
import { type ApiRefusal, isGone, refusalOf } from '../../api/refusal';
import { connectedSocket } from '../../api/socket';
import { useNow } from '../connection/clock';
import { useAfterGap } from '../connection/useCatchUp';
import { useAppDispatch, useAppSelector } from '../hooks';
import { followLine, rejoin } from './followLines';
import type { Detail } from './lineTable';
import { selectLineId, selectPin } from './selectLines';

interface LiveLine {
  /** Undefined while loading, and once the line is no longer available. */
  line: LineDetail | undefined;
  /** Available without a fetch, and offline, if the map or a list has shown the line. */
  pin: Pin | undefined;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  refetch: () => Promise<unknown>;
  now: number;
}

/**
 * The user's rights are fetched once. Later reports and reviews can change them, so they are
 * applied here.
 */
function assemble(pin: Pin, detail: Detail, { viewer }: Standing): LineDetail {
  const { reports } = detail;
  const isSoleReporter = reports.every(({ mine }) => mine);
  const isSoleReviewer = pin.ratingCount <= (viewer?.review ? 1 : 0);
  return {
    ...detail,
    ...pin,
    viewer: viewer && {
      ...viewer,
      canMove: viewer.canMove && isSoleReporter,
      canDelete: viewer.canDelete && isSoleReporter && isSoleReviewer,
      canReview: viewer.canReview || reports.some(({ mine }) => mine),
    },
  };
}

/** One line, fetched once and then kept current by the socket and by the clock. */
export function useLine(lineId: string): LiveLine {
  const dispatch = useAppDispatch();
  const id = useAppSelector((state) => selectLineId(state, lineId));
  const query = useGetLineQuery(id);
  // `data` outlasts a change of id, so a merge leaves the line on screen while its target loads.
  const { data: standing, error, refetch } = query;
  const held = useAppSelector((state) => selectPin(state, lineId));
  const detail = useAppSelector(({ lines }) => held && lines.details[held.id]);
  const now = useNow();

  // Joining after the fetch brings in whatever happened while it was under way.
  const hasSettled = query.currentData !== undefined || error !== undefined;
  useEffect(() => (hasSettled ? dispatch(followLine(id)) : undefined), [hasSettled, id, dispatch]);
  useAfterGap(query, () => (error || !connectedSocket()) && refetch());

  // Whatever made the line load again, such as blocking someone, may have changed its chat too.
  const { fulfilledTimeStamp } = query;
  const fetchedAt = useRef(fulfilledTimeStamp);
  useEffect(() => {
    if (fetchedAt.current && fetchedAt.current !== fulfilledTimeStamp) dispatch(rejoin(id));
    fetchedAt.current = fulfilledTimeStamp;
  }, [fulfilledTimeStamp, id, dispatch]);

  const shown = useMemo(() => {
    const refusal = refusalOf(error);
    if (isGone(refusal) || !held) return { line: undefined, pin: undefined, refusal };
    const pin = agePin(held, now);
    const line = detail && standing?.id === pin.id ? assemble(pin, detail, standing) : undefined;
    return { line, pin, refusal };
  }, [held, detail, standing, error, now]);
  return { ...shown, refetch, now };
}
