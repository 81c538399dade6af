import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { appConfigSchema } from '../../../core/contract/config';
import { configApi } from '../../api/config';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';

const configSchema = appConfigSchema.omit({ now: true });
type ServerConfig = z.infer<typeof configSchema>;

// Stored, so that sample data is still labelled as such after an offline restart.
const slice = createSlice({
  name: 'serverConfig',
  initialState: { config: null as ServerConfig | null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(configApi.endpoints.getConfig.matchFulfilled, (state, { payload }) => {
      state.config = configSchema.parse(payload);
    }),
});

export const serverConfigReducer = persisted(slice, {
  version: 1,
  schema: z.object({ config: configSchema.nullable() }),
});

/** Null until the server has answered once. */
export const useServerConfig = (): ServerConfig | null =>
  useAppSelector(({ serverConfig }) => serverConfig.config);
