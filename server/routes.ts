import type { AppContext } from './context';
import { accountRoutes } from './features/account/routes';
import { appLinkRoutes } from './features/appLinks/routes';
import { askRoutes } from './features/asks/routes';
import { authRoutes } from './features/auth/routes';
import { blockRoutes } from './features/blocks/routes';
import { chatRoutes } from './features/chat/routes';
import { eventRoutes } from './features/events/routes';
import { finishRoutes } from './features/finishes/routes';
import { forecastRoutes } from './features/forecast/routes';
import { identityRoutes } from './features/identity/routes';
import { itineraryRoutes } from './features/itineraries/routes';
import { lineRoutes } from './features/lines/routes';
import { metaRoutes } from './features/meta/routes';
import { moderationRoutes } from './workflows/moderation/routes';
import { notificationRoutes } from './features/notifications/routes';
import { placeRoutes } from './features/places/routes';
import { reportRoutes } from './features/reports/routes';
import { reviewRoutes } from './features/reviews/routes';
import { savedRoutes } from './features/saved/routes';
import { searchRoutes } from './features/search/routes';
import type { Api } from './http/api';
import { accountDeletionRoutes } from './workflows/deleteAccount/routes';
import { lineDetailRoutes } from './workflows/lineDetail/routes';

export const ROUTES: ((api: Api, context: AppContext) => void)[] = [
  metaRoutes,
  appLinkRoutes,
  authRoutes,
  identityRoutes,
  accountRoutes,
  accountDeletionRoutes,
  placeRoutes,
  searchRoutes,
  lineRoutes,
  lineDetailRoutes,
  reportRoutes,
  askRoutes,
  finishRoutes,
  savedRoutes,
  forecastRoutes,
  notificationRoutes,
  reviewRoutes,
  chatRoutes,
  eventRoutes,
  itineraryRoutes,
  moderationRoutes,
  blockRoutes,
];
