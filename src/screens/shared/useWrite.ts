import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { type ApiRefusal, toRefusal } from '../../api/refusal';
import type { RootState } from '../../store/store';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { visitSignIn } from './signInGate';

interface Options {
  /** Shown by Sign-in, such as "Sign in to report a wait". */
  reason?: string;
  /** For a control with nowhere to show `refusal`. */
  onRefused?: (refusal: ApiRefusal) => void;
}

interface Write<Args extends unknown[]> {
  /** Never rejects. Calls made while one is under way are ignored. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  refusal: ApiRefusal | null;
  clearRefusal: () => void;
}

/**
 * Runs an action that needs an account. A guest, or a user whose session has expired, signs in
 * first and the action then finishes once. Closing Sign-in drops it without a refusal.
 *
 * The action holds the request and what follows its success, and fails by throwing, as `unwrap`
 * does. It starts over after a 401, so nothing before its request may have a lasting effect.
 */
export function useWrite<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { reason, onRefused }: Options = {},
): Write<Args> {
  const store = useStore<RootState>();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<ApiRefusal | null>(null);

  const isSignedIn = (): boolean => store.getState().session.user !== null;
  const signIn = async (): Promise<boolean> => (await visitSignIn(reason)) && isSignedIn();

  async function attempt(args: Args): Promise<void> {
    if (isSignedIn()) {
      try {
        return void (await action(...args));
      } catch (error) {
        if (toRefusal(error).code !== 'UNAUTHENTICATED') throw error;
      }
    }
    if (await signIn()) await action(...args);
  }

  const run = useLatestCallback(async (...args: Args) => {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await attempt(args);
    } catch (error) {
      setRefusal(toRefusal(error));
      onRefused?.(toRefusal(error));
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  });
  const clearRefusal = useLatestCallback(() => setRefusal(null));

  return { run, busy, refusal, clearRefusal };
}
