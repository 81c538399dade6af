import { type Forecast, forecastSchema } from '../../core/contract/forecast';
import { api } from './api';

const forecastApi = api.injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query<Forecast, string>({
      query: (lineId) => `/lines/${lineId}/forecast`,
      responseSchema: forecastSchema,
    }),
  }),
});

export const { useGetForecastQuery } = forecastApi;
