import { createSelector } from '@reduxjs/toolkit';
import type { SavedItem } from '../../../core/contract/saved';
import { FRESH_WINDOW } from '../../../core/rules/estimate';
import { selectHasWaitingAsk } from '../asks/selectAsks';
import { selectServerNow } from '../connection/clock';
import { selectSaves } from '../saved/saved';
import type { RootState } from '../store';

/** An ended line can start again, so only an event has a last moment. */
function alertsUntil({ muted, formerName, event }: SavedItem): number {
  if (muted || formerName !== undefined) return -Infinity;
  return event ? Date.parse(event.endAt) : Infinity;
}

const selectSavesAlertUntil = createSelector(selectSaves, (saves) =>
  Math.max(...saves.map(alertsUntil)),
);

/** Whether the user has asked to hear of something, and the device would show it. */
export function selectAwaitsAlerts(state: RootState): boolean {
  const { user } = state.session;
  const { permissions } = state.alerts;
  if (!user || !permissions) return false;
  const now = selectServerNow(state);
  return (
    (permissions.saved === 'granted' && user.notifySaved && selectSavesAlertUntil(state) > now) ||
    (permissions.nearby === 'granted' && user.notifyNearby && !!user.homeArea) ||
    // An answer given just before an ask closed stays news for a while after.
    (permissions.replies === 'granted' && selectHasWaitingAsk(state, now - FRESH_WINDOW))
  );
}
