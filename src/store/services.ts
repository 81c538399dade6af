import { followAlertPermissions } from './alerts/alerts';
import { raiseAlerts, registerForPush } from './alerts/alertService';
import { deliverOutbox, followChats } from './chat/chatService';
import { stayConnected } from './connection/connectionService';
import { remindOfEvents } from './events/eventReminders';
import { followEvents } from './events/events';
import { followItineraries } from './itineraries/itineraries';
import { followPins } from './lines/pins';
import { followLocationPermission } from './device/position';
import { followSaves } from './saved/saved';
import { followSession } from './session/session';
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
