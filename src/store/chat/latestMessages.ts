import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LATEST_MESSAGES, type Message } from '../../../core/contract/chat';
import { type Moment, nextMoment } from '../../api/signals';
import { useAppSelector } from '../hooks';
import { signedOut } from '../session/session';

interface Chat {
  /** Newest first. Undefined until the line has been joined. */
  messages?: Message[];
  /** The last pushes, kept because the answer to a join can be older than they are. */
  pushes: Push[];
}

interface Push {
  id: string;
  /** Null when it was removed. */
  message: Message | null;
  heardAt: Moment;
}

function withPush(messages: Message[], { id, message }: Push): Message[] {
  return [...messages.filter((held) => held.id !== id), ...(message ? [message] : [])]
    .sort((a, b) => b.seq - a.seq)
    .slice(0, LATEST_MESSAGES);
}

const initialState: Record<string, Chat> = {};

/** The end of each followed line's chat. Joining the line brings it, so it costs no request. */
const slice = createSlice({
  name: 'latestMessages',
  initialState,
  reducers: {
    chatJoined(
      chats,
      { payload }: PayloadAction<{ lineId: string; messages: Message[]; askedAt: Moment }>,
    ) {
      const chat = (chats[payload.lineId] ??= { pushes: [] });
      chat.messages = chat.pushes
        .filter(({ heardAt }) => heardAt > payload.askedAt)
        .reduce(withPush, payload.messages);
    },
    messagePushed: {
      prepare: (id: string, message: Message | null) => ({
        payload: { id, message, heardAt: nextMoment() },
      }),
      reducer(chats, { payload: push }: PayloadAction<Push>) {
        // A removal does not say which chat it was in.
        const lineIds = push.message ? [push.message.lineId] : Object.keys(chats);
        for (const lineId of lineIds) {
          const chat = (chats[lineId] ??= { pushes: [] });
          chat.pushes = [...chat.pushes, push].slice(-LATEST_MESSAGES);
          chat.messages &&= withPush(chat.messages, push);
        }
      },
    },
    chatLeft(chats, { payload: lineId }: PayloadAction<string>) {
      Reflect.deleteProperty(chats, lineId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const latestMessagesReducer = slice.reducer;
export const { chatJoined, messagePushed, chatLeft } = slice.actions;

/** Newest first, for a line that a screen follows with `useLine`. Undefined until it is joined. */
export const useLatestMessages = (lineId: string): Message[] | undefined =>
  useAppSelector((state) => state.latestMessages[lineId]?.messages);
