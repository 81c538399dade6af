import { useEffect, useRef } from 'react';
import type { Forecast } from '../../../core/contract/forecast';
import type { Pin } from '../../../core/contract/lines';
import { MINUTE, SECOND } from '../../../core/time/durations';
import { useGetForecastQuery } from '../../api/forecast';
import { useOffline } from '../connection/connection';

const REFRESH_MS = 5 * MINUTE;
/** A busy line changes every few seconds, and its forecast far less often. */
const LEAST_GAP_MS = 30 * SECOND;

/** Offline, or after a failure, only the usual waits are kept: the rest speaks of the next hours. */
export function useForecast({ id, version }: Pin): Forecast | undefined {
  const { currentData, isError, refetch } = useGetForecastQuery(id, {
    pollingInterval: REFRESH_MS,
  });
  const offline = useOffline();

  const asked = useRef({ version, at: 0 });
  useEffect(() => {
    if (asked.current.version === version) return undefined;
    const timer = setTimeout(
      () => {
        asked.current = { version, at: Date.now() };
        void refetch();
      },
      Math.max(0, asked.current.at + LEAST_GAP_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [version, refetch]);

  if (currentData && (offline || isError)) return { ...currentData, points: [], advice: null };
  return currentData;
}
