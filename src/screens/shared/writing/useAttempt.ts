import { useEffect, useRef, useState } from 'react';
import { type ApiRefusal, toRefusal } from '../../../api/refusal';
import { useAppSelector } from '../../../store/hooks';

interface Attempt {
  /** Ignored while another is under way. */
  attempt: (action: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  refusal: ApiRefusal | null;
  clearRefusal: () => void;
}

/**
 * Runs one request at a time and keeps its refusal. "No connection" is cleared when the network
 * returns.
 */
export function useAttempt(): Attempt {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<ApiRefusal | null>(null);

  const deviceOnline = useAppSelector(({ connection }) => connection.deviceOnline);
  useEffect(() => {
    if (deviceOnline) setRefusal((shown) => (shown?.code === 'NO_CONNECTION' ? null : shown));
  }, [deviceOnline]);

  async function attempt(action: () => Promise<unknown>): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await action();
    } catch (error) {
      setRefusal(toRefusal(error));
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }
  return { attempt, busy, refusal, clearRefusal: () => setRefusal(null) };
}
