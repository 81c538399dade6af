import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { linesApi } from '../../api/lines';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';

const draftSchema = z.object({
  worthIt: z.boolean().nullable(),
  stars: z.int().nullable(),
  /** As typed. */
  wait: z.string(),
  text: z.string(),
});
export type ReviewDraft = z.infer<typeof draftSchema>;

// The line timer knows only the wait, so a draft may hold any part of the form.
const stateSchema = z.object({ byLine: z.record(z.string(), draftSchema.partial()) });
const initialState: z.infer<typeof stateSchema> = { byLine: {} };

const slice = createSlice({
  name: 'reviewDrafts',
  initialState,
  reducers: {
    reviewDrafted({ byLine }, action: PayloadAction<{ lineId: string } & Partial<ReviewDraft>>) {
      const { lineId, ...change } = action.payload;
      byLine[lineId] = { ...byLine[lineId], ...change };
    },
    reviewDraftDropped({ byLine }, { payload: lineId }: PayloadAction<string>) {
      Reflect.deleteProperty(byLine, lineId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(linesApi.endpoints.getLine.matchFulfilled, ({ byLine }, { payload, meta }) => {
        // A merged line answers as its target, and its draft goes with it.
        const askedId = meta.arg.originalArgs;
        const draft = byLine[askedId];
        if (!draft || askedId === payload.id) return;
        byLine[payload.id] = draft;
        Reflect.deleteProperty(byLine, askedId);
      }),
});

export const reviewDraftsReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { reviewDrafted, reviewDraftDropped } = slice.actions;

export const useReviewDraft = (lineId: string): Partial<ReviewDraft> | undefined =>
  useAppSelector(({ reviewDrafts }) => reviewDrafts.byLine[lineId]);
