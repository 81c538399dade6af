import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';
import type { Line, LineUpdate, Pin, Viewport } from '../../core/contract/lines';
import type { Bbox } from '../../core/rules/geo';

// What the API layer tells the store, which it may not import.

export const sessionExpired = createAction('api/sessionExpired');
export const serverAnswered = createAction('api/serverAnswered');
export const serverUnreachable = createAction('api/serverUnreachable');
/** The payload is how far the server's clock is ahead of this device's, in milliseconds. */
export const clockCompared = createAction<number>('api/clockCompared');

/** Puts requests and answers in order. It is a count, because the device's clock can jump. */
export type Moment = number;
let lastMoment: Moment = 0;
export const nextMoment = (): Moment => ++lastMoment;

/** A line with its reports. The answer to a write has no verdict. */
export type LineNews = LineUpdate | (Line & Partial<Pick<LineUpdate, 'verdict'>>);

/** Batched, so that a screen renders once for the news and for the query that brought it. */
const onArrival =
  <News>() =>
  (news: News) =>
    prepareAutoBatched<News & { heardAt: Moment }>()({ ...news, heardAt: nextMoment() });

export const viewportLoaded = createAction(
  'api/viewportLoaded',
  onArrival<Viewport & { bbox: Bbox; category?: Pin['category']; askedAt: Moment }>(),
);
/** The lines of a list, and the ids of those that it names but that are no longer available. */
export const linesListed = createAction(
  'api/linesListed',
  onArrival<{ lines: Pin[]; goneIds: string[]; askedAt: Moment }>(),
);
export const lineAnswered = createAction(
  'api/lineAnswered',
  onArrival<{ line: LineNews; askedAt: Moment }>(),
);
/** `at` is the server's time. */
export const linePushed = createAction(
  'api/linePushed',
  onArrival<{ line: Pin | LineUpdate; at: string }>(),
);
/** The line was hidden or deleted, or merged into `intoId`. */
export const lineRemoved = createAction(
  'api/lineRemoved',
  onArrival<{ id: string; intoId?: string }>(),
);
