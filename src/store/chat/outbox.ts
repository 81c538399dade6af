import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { type NewMessage, newMessageSchema } from '../../../core/contract/chat';
import { messagesApi, newestFirst } from '../../api/messages';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { RootState } from '../store';

const unsentSchema = newMessageSchema.extend({
  /** When Send or retry was pressed, by the device's clock. Null once it has failed. */
  sendingSince: z.number().nullable(),
  /** Why the server refused it. */
  refusal: z.string().nullable(),
  /** It was refused for its wording, so a retry cannot help. */
  needsEdit: z.boolean().optional(),
});
export type UnsentMessage = z.infer<typeof unsentSchema>;

const stateSchema = z.object({ messages: z.array(unsentSchema) });
type Outbox = z.infer<typeof stateSchema>;
const initialState: Outbox = { messages: [] };

function drop(outbox: Outbox, id: string): void {
  const index = outbox.messages.findIndex((message) => message.id === id);
  if (index !== -1) outbox.messages.splice(index, 1);
}

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** A retry passes the message's id, by which the server knows a repeat. */
    messageQueued: {
      prepare: ({ id = uuid(), lineId, text }: Omit<NewMessage, 'id'> & { id?: string }) => ({
        payload: { id, lineId, text, sendingSince: Date.now(), refusal: null },
      }),
      reducer(outbox, { payload: message }: PayloadAction<UnsentMessage>) {
        drop(outbox, message.id);
        outbox.messages.push(message);
      },
    },
    messageFailed(
      outbox,
      { payload }: PayloadAction<Pick<UnsentMessage, 'id' | 'refusal' | 'needsEdit'>>,
    ) {
      const message = outbox.messages.find(({ id }) => id === payload.id);
      if (message) Object.assign(message, payload, { sendingSince: null });
    },
    /** It was delivered or discarded. */
    messageSettled: (outbox, { payload: id }: PayloadAction<string>) => drop(outbox, id),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      // A message whose acknowledgement was lost turns up in the history.
      .addMatcher(messagesApi.endpoints.getMessages.matchFulfilled, (outbox, { payload }) => {
        for (const { id, mine } of newestFirst(payload.pages)) if (mine) drop(outbox, id);
      }),
});

export const outboxReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { messageQueued, messageFailed, messageSettled } = slice.actions;

/** Oldest first, across all lines. */
export const selectUnsent = (state: RootState): UnsentMessage[] => state.outbox.messages;
