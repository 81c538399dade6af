import type { AppContext } from './context';
import { accountRoutes } from './features/account/routes';
import { authRoutes } from './features/auth/routes';
import { lineRoutes } from './features/lines/routes';
import { metaRoutes } from './features/meta/routes';
import { reportRoutes } from './features/reports/routes';
import type { Api } from './http/api';

export const ROUTES: ((api: Api, context: AppContext) => void)[] = [
  metaRoutes,
  authRoutes,
  accountRoutes,
  lineRoutes,
  reportRoutes,
];
