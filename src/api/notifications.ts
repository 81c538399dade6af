import { type NotificationPage, notificationPageSchema } from '../../core/contract/notifications';
import { api } from './api';
import { byCursor, type Cursor } from './paging';

export const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Notifications'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The first page alone, which is enough for the unread count and for missed alerts. */
      getLatestNotifications: build.query<NotificationPage, void>({
        query: () => '/notifications',
        responseSchema: notificationPageSchema,
        providesTags: ['Notifications'],
      }),
      getInbox: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        responseSchema: notificationPageSchema,
        providesTags: ['Notifications'],
        keepUnusedDataFor: 0,
      }),
      markRead: build.mutation<void, string>({
        query: (upToId) => ({ url: '/notifications/read', method: 'POST', body: { upToId } }),
        invalidatesTags: (_answer, error) => (error ? [] : ['Notifications']),
      }),
    }),
  });

export const { useGetInboxInfiniteQuery, useMarkReadMutation } = notificationsApi;
