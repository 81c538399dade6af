import type { Ask, NewAsk } from '../../../../core/contract/asks';
import { useCreateAskMutation } from '../../../api/asks';
import { askForAlertsOnce } from '../../../store/alerts/alerts';
import { useAppDispatch } from '../../../store/hooks';
import { haptics } from '../../../utils/platform/haptics';
import { useDraftId } from '../../../utils/useDraftId';
import { isSignedIn } from '../account/signInGate';
import { useWrite, type Write } from '../writing/useWrite';

/** Sends either kind of ask. `draft` throws to refuse it, which spares a guest from signing in. */
export function useSendAsk<Args extends unknown[]>(
  draft: (...args: Args) => NewAsk | Promise<NewAsk>,
  onAsked?: (ask: Ask) => void,
): Write<Args> {
  const dispatch = useAppDispatch();
  const [createAsk] = useCreateAskMutation();
  const idFor = useDraftId();

  async function send(...args: Args): Promise<void> {
    const question = await draft(...args);
    const ask = await createAsk({ ...question, id: idFor(question) }).unwrap();
    // The same question, put again after its answer, is a new ask and needs a new id.
    idFor(null);
    haptics.success();
    onAsked?.(ask);
    void dispatch(askForAlertsOnce());
  }

  return useWrite(send, {
    reason: 'Sign in to ask, so that we can tell you the answer',
    check: (...args) => dispatch(isSignedIn()) || draft(...args),
    onRefused: () => haptics.warning(),
  });
}
