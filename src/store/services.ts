import { stayConnected } from './connectionService';
import { followPins } from './pins';
import { followLocationPermission } from './position';
import { followSession } from './session';
import type { Service } from './store';

/** Started in this order once the stored state is loaded. */
export const services: readonly Service[] = [
  followSession,
  followLocationPermission,
  followPins,
  stayConnected,
];
