import { createSelector } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { CityEvent } from '../../../core/contract/events';
import type { PushMessage } from '../../types/platformPush';
import { reminderId, toReminderMessage } from '../../utils/alertMessage';
import { push } from '../../utils/platform/push';
import { remindersSet } from '../alerts/alerts';
import { selectClockOffset } from '../connection/clock';
import { selectSaves } from '../saved/saved';
import type { AppThunk, RootState, Service } from '../store';
import { whileSignedIn } from '../session/whileSignedIn';

/** Android holds 50 scheduled notifications for an app. */
const SCHEDULED_MAX = 40;

const selectWantedEvents = createSelector(
  selectSaves,
  ({ session, alerts }: RootState) =>
    session.user?.notifySaved === true && alerts.permissions?.saved === 'granted',
  (saves, isWanted): CityEvent[] =>
    saves.flatMap(({ event, muted }) => (isWanted && event && !muted ? [event] : [])),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** What this run of the app has handed to the device, by event. */
type HandedOver = Map<string, PushMessage & { at: number }>;

/** A reminder is handed over once, so one that has fired or been withdrawn does not come back. */
async function handOver(event: CityEvent, offsetMs: number, handed: HandedOver): Promise<void> {
  const message = toReminderMessage(event);
  const reminder = { ...message, at: Date.parse(event.startAt) - offsetMs };
  if (shallowEqual(reminder, handed.get(event.id))) return;
  await push.schedule(message, reminder.at);
  handed.set(event.id, reminder);
}

/** Makes the device's schedule match the saved events. */
const scheduleReminders =
  (handed: HandedOver): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    const offsetMs = selectClockOffset(state);
    const isAhead = ({ status, startAt }: CityEvent): boolean =>
      status === 'upcoming' && Date.parse(startAt) > Date.now() + offsetMs;
    const events = selectWantedEvents(state);
    const ahead = events
      .filter(isAhead)
      .sort((a, b) => a.startAt.localeCompare(b.startAt))
      .slice(0, SCHEDULED_MAX);
    // Reminders that have fired stay listed, so that the server's alert for the same start is not
    // shown too.
    const begun = events.filter(
      (event) => !isAhead(event) && state.alerts.reminders[event.id] === event.startAt,
    );
    const reminders = Object.fromEntries(
      [...ahead, ...begun].map(({ id, startAt }) => [id, startAt]),
    );
    dispatch(remindersSet(reminders));

    const dropped = Object.keys(state.alerts.reminders).filter((id) => !(id in reminders));
    for (const id of dropped) handed.delete(id);
    await Promise.allSettled([
      ...dropped.map((id) => push.cancel(reminderId(id))),
      ...ahead.map((event) => handOver(event, offsetMs, handed)),
    ]);
  };

/**
 * For the server's alert that an event has started. True if the device has said so already.
 * Otherwise any reminder still to come is withdrawn, so that the user hears it once.
 */
export function yieldToReminder(eventId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState) => {
    if (!(eventId in getState().alerts.reminders)) return false;
    const isPending = (await push.scheduledIds()).includes(reminderId(eventId));
    if (isPending) await push.cancel(reminderId(eventId));
    return !isPending;
  };
}

/** A saved event's start is known ahead, so it is the one alert that needs no open app. */
export const remindOfEvents: Service = whileSignedIn(({ dispatch, getState, subscribe }) => {
  let scheduled: { events: CityEvent[]; offsetMs: number } | undefined;
  let work = Promise.resolve();
  const handed: HandedOver = new Map();
  // A browser forgets its schedule with the page.
  if (Platform.OS === 'web') dispatch(remindersSet({}));

  return subscribe(() => {
    const state = getState();
    const wanted = { events: selectWantedEvents(state), offsetMs: selectClockOffset(state) };
    if (!state.alerts.permissions || shallowEqual(wanted, scheduled)) return;
    scheduled = wanted;
    work = work.then(() => dispatch(scheduleReminders(handed)));
  });
});
