import type { Save, SavedItem } from '../../../core/contract/saved';
import type { Savable, ShownSavable } from '../../../core/contract/targets';
import { toIso } from '../../../core/time/durations';
import { withoutLine } from '../../api/lineIds';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { savedApi } from '../../api/saved';
import { selectServerNow } from '../connection/clock';
import { type PendingSave, saveRequested, saveSettled, selectSavesById } from './saved';
import type { AppThunk, RootState } from '../store';

/** Resolves with the reason if the write was rolled back. */
export type SavedWrite = AppThunk<Promise<ApiRefusal | null>>;

/** The last write queued for each target. Requests sent side by side could arrive in any order. */
const queues = new Map<string, Promise<unknown>>();

/** Shows `item` at once. Of several quick changes for one target, the last is the one that holds. */
function write(item: SavedItem | null, request: Save): SavedWrite {
  return (dispatch, getState) => {
    const { targetId } = request;
    const change: PendingSave = { targetId, item: item && withoutLine(item) };
    const isLatest = (): boolean => getState().saved.pending[targetId] === change;

    async function send(): Promise<ApiRefusal | null> {
      if (!isLatest()) return null;
      const sent = dispatch(savedApi.endpoints.putSaved.initiate(request));
      const { error } = await sent;
      sent.reset();
      if (!isLatest()) return null;
      queues.delete(targetId);
      dispatch(saveSettled(targetId));
      return refusalOf(error);
    }

    dispatch(saveRequested(change));
    const turn = Promise.resolve(queues.get(targetId)).then(send);
    queues.set(targetId, turn);
    return turn;
  };
}

function newSave(target: ShownSavable, state: RootState): SavedItem {
  const createdAt = toIso(selectServerNow(state));
  return {
    ...target,
    createdAt,
    note: null,
    muted: false,
    alertUnderMin: null,
    awaitsReview: false,
  };
}

/** Sets or clears a line's "under N minutes" alert, saving the line if it is not saved yet. */
export function saveWithAlert(target: ShownSavable, alertUnderMin: number | null): SavedWrite {
  return (dispatch, getState) => {
    const { targetType, targetId } = target;
    const item = selectSavesById(getState())[targetId] ?? newSave(target, getState());
    const alert = { alertUnderMin, muted: false };
    return dispatch(write({ ...item, ...alert }, { targetType, targetId, saved: true, ...alert }));
  };
}

/** Saving something that was just removed restores its settings. A new save sends no settings. */
export function addSave(target: ShownSavable): SavedWrite {
  return (dispatch, getState) => {
    const { targetType, targetId } = target;
    const removed = getState().saved.removed[targetId];
    if (removed) return dispatch(restoreSave({ ...removed, ...target }));
    const item = newSave(target, getState());
    return dispatch(write(item, { targetType, targetId, saved: true }));
  };
}

export function removeSave({ targetType, targetId }: Savable): SavedWrite {
  return write(null, { targetType, targetId, saved: false });
}

/** Undoes a removal, settings and date included. */
function restoreSave(item: SavedItem): SavedWrite {
  const { targetType, targetId, note, muted, alertUnderMin, createdAt, formerName } = item;
  return write(item, {
    targetType,
    targetId,
    saved: true,
    restoredNote: note,
    formerName,
    muted,
    alertUnderMin,
    createdAt,
  });
}
