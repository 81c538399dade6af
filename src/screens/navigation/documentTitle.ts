import type { DocumentTitleOptions } from '@react-navigation/native';
import type { RootStackParams, TabParams } from '../../types/navigation';

const APP = 'NYC Line Tracker';

const pages: Record<Exclude<keyof RootStackParams | keyof TabParams, 'Tabs' | 'Map'>, string> = {
  Saved: 'Saved',
  Calendar: 'Calendar',
  Itinerary: 'Itineraries',
  Profile: 'Profile',
  SignIn: 'Sign in',
  Search: 'Search',
  LineDetail: 'Line',
  Place: 'Place',
  InLine: 'In line',
  ReportWait: 'Report wait',
  NewLine: 'New line',
  Ask: 'Ask',
  Review: 'Review',
  Reviews: 'Reviews',
  WaitedLines: 'Lines you waited in',
  MyReviews: 'Your reviews',
  Inbox: 'Inbox',
  Chat: 'Chat',
  EventDetail: 'Event',
  EventForm: 'Event form',
  ItineraryDetail: 'Itinerary',
  Moderation: 'Moderation',
  Blocked: 'Blocked people',
  Terms: 'Terms',
  Privacy: 'Privacy',
};

/** The browser's title for each page. A screen names its subject with the `title` option. */
export const documentTitle: DocumentTitleOptions = {
  formatter(options, route) {
    const page: unknown = options?.title ?? pages[route?.name as keyof typeof pages];
    return page ? `${page} · ${APP}` : APP;
  },
};
