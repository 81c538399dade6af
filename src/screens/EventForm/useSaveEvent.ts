import { Refusal } from '../../../core/contract/errors';
import type { EventDetail, NewEvent } from '../../../core/contract/events';
import {
  useCreateEventMutation,
  useEditEventMutation,
  useLazyGetEventQuery,
} from '../../api/events';
import { toRefusal } from '../../api/refusal';
import { changesTo } from '../shared/writing/changesTo';
import { useCreateOnce } from '../shared/writing/useCreateOnce';
import { clashesWith, type EventDraft, parseDraft, rebaseDraft } from './draft';

const CLASH = 'The same details were changed somewhere else. Save again to replace them with yours';

/**
 * Creates the event, or sends what the draft changes. After an edit made elsewhere both are kept,
 * and `onNewer` gets the newer event; only where they clash is the user asked.
 */
export function useSaveEvent(
  now: number,
  onNewer: (event: EventDetail) => void,
): (draft: EventDraft) => Promise<EventDetail> {
  const [getEvent] = useLazyGetEventQuery();
  const [createEvent] = useCreateEventMutation();
  const [editEvent] = useEditEventMutation();
  const createOnce = useCreateOnce();

  function change(event: EventDetail, content: NewEvent): Promise<EventDetail> {
    const { id: eventId, version } = event;
    return editEvent({ ...changesTo(event, content), eventId, version }).unwrap();
  }

  return async function save(draft) {
    const content = parseDraft(draft, now);
    const { original } = draft;
    if (!original) {
      return createOnce({
        create: (id) => createEvent({ ...content, id }).unwrap(),
        amend: async (id) => change(await getEvent(id).unwrap(), content),
      });
    }
    try {
      return await change(original, content);
    } catch (error) {
      if (toRefusal(error).code !== 'CONFLICT') throw error;
      const newer = await getEvent(original.id).unwrap();
      // It may be this very edit, from a try whose answer was lost.
      if (Object.keys(changesTo(newer, content)).length === 0) return newer;
      onNewer(newer);
      if (clashesWith(draft, newer)) throw new Refusal('CONFLICT', { message: CLASH });
      return save(rebaseDraft(draft, newer));
    }
  };
}
