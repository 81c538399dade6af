import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverAnswered, serverUnreachable } from '../../api/signals';
import { useAppSelector } from '../hooks';

const slice = createSlice({
  name: 'connection',
  initialState: { deviceOnline: true, serverReachable: true, gaps: 0 },
  reducers: {
    /** The server can be reached, but news may have been missed. */
    gapFound(state) {
      state.gaps += 1;
    },
    networkChanged(state, { payload: online }: PayloadAction<boolean>) {
      state.deviceOnline = online;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverAnswered, (state) => {
        state.serverReachable = true;
      })
      .addCase(serverUnreachable, (state) => {
        state.serverReachable = false;
      }),
});

export const connectionReducer = slice.reducer;
export const { gapFound, networkChanged } = slice.actions;

/** True in airplane mode, and when the last request did not reach the server. */
export const useOffline = (): boolean =>
  useAppSelector(({ connection }) => !connection.deviceOnline || !connection.serverReachable);
