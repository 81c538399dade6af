import { type ApiRefusal, toRefusal } from '../../../api/refusal';
import { useLockFields } from '../../../component/ui/FieldLock';
import { useAppDispatch } from '../../../store/hooks';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { isSignedIn, signInFirst } from '../account/signInGate';
import { useAttempt } from './useAttempt';

interface Options<Args extends unknown[]> {
  /** Shown by Sign-in, such as "Sign in to report a wait". */
  reason?: string;
  /** Throws or rejects to refuse a faulty draft before anyone is asked to sign in. */
  check?: (...args: Args) => unknown;
  onRefused?: (refusal: ApiRefusal) => void;
}

export interface Write<Args extends unknown[]> {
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
  { reason, check, onRefused }: Options<Args> = {},
): Write<Args> {
  const dispatch = useAppDispatch();
  const { attempt, ...state } = useAttempt();
  const lockFields = useLockFields();

  async function runSignedIn(args: Args): Promise<void> {
    if (dispatch(isSignedIn())) {
      try {
        return void (await action(...args));
      } catch (error) {
        if (toRefusal(error).code !== 'UNAUTHENTICATED') throw error;
      }
    }
    if (await dispatch(signInFirst(reason))) await action(...args);
  }

  async function checkAndRun(args: Args): Promise<void> {
    try {
      await check?.(...args);
      await runSignedIn(args);
    } catch (error) {
      onRefused?.(toRefusal(error));
      throw error;
    }
  }

  const run = useLatestCallback((...args: Args) => attempt(() => lockFields(checkAndRun(args))));
  return { run, ...state };
}
