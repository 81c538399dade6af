import { useEffect } from 'react';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { CLOCK_TOLERANCE_MS, selectClockOffset } from './clock';
import { useAppSelector } from '../hooks';

/** Calls `refetch` once the server's clock has passed `validUntil`. */
export function useRefetchAt(validUntil: string | null | undefined, refetch: () => unknown): void {
  const offsetMs = useAppSelector(selectClockOffset);
  const refetchLatest = useLatestCallback(refetch);
  useEffect(() => {
    if (!validUntil) return undefined;
    const remainingMs = Math.max(0, Date.parse(validUntil) - (Date.now() + offsetMs));
    // An early request would get the same `validUntil` back, and this effect would not run again.
    const timer = setTimeout(refetchLatest, remainingMs + 2 * CLOCK_TOLERANCE_MS);
    return () => clearTimeout(timer);
  }, [validUntil, offsetMs, refetchLatest]);
}
