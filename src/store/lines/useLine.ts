import { useEffect, useMemo } from 'react';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { agePin } from '../../../core/rules/pinAge';
import { useGetLineQuery } from '../../api/lines';
import { type ApiRefusal, isGone, refusalOf } from '../../api/refusal';
import { joinLine } from '../../api/socket';
import { useNow } from '../connection/clock';
import { useAppSelector } from '../hooks';
import { selectPinsById } from './pins';
import { useRefetchAt } from '../connection/useRefetchAt';

interface LiveLine {
  /** Undefined while loading, and once the line is no longer available. */
  line: LineDetail | undefined;
  /** The line, or else the map's copy of it, which is there at once and offline too. */
  pin: Pin | undefined;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  refetch: () => Promise<unknown>;
  now: number;
}

/** One line, kept current by the socket and by the clock. */
export function useLine(lineId: string): LiveLine {
  const { currentData, error, refetch } = useGetLineQuery(lineId);
  const cached = useAppSelector((state) => selectPinsById(state)[lineId]);
  const now = useNow();

  const followedId = currentData?.id ?? lineId;
  useEffect(() => joinLine(followedId), [followedId]);
  useRefetchAt(currentData?.validUntil, refetch);

  const shown = useMemo(() => {
    const refusal = refusalOf(error);
    if (isGone(refusal)) return { line: undefined, pin: undefined, refusal };
    const line = currentData && agePin(currentData, now);
    return { line, pin: line ?? (cached && agePin(cached, now)), refusal };
  }, [currentData, cached, error, now]);
  return { ...shown, refetch, now };
}
