import {
  type CityEvent,
  type EventDetail,
  eventDetailSchema,
  type EventEdit,
  type EventList,
  eventListSchema,
  type EventPage,
  eventPageSchema,
  type EventQuery,
  type NewEvent,
} from '../../core/contract/events';
import type { Bbox } from '../../core/rules/geo';
import { isOnDay } from '../utils/eventTime';
import { afterAnswer, api, type ApiThunk } from './api';
import { byCursor, type Cursor } from './paging';

/** A query provides this tag for each event in it, and is fetched again when one changes or goes. */
export const eventTag = (id: string): { type: 'Event'; id: string } => ({ type: 'Event', id });

const dayTag = (day: string): { type: 'EventDay'; id: string } => ({ type: 'EventDay', id: day });

const tagsOfList = (list?: EventList): ReturnType<typeof eventTag>[] =>
  list?.events.map(({ id }) => eventTag(id)) ?? [];

const answersWithEvent = {
  responseSchema: eventDetailSchema,
  onQueryStarted: afterAnswer(eventChanged),
};

export const eventsApi = api
  .enhanceEndpoints({ addTagTypes: ['Event', 'EventDay', 'LiveForecasts'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getEvents: build.infiniteQuery<EventPage, Omit<EventQuery, 'cursor'>, Cursor>({
        infiniteQueryOptions: byCursor,
        query: ({ queryArg, pageParam }) => ({
          url: '/events',
          params: { ...queryArg, cursor: pageParam },
        }),
        responseSchema: eventPageSchema,
        providesTags: (data, _error, { day }) => [
          dayTag(day),
          ...(data?.pages.flatMap(tagsOfList) ?? []),
        ],
      }),
      getLiveForecasts: build.query<EventList, Bbox>({
        query: (bbox) => ({ url: '/events/live', params: { bbox: bbox.join() } }),
        responseSchema: eventListSchema,
        keepUnusedDataFor: 0,
        providesTags: (list) => ['LiveForecasts', ...tagsOfList(list)],
      }),
      getEvent: build.query<EventDetail, string>({
        query: (id) => `/events/${encodeURIComponent(id)}`,
        responseSchema: eventDetailSchema,
        providesTags: (_event, _error, id) => [eventTag(id)],
      }),
      createEvent: build.mutation<EventDetail, NewEvent>({
        query: (body) => ({ url: '/events', method: 'POST', body }),
        ...answersWithEvent,
      }),
      editEvent: build.mutation<EventDetail, EventEdit & { eventId: string }>({
        query: ({ eventId, ...body }) => ({ url: `/events/${eventId}`, method: 'PATCH', body }),
        ...answersWithEvent,
      }),
      deleteEvent: build.mutation<void, string>({
        query: (id) => ({ url: `/events/${id}`, method: 'DELETE' }),
        invalidatesTags: (_answer, error, id) => (error ? [] : [eventTag(id)]),
      }),
    }),
  });

/** Every device is told of every event, so it fetches again only the lists that this one affects. */
export function eventChanged(event: CityEvent): ApiThunk {
  const { updateQueryData, selectCachedArgsForQuery, invalidateTags } = eventsApi.util;
  return (dispatch, getState) => {
    dispatch(updateQueryData('getEvent', event.id, (shown) => void Object.assign(shown, event)));
    const days = selectCachedArgsForQuery(getState(), 'getEvents')
      .map(({ day }) => day)
      .filter((day) => isOnDay(event, day));
    dispatch(invalidateTags([eventTag(event.id), ...days.map(dayTag)]));
    if (event.type === 'forecast' && event.status === 'live') {
      dispatch(invalidateTags(['LiveForecasts']));
    }
  };
}

export const {
  useGetEventsInfiniteQuery,
  useGetLiveForecastsQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useCreateEventMutation,
  useEditEventMutation,
  useDeleteEventMutation,
} = eventsApi;
