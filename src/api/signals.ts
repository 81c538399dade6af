import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';
import type { Pin, Viewport } from '../../core/contract/lines';
import type { Bbox } from '../../core/rules/geo';

// What the API layer tells the store, which it may not import.

export const sessionExpired = createAction('api/sessionExpired');
export const serverAnswered = createAction('api/serverAnswered');
export const serverUnreachable = createAction('api/serverUnreachable');
/** The payload is how far the server's clock is ahead of this device's, in milliseconds. */
export const clockCompared = createAction<number>('api/clockCompared');

/** `askedAt` is by the device's clock. Batched, so that the map renders once for this and its query. */
export const viewportLoaded = createAction(
  'api/viewportLoaded',
  prepareAutoBatched<Viewport & { bbox: Bbox; category?: Pin['category']; askedAt: number }>(),
);
export const pinReceived = createAction('api/pinReceived', (pin: Pin) => ({
  payload: { pin, heardAt: Date.now() },
}));
export const lineRemoved = createAction('api/lineRemoved', (id: string) => ({
  payload: { id, heardAt: Date.now() },
}));
