import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persisted } from '../persistence/persisted';

const slice = createSlice({
  name: 'preferences',
  initialState: { onboarded: false },
  reducers: {
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
});

export const preferencesReducer = persisted(slice, {
  version: 1,
  schema: z.object({ onboarded: z.boolean() }).partial(),
});
export const { onboardingFinished } = slice.actions;
