import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { itineraryEditSchema } from '../../utils/itineraryEdit';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';

const pendingEditSchema = z.object({
  key: z.string(),
  itineraryId: z.string(),
  edit: itineraryEditSchema,
});
export type PendingEdit = z.infer<typeof pendingEditSchema>;

/** Edits that are on screen but not yet answered, oldest first. Stored, as the app may close first. */
const stateSchema = z.object({ pending: z.array(pendingEditSchema) });
const initialState: z.infer<typeof stateSchema> = { pending: [] };

const slice = createSlice({
  name: 'itineraryEdits',
  initialState,
  reducers: {
    editMade: {
      prepare: (made: Omit<PendingEdit, 'key'>) => ({ payload: { ...made, key: nanoid() } }),
      reducer: (state, { payload }: PayloadAction<PendingEdit>) => void state.pending.push(payload),
    },
    editAnswered(state, { payload: answered }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ key }) => key !== answered);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const itineraryEditsReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { editMade, editAnswered } = slice.actions;
