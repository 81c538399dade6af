import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Category } from '../../../core/contract/lines';
import { linesApi } from '../../api/lines';

/** Null shows every line. */
export type MapFilter = Category | 'saved' | null;

export const categoryOf = (filter: MapFilter): Category | undefined =>
  filter === null || filter === 'saved' ? undefined : filter;

const slice = createSlice({
  name: 'mapFilter',
  initialState: null as MapFilter,
  reducers: { mapFiltered: (_filter, { payload }: PayloadAction<MapFilter>) => payload },
  extraReducers: (builder) =>
    // The user is told that their new line is on the map, so no filter may hide it.
    builder.addMatcher(linesApi.endpoints.createLine.matchFulfilled, (filter, { payload: line }) =>
      filter === line.category ? filter : null,
    ),
});

export const mapFilterReducer = slice.reducer;
export const { mapFiltered } = slice.actions;
