import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { reviewSchema } from '../../../core/contract/reviews';
import { useAppSelector } from '../hooks';
import { selectLineId } from '../lines/selectLines';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { AppThunk, RootState } from '../store';

const draftSchema = z.object({
  worthIt: z.boolean().nullable(),
  stars: z.int().nullable(),
  /** As typed. */
  wait: z.string(),
  text: z.string(),
});
export type ReviewDraft = z.infer<typeof draftSchema>;

/** Only the answers that the user has changed, so that a draft never blanks what it did not know. */
const storedDraftSchema = draftSchema.partial().extend({
  /** The review being edited, which a phone cannot fetch while offline or signed out. */
  editing: reviewSchema
    .pick({ id: true, worthIt: true, stars: true, actualWaitMin: true, text: true })
    .optional(),
  /** What the line timer measured. It is kept apart from `wait`, so it never replaces an answer. */
  timedMin: z.int().optional(),
  /** The id that it was last posted with, in case that answer was lost. */
  postedId: z.string().optional(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

const stateSchema = z.object({ byLine: z.record(z.string(), storedDraftSchema) });
const initialState: z.infer<typeof stateSchema> = { byLine: {} };

const slice = createSlice({
  name: 'reviewDrafts',
  initialState,
  reducers: {
    drafted({ byLine }, { payload }: PayloadAction<{ key: string; change: StoredDraft }>) {
      byLine[payload.key] = { ...byLine[payload.key], ...payload.change };
    },
    dropped({ byLine }, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(byLine, key);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const reviewDraftsReducer = persisted(slice, { version: 1, schema: stateSchema });

/** A draft stays under the id that it was begun with, even after that line is merged. */
function keyOf(state: RootState, lineId: string): string {
  const id = selectLineId(state, lineId);
  return (
    Object.keys(state.reviewDrafts.byLine).find((key) => selectLineId(state, key) === id) ?? id
  );
}

export const draftReview =
  (lineId: string, change: StoredDraft): AppThunk =>
  (dispatch, getState) =>
    void dispatch(slice.actions.drafted({ key: keyOf(getState(), lineId), change }));

export const dropReviewDraft =
  (lineId: string): AppThunk =>
  (dispatch, getState) =>
    void dispatch(slice.actions.dropped(keyOf(getState(), lineId)));

/** Takes the timer's wait out of a draft, and drops a draft that held nothing else. */
export function dropTimedWait(lineId: string): AppThunk {
  return (dispatch, getState) => {
    const { timedMin, ...rest } = selectDraft(getState(), lineId) ?? {};
    dispatch(dropReviewDraft(lineId));
    if (Object.keys(rest).length > 0) dispatch(draftReview(lineId, rest));
  };
}

const selectDraft = (state: RootState, lineId: string): StoredDraft | undefined =>
  state.reviewDrafts.byLine[keyOf(state, lineId)];

export const useReviewDraft = (lineId: string): StoredDraft | undefined =>
  useAppSelector((state) => selectDraft(state, lineId));
