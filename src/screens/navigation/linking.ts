import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RootStackParams } from '../../types/navigation';

const BASE = '/app/';

/** The screens that have an address. Any other keeps the address of the one under it. */
const screens = {
  Tabs: {
    screens: {
      Map: '',
      Saved: 'saved',
      Calendar: 'calendar',
      Itinerary: 'itineraries',
      Profile: 'profile',
    },
  },
  LineDetail: 'line/:lineId',
  Place: 'place/:placeId',
  InLine: 'in-line',
  EventDetail: 'event/:eventId',
  ItineraryDetail: 'itinerary/:itineraryId',
  Inbox: 'inbox',
  Chat: 'line/:lineId/chat',
  Moderation: 'moderation',
  Blocked: 'blocked',
  Terms: 'terms',
  Privacy: 'privacy',
};

/** Params come from the path alone: a query string from outside could hold anything. */
const withoutQuery = (path: string): string => path.replace(/[?#].*/, '');

/**
 * `/app/line/1`, `app/line/1` and `line/1` are one address. The slash keeps it in the service
 * worker's scope.
 */
const underBase = (path: string): string =>
  BASE + withoutQuery(path).replace(/^\/?(app(\/|$))?/, '');

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['nyclinetracker://', 'https://*', 'http://*'],
  config: { path: 'app', initialRouteName: 'Tabs', screens },
  // The map's address is not parsed, since that would drop its last slash. The map opens by default.
  getStateFromPath: (path, options) =>
    underBase(path) === BASE ? undefined : getStateFromPath(underBase(path), options),
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => name in screens);
    if (routes.length === 0) return BASE;
    const addressed = { ...state, routes, index: routes.length - 1 } as typeof state;
    return underBase(getPathFromState(addressed, options));
  },
};
