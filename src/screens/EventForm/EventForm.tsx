import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { CityEvent } from '../../../core/contract/events';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { showToast } from '../../store/device/toasts';
import { haptics } from '../../utils/platform/haptics';
import { useLeaveGuard } from '../shared/writing/useLeaveGuard';
import { useWrite } from '../shared/writing/useWrite';
import { choiceErrors, draftErrors, type EventDraft, parseDraft, rebaseDraft } from './draft';
import { EventFields } from './EventFields';
import { useSaveEvent } from './useSaveEvent';

interface Props {
  /** Read once. */
  initial: EventDraft;
  now: number;
  onSaved: (event: CityEvent) => void;
}

export function EventForm({ initial, now, onSaved }: Props): ReactElement {
  const navigation = useNavigation();
  const [untouched] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const save = useSaveEvent(now, (newer) => setDraft((current) => rebaseDraft(current, newer)));
  const { original } = draft;
  const { leaveDialog, allowLeaving } = useLeaveGuard(
    !shallowEqual(draft, untouched),
    original ? 'Discard your changes?' : 'Discard this event?',
  );

  const { run, busy, refusal, clearRefusal } = useWrite(
    async () => {
      const event = await save(draft);
      haptics.success();
      showToast(original ? 'Changes saved' : 'Your event is on the calendar');
      allowLeaving();
      onSaved(event);
    },
    {
      reason: 'Sign in to add your event',
      check: () => parseDraft(draft, now),
      onRefused: () => haptics.warning(),
    },
  );

  function edit(change: Partial<EventDraft>): void {
    setDraft((current) => ({ ...current, ...change }));
    clearRefusal();
  }
  function submit(): void {
    setTried(true);
    void run();
  }

  // After the first try, each error stays until its own field is mended.
  const errors = tried
    ? { ...draftErrors(draft, now), ...refusal?.fields }
    : choiceErrors(draft, now);
  const notice = refusal?.fields ? 'Check the fields marked in red' : refusal?.message;
  return (
    <Screen
      header={
        <SignBand title={original ? 'Edit event' : 'New event'} onClose={navigation.goBack} />
      }
      footer={
        <>
          {!!notice && <Banner tone="danger" message={notice} />}
          <Button label={original ? 'Save changes' : 'Save event'} busy={busy} onPress={submit} />
        </>
      }
    >
      <EventFields value={draft} errors={errors} now={now} onChange={edit} />
      {leaveDialog}
    </Screen>
  );
}
