import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persisted } from '../persistence/persisted';

const stateSchema = z.object({
  onboarded: z.boolean(),
  savedSort: z.enum(['wait', 'distance', 'verdict', 'saved']),
});
type Preferences = z.infer<typeof stateSchema>;
export type SavedSort = Preferences['savedSort'];

const initialState: Preferences = { onboarded: false, savedSort: 'wait' };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    onboardingFinished(state) {
      state.onboarded = true;
    },
    savedSortChosen(state, { payload: sort }: PayloadAction<SavedSort>) {
      state.savedSort = sort;
    },
  },
});

export const preferencesReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { onboardingFinished, savedSortChosen } = slice.actions;
