import type { ShownSavable } from '../../../../core/contract/targets';
import { askForAlertsOnce } from '../../../store/alerts/alerts';
import { selectSavesById } from '../../../store/saved/saved';
import {
  addSave,
  removeSave,
  type SavedWrite,
  saveWithAlert,
} from '../../../store/saved/savedWrites';
import type { AppThunk } from '../../../store/store';
import { dismissToast, showToast } from '../../../store/device/toasts';
import { titleOf } from '../../../utils/formatGone';
import { haptics } from '../../../utils/platform/haptics';
import { isSignedIn, signInFirst } from '../account/signInGate';

/**
 * Resolves true unless the write was dropped or rolled back. It does not go through `useWrite`,
 * which would ignore a second tap while the first is under way.
 */
function writeSignedIn(write: SavedWrite, failure: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const mayWrite =
      dispatch(isSignedIn()) || (await dispatch(signInFirst('Sign in to save this')));
    if (!mayWrite) return false;
    const refusal = await dispatch(write);
    if (!refusal) return true;
    if (!dispatch(isSignedIn())) return dispatch(writeSignedIn(write, failure));
    haptics.warning();
    showToast(`${failure}. ${refusal.message}`);
    return false;
  };
}

export function setWaitAlert(target: ShownSavable, limit: number | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    haptics.selection();
    const isSet = await dispatch(writeSignedIn(saveWithAlert(target, limit), 'Alert not changed'));
    if (isSet && limit) await dispatch(askForAlertsOnce());
  };
}

/** Saves the target or, if it is saved already, removes it and offers Undo. */
export function toggleSave(target: ShownSavable): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    haptics.selection();
    const item = selectSavesById(getState())[target.targetId];
    if (!item) {
      dismissToast();
      const isSaved = await dispatch(writeSignedIn(addSave(target), 'Not saved'));
      if (isSaved) await dispatch(askForAlertsOnce());
      return;
    }
    const undo = {
      label: 'Undo',
      onPress: () => void dispatch(writeSignedIn(addSave(target), 'Not saved')),
    };
    const shown = item.place ?? item.line ?? item.event;
    const title = shown ? titleOf(item) : item.formerName;
    showToast(title ? `Removed “${title}” from Saved` : 'Removed from Saved', undo);
    await dispatch(writeSignedIn(removeSave(item), 'Not removed'));
  };
}
