import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { sessionExpired } from '../../api/signals';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';

const stateSchema = z.object({
  /** It can only read alerts, so it is kept outside the keystore, where a locked phone can read it. */
  token: z.string().nullable(),
  /** Where the next poll starts. */
  after: z.int(),
});
const initialState: z.infer<typeof stateSchema> = { token: null, after: 0 };

const slice = createSlice({
  name: 'alertPoll',
  initialState,
  reducers: {
    tokenIssued: (_state, { payload: token }: PayloadAction<string>) => ({ token, after: 0 }),
    tokenRefused: () => initialState,
    polled(state, { payload: after }: PayloadAction<number>) {
      state.after = after;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
});

export const alertPollReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { tokenIssued, tokenRefused, polled } = slice.actions;
