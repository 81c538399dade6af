import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Forecast } from '../../../core/contract/forecast';
import type { Pin } from '../../../core/contract/lines';
import { MINUTE } from '../../../core/time/durations';
import { useGetForecastQuery } from '../../api/forecast';
import { useOffline } from '../connection/connection';
import { useAfterGap } from '../connection/useCatchUp';

/** A busy line changes every few seconds, and its forecast far less often. */
const REFRESH_MS = 5 * MINUTE;

/** Offline, or after a failure, only the usual waits are kept. The outlook could be out of date. */
export function useForecast(line: Pin | undefined): Forecast | undefined {
  const query = useGetForecastQuery(line?.id ?? skipToken, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
  });
  const { currentData, isError, fulfilledTimeStamp = 0, refetch } = query;
  useAfterGap(query, () => (isError || Date.now() - fulfilledTimeStamp > REFRESH_MS) && refetch());
  const offline = useOffline();

  if (currentData && (offline || isError)) return { ...currentData, points: [], advice: null };
  return currentData;
}
