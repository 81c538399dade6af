import { v4 as uuid } from 'uuid';
import { Refusal } from '../../../../core/contract/errors';
import type { FinishedLine } from '../../../../core/contract/finishes';
import { finishesApi } from '../../../api/finishes';
import { toRefusal } from '../../../api/refusal';
import { selectServerNow } from '../../../store/connection/clock';
import { showToast } from '../../../store/device/toasts';
import { selectPin } from '../../../store/lines/selectLines';
import { selectLineTimer, timerStarted, timerStopped } from '../../../store/reviews/lineTimer';
import { draftReview, dropTimedWait } from '../../../store/reviews/reviewDrafts';
import type { AppThunk } from '../../../store/store';
import { formatCount } from '../../../utils/formatCount';
import { formatWait } from '../../../utils/formatWait';
import { type LineTimer, measuredWait } from '../../../utils/lineTimer';
import { isSignedIn, signInFirst } from '../account/signInGate';
import { locateNear } from '../lines/locateNear';

const { postFinish, withdrawFinish } = finishesApi.endpoints;

export interface FinishedWait {
  /** Undefined if the timer measured nothing. */
  waitedMin?: number;
  /** Says who was told, or why nobody was. */
  message: string;
  undo: () => void;
}

/**
 * Tells the others and stops the timer. It never rejects: the wait is over even if nobody can be told.
 * Resolves null if another account has taken over meanwhile, since the wait was not theirs.
 */
export function finishWait(timer: LineTimer): AppThunk<Promise<FinishedWait | null>> {
  return async (dispatch, getState) => {
    const at = selectServerNow(getState());
    const waitedMin = measuredWait(timer, at);
    const restart = (): void => void dispatch(timerStarted(timer));
    if (waitedMin === undefined) {
      dispatch(timerStopped());
      return { message: 'Timer stopped', undo: restart };
    }

    const id = uuid();
    const { ownerId } = getState().session;
    const outcome = await dispatch(tellOthers({ id, lineId: timer.lineId, waitedMin })).then(
      describeTold,
      describeFailure,
    );
    if (ownerId !== null && ownerId !== getState().session.ownerId) return null;
    // The user may have joined another line meanwhile.
    if (selectLineTimer(getState())?.startedAt === timer.startedAt) {
      if (dispatch(isSignedIn())) dispatch(draftReview(timer.lineId, { timedMin: waitedMin }));
      dispatch(timerStopped());
    }
    return {
      waitedMin,
      message: `Through in ${formatWait(waitedMin)}. ${outcome}`,
      undo() {
        restart();
        dispatch(dropTimedWait(timer.lineId));
        void dispatch(takeBack(id));
      },
    };
  };
}

/** A guest tries first too, so that nobody is asked to sign in while offline or too far away. */
function tellOthers(finish: {
  id: string;
  lineId: string;
  waitedMin: number;
}): AppThunk<Promise<FinishedLine>> {
  return async (dispatch, getState) => {
    const pin = selectPin(getState(), finish.lineId);
    if (!pin) throw new Refusal('NOT_FOUND');
    const here = await dispatch(locateNear(pin));
    const post = (): Promise<FinishedLine> =>
      dispatch(postFinish.initiate({ ...finish, ...here }, { track: false })).unwrap();
    return post().catch(async (error: unknown) => {
      const needsAccount = toRefusal(error).code === 'UNAUTHENTICATED';
      if (needsAccount && (await dispatch(signInFirst('Sign in to tell the others'))))
        return post();
      throw error;
    });
  };
}

/** Also tried after a failure, since a finish whose answer was lost is on show all the same. */
function takeBack(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(withdrawFinish.initiate(id, { track: false }));
    if (error && toRefusal(error).code === 'NO_CONNECTION')
      showToast('No connection, so others may still see that you got through');
  };
}

function describeTold({ toldCount }: FinishedLine): string {
  if (toldCount === 0) return 'It now shows on this line';
  return `${formatCount(toldCount, 'person was', 'people were')} told`;
}

function describeFailure(error: unknown): string {
  const { code, message } = toRefusal(error);
  if (code === 'NO_CONNECTION') return 'No connection to tell the others';
  if (code === 'TOO_FAR') return "Not shared: we can't place you at the line";
  return code === 'UNAUTHENTICATED' ? 'Not shared' : `Not shared. ${message}`;
}
