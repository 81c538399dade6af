import { Refusal } from '../../../core/contract/errors';
import { type Itinerary, itineraryInputSchema } from '../../../core/contract/itineraries';
import { fetchItinerary, itinerariesApi } from '../../api/itineraries';
import { lineTag } from '../../api/lines';
import { OUTDATED, toRefusal } from '../../api/refusal';
import { onServerEvent } from '../../api/socket';
import {
  applyEdit,
  changedCheckIns,
  findStop,
  type ItineraryEdit,
} from '../../utils/itineraryEdit';
import { selectItinerary } from './itineraryCopies';
import { editAnswered, editMade, type PendingEdit } from './itineraryEdits';
import type { AppThunk, Service } from '../store';
import { showToast } from '../device/toasts';

const { endpoints, util } = itinerariesApi;
const CONFLICT_RETRIES = 3;

/** Saves go one at a time, because each names the version that the one before it made. */
let lastSave: Promise<unknown> = Promise.resolve();

/** Shows the edit at once and saves it in its turn. If that fails, it is taken back and this rejects. */
export function editItinerary(itineraryId: string, edit: ItineraryEdit): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(saveInTurn(dispatch(editMade({ itineraryId, edit })).payload));
}

function saveInTurn({ key, itineraryId, edit }: PendingEdit): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const save = lastSave.then(async () => {
      try {
        const base =
          selectItinerary(getState(), itineraryId) ?? (await dispatch(fetchItinerary(itineraryId)));
        const saved = await dispatch(putEdited(base, edit, CONFLICT_RETRIES));
        // A check-in allows a review, which the line's own answer tells.
        dispatch(util.invalidateTags(changedCheckIns(base, saved).map(lineTag)));
      } finally {
        dispatch(editAnswered(key));
      }
    });
    lastSave = Promise.allSettled([save]);
    return save;
  };
}

/** After a change made elsewhere, the edit is applied again to the server's copy, so both are kept. */
function putEdited(
  base: Itinerary,
  edit: ItineraryEdit,
  retries: number,
): AppThunk<Promise<Itinerary>> {
  return async (dispatch) => {
    // Saving replaces every stop, and so would erase one of a kind that this app had to skip.
    if (base.stops.length < base.stopCount) throw OUTDATED;
    if ((edit.kind === 'move' || edit.kind === 'update') && !findStop(base, edit.targetId)) {
      throw new Refusal('NOT_FOUND', { message: 'That stop is no longer on this itinerary' });
    }
    const request = { id: base.id, ...itineraryInputSchema.parse(applyEdit(base, edit)) };
    try {
      return await dispatch(endpoints.putItinerary.initiate(request, { track: false })).unwrap();
    } catch (error) {
      if (!toRefusal(error).current || retries === 0) throw error;
      const current = await dispatch(fetchItinerary(base.id));
      return dispatch(putEdited(current, edit, retries - 1));
    }
  };
}

/** Finishes the saves that closing the app cut short, and follows changes made elsewhere. */
export const followItineraries: Service = ({ dispatch, getState }) => {
  for (const pending of getState().itineraryEdits.pending) {
    dispatch(saveInTurn(pending)).catch((error) =>
      showToast(`Your last itinerary change wasn't saved. ${toRefusal(error).message}`),
    );
  }
  return onServerEvent('changed', (resource) => {
    if (resource === 'itineraries') dispatch(util.invalidateTags(['Itinerary', 'ItineraryList']));
  });
};
