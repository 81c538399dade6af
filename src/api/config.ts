import { type AppConfig, appConfigSchema } from '../../core/contract/config';
import { api } from './api';

export const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<AppConfig, void>({
      query: () => '/config',
      responseSchema: appConfigSchema,
    }),
  }),
});

export const { useGetConfigQuery } = configApi;
