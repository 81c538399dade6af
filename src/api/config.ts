import type { ZodType } from 'zod';
import { type AppConfig, appConfigSchema } from '../../core/contract/config';
import { api } from './api';

export const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<AppConfig, void>({
      query: () => '/config',
      // RTK Query's types allow no defaults, which let a stored copy of an older answer load.
      responseSchema: appConfigSchema as ZodType<AppConfig, AppConfig>,
    }),
  }),
});

export const { useGetConfigQuery } = configApi;
