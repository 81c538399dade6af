import { useMemo } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import type { Bbox } from '../../../core/rules/geo';
import { useAppSelector } from '../../store/hooks';
import { selectSavesById } from '../../store/saved/saved';
import { useLiveForecasts } from '../../store/events/useLiveForecasts';
import type { MapFilter } from '../../store/device/mapFilter';

/** The events drawn as dashed pins. They have no category, so a category's chip hides them. */
export function useMapForecasts(bbox: Bbox | null, filter: MapFilter): CityEvent[] {
  const events = useLiveForecasts(bbox);
  const saves = useAppSelector((state) => (filter === 'saved' ? selectSavesById(state) : null));
  return useMemo(
    () => events.filter(({ id }) => filter === null || saves?.[id]),
    [events, filter, saves],
  );
}
