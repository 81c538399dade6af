import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import type { Bbox } from '../../../core/rules/geo';
import { useGetLiveForecastsQuery } from '../../api/events';
import { ageEvent } from '../../utils/eventTime';
import { useNow } from '../connection/clock';
import { useCatchUp } from '../connection/useCatchUp';

/**
 * The forecast events under way in a box. After a move, the old events stay until the new ones
 * arrive.
 */
export function useLiveForecasts(bbox: Bbox | null): CityEvent[] {
  const query = useGetLiveForecastsQuery(bbox ?? skipToken);
  const { data } = query;
  useCatchUp(query);
  const now = useNow();
  return useMemo(
    () => data?.events.filter((event) => ageEvent(event, now).status === 'live') ?? [],
    [data, now],
  );
}
