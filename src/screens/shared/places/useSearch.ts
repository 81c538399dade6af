import { useMemo } from 'react';
import type { Point } from '../../../../core/rules/geo';
import type { Search } from '../../../api/places';
import { useDebounced } from '../../../utils/useDebounced';

const TYPING_PAUSE_MS = 200;

/** About 100 m: enough to rank by, without asking again at each step or telling the exact spot. */
export const coarse = (degrees: number): number => Number(degrees.toFixed(3));

/** The query for what is being typed, once the typing pauses. */
export function useSearch(text: string, near: Point | null): Search {
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const lat = near ? coarse(near.lat) : undefined;
  const lon = near ? coarse(near.lon) : undefined;
  return useMemo(() => ({ q, lat, lon }), [q, lat, lon]);
}
