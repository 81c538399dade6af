import { type Forecast, forecastSchema } from '../../core/contract/forecast';
import { linesApi } from './lines';

const forecastApi = linesApi.injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query<Forecast, string>({
      query: (lineId) => `/lines/${lineId}/forecast`,
      responseSchema: forecastSchema,
      providesTags: (_forecast, _error, id) => [{ type: 'Forecast', id }],
    }),
  }),
});

export const { useGetForecastQuery } = forecastApi;
