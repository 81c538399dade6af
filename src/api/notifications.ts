import {
  type AlertPoll,
  alertPollSchema,
  type AlertsToken,
  alertsTokenSchema,
  type NotificationPage,
  notificationPageSchema,
} from '../../core/contract/notifications';
import { api } from './api';
import { send } from './http';
import { knownPart } from './knownValues';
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
      issueAlertsToken: build.mutation<AlertsToken, void>({
        query: () => ({ url: '/alerts/token', method: 'POST' }),
        responseSchema: alertsTokenSchema,
      }),
    }),
  });

export const { useGetInboxInfiniteQuery, useMarkReadMutation } = notificationsApi;

export const TOKEN_REFUSED = Symbol('the alerts token has ended');

/** Goes around `baseQuery`, which would read the session's token. Null if there is no sound answer. */
export async function pollAlerts(
  alertsToken: string,
  after: number,
): Promise<AlertPoll | typeof TOKEN_REFUSED | null> {
  const response = await send({ url: '/alerts', params: { after } }, alertsToken);
  if (response?.status === 401) return TOKEN_REFUSED;
  return alertPollSchema.safeParse(knownPart(alertPollSchema, response?.data)).data ?? null;
}
