import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Message } from '../../../core/contract/chat';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';

const CHATS_REMEMBERED = 100;

const markSchema = z.object({ lineId: z.string(), seq: z.int() });
type Mark = z.infer<typeof markSchema>;

const initialState: { marks: Mark[] } = { marks: [] };

/** The newest message seen in each of the chats last opened on this device. */
const slice = createSlice({
  name: 'chatRead',
  initialState,
  reducers: {
    chatRead(state, { payload: mark }: PayloadAction<Mark>) {
      const others = state.marks.filter(({ lineId }) => lineId !== mark.lineId);
      state.marks = [mark, ...others].slice(0, CHATS_REMEMBERED);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const chatReadReducer = persisted(slice, {
  version: 1,
  schema: z.object({ marks: z.array(markSchema) }),
});
export const { chatRead } = slice.actions;

export function useUnreadMessageCount(lineId: string, messages: readonly Message[]): number {
  const readTo = useAppSelector(
    (state) => state.chatRead.marks.find((mark) => mark.lineId === lineId)?.seq ?? 0,
  );
  return messages.filter(({ seq, mine }) => !mine && seq > readTo).length;
}
