import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import type { Category, Pin } from '../../../core/contract/lines';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { agePin } from '../../../core/rules/pinAge';
import { useGetPinsQuery } from '../../api/lines';
import { type ApiRefusal, toRefusal } from '../../api/refusal';
import { watchBox } from '../../api/socket';
import { useAppSelector } from '../../store/hooks';
import { selectPinsById } from '../../store/pins';
import { useRefetchAt } from '../../store/useRefetchAt';

/** Among hundreds of pins one expires every few seconds, so their refetches are grouped. */
const EXPIRY_STEP_MS = 10_000;

export interface MapLines {
  /** Every live line known, so that pins are already there as the map is dragged. */
  all: Pin[];
  inView: Pin[];
  /** The server has answered for this box and filter. */
  loaded: boolean;
  truncated: boolean;
  refusal: ApiRefusal | null;
  refetch: () => void;
}

function nextExpiry(pins: Pin[]): string | null {
  const times = pins.flatMap(({ validUntil }) => (validUntil ? [Date.parse(validUntil)] : []));
  if (times.length === 0) return null;
  return new Date(Math.ceil(Math.min(...times) / EXPIRY_STEP_MS) * EXPIRY_STEP_MS).toISOString();
}

/** The map's pins: fetched for the box, changed by the socket and aged to `now`. */
export function useMapLines(bbox: Bbox | null, category: Category | null, now: number): MapLines {
  const { currentData, error, refetch } = useGetPinsQuery(
    bbox ? { bbox, category: category ?? undefined } : skipToken,
  );
  useEffect(() => {
    if (bbox) watchBox(bbox);
  }, [bbox]);

  const byId = useAppSelector(selectPinsById);
  const { all, inView } = useMemo(() => {
    const live = Object.values(byId)
      .filter((pin) => !category || pin.category === category)
      .map((pin) => agePin(pin, now))
      .filter(({ status }) => isLive(status));
    return { all: live, inView: live.filter((pin) => bbox && bboxContains(bbox, pin)) };
  }, [byId, bbox, category, now]);
  useRefetchAt(nextExpiry(inView), refetch);

  return {
    all,
    inView,
    loaded: currentData !== undefined && !error,
    truncated: currentData?.truncated ?? false,
    refusal: error ? toRefusal(error) : null,
    refetch,
  };
}
