import { type ApiRefusal, toRefusal } from '../../api/refusal';
import { useAppDispatch } from '../../store/hooks';
import { editItinerary } from '../../store/itineraries/itineraries';
import { showToast } from '../../store/device/toasts';
import type { ItineraryEdit } from '../../utils/itineraryEdit';
import { haptics } from '../../utils/platform/haptics';
import { signInFirst } from '../shared/account/signInGate';

export type Edit = (edit: ItineraryEdit) => void;

/** Edits show at once and never wait for each other. One that fails is taken back, with a retry. */
export function useEdit(itineraryId: string): Edit {
  const dispatch = useAppDispatch();

  async function recover(change: ItineraryEdit, { code, message }: ApiRefusal): Promise<void> {
    if (code === 'UNAUTHENTICATED' && (await dispatch(signInFirst()))) return edit(change);
    haptics.warning();
    showToast(`Not saved. ${message}`, { label: 'Try again', onPress: () => edit(change) });
  }

  function edit(change: ItineraryEdit): void {
    dispatch(editItinerary(itineraryId, change)).catch((error) =>
      recover(change, toRefusal(error)),
    );
  }
  return edit;
}
