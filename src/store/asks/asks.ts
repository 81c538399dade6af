import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Ask, type AskNews, askSchema } from '../../../core/contract/asks';
import type { Greeting } from '../../../core/contract/socket';
import { isAskOpen } from '../../../core/rules/asks';
import { bboxContains } from '../../../core/rules/geo';
import { SECOND } from '../../../core/time/durations';
import { asksApi } from '../../api/asks';
import { onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import { selectServerNow } from '../connection/clock';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { Service } from '../store';

const CLOSED_IDS_KEPT = 100;
/** Time for a new connection to watch the map and join its lines. */
const CONFIRM_WITHIN = 2 * SECOND;

const storedSchema = z.object({
  /** As last heard. One may have expired since. */
  byId: z.record(z.string(), askSchema),
  /** Those that the user is waiting on. */
  ownIds: z.array(z.string()),
});

interface AsksState extends z.infer<typeof storedSchema> {
  /** Asks from before this connection. They are dropped unless the server soon sends them again. */
  unconfirmedIds: string[];
  /** Latest last. A push can close an ask before the request that made it is answered. */
  closedIds: string[];
}

const initialState: AsksState = { byId: {}, ownIds: [], unconfirmedIds: [], closedIds: [] };

function keep(state: AsksState, asks: readonly Ask[]): void {
  const ids = new Set(asks.map(({ id }) => id));
  for (const ask of asks) state.byId[ask.id] = Object.assign(state.byId[ask.id] ?? {}, ask);
  state.unconfirmedIds = state.unconfirmedIds.filter((id) => !ids.has(id));
}

function drop(state: AsksState, isGone: (ask: Ask) => boolean): void {
  state.byId = Object.fromEntries(Object.entries(state.byId).filter(([, ask]) => !isGone(ask)));
}

function close(state: AsksState, ids: readonly string[]): void {
  drop(state, ({ id }) => ids.includes(id));
  state.closedIds = [...state.closedIds, ...ids].slice(-CLOSED_IDS_KEPT);
}

const { getAsks, createAsk, answerAsk, withdrawAsk } = asksApi.endpoints;

const slice = createSlice({
  name: 'asks',
  initialState,
  reducers: {
    greeted(state, { payload }: PayloadAction<Greeting>) {
      state.unconfirmedIds = Object.keys(state.byId);
      state.ownIds = payload.ownAskIds ?? [];
    },
    asksPushed(state, { payload }: PayloadAction<AskNews & { now: number }>) {
      keep(state, payload.asks);
      close(state, payload.closedIds);
      drop(state, (ask) => !isAskOpen(ask, payload.now));
    },
    unconfirmedDropped(state) {
      drop(state, ({ id }) => state.unconfirmedIds.includes(id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (state) => {
        state.ownIds = [];
      })
      .addMatcher(getAsks.matchFulfilled, (state, { payload, meta }) => {
        drop(state, (ask) => bboxContains(meta.arg.originalArgs, ask));
        keep(state, payload.asks);
      })
      .addMatcher(createAsk.matchFulfilled, (state, { payload: ask }) => {
        if (state.byId[ask.id] || !state.closedIds.includes(ask.id)) keep(state, [ask]);
        if (!state.ownIds.includes(ask.id)) state.ownIds.push(ask.id);
      })
      .addMatcher(answerAsk.matchFulfilled, (state, { meta }) => {
        close(state, [meta.arg.originalArgs.askId]);
      })
      .addMatcher(withdrawAsk.matchFulfilled, (state, { meta }) => {
        state.ownIds = state.ownIds.filter((id) => id !== meta.arg.originalArgs);
      }),
});

export const asksReducer = persisted(slice, { version: 1, schema: storedSchema });
const { greeted, asksPushed, unconfirmedDropped } = slice.actions;

/** Keeps the open asks current from the socket alone. */
export const followAsks: Service = ({ dispatch, getState }) => {
  let confirming: ReturnType<typeof setTimeout> | undefined;
  return stopAll([
    onServerEvent('hello', (greeting) => {
      dispatch(greeted(greeting));
      clearTimeout(confirming);
      confirming = setTimeout(() => dispatch(unconfirmedDropped()), CONFIRM_WITHIN);
    }),
    onServerEvent('asks', (news) =>
      dispatch(asksPushed({ ...news, now: selectServerNow(getState()) })),
    ),
    () => clearTimeout(confirming),
  ]);
};
