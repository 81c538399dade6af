import { ItineraryDetailScreen } from '../ItineraryDetail/ItineraryDetailScreen';
import { type LaterScreens, laterScreens } from './laterScreens';

/** For a route's `getComponent`. Metro runs a module at its first use, so the launch skips these. */
export function deferred<Name extends keyof LaterScreens>(name: Name): () => LaterScreens[Name] {
  return () => laterScreens[name];
}

/** Apart from the rest, because it alone needs the large libraries for dragging and swiping. */
export const getItineraryScreen = (): typeof ItineraryDetailScreen => ItineraryDetailScreen;
