import { followAlertPermissions } from './alerts';
import { raiseAlerts, registerForPush } from './alertService';
import { deliverOutbox, followChats } from './chatService';
import { stayConnected } from './connectionService';
import { remindOfEvents } from './eventReminders';
import { followEvents } from './events';
import { followItineraries } from './itineraries';
import { followPins } from './pins';
import { followLocationPermission } from './position';
import { followSaves } from './saved';
import { followSession } from './session';
import type { Service } from './store';

/** Started in this order once the stored state is loaded. */
export const services: readonly Service[] = [
  followSession,
  followLocationPermission,
  followPins,
  followSaves,
  followAlertPermissions,
  registerForPush,
  raiseAlerts,
  remindOfEvents,
  followEvents,
  followItineraries,
  followChats,
  stayConnected,
  deliverOutbox,
];
