import { followAlertPermissions } from './alerts/alerts';
import { raiseAlerts, registerForPush } from './alerts/alertService';
import { scheduleWakes } from './alerts/scheduleWakes';
import { notifyOfTimer } from './alerts/timerNotifications';
import { followAsks } from './asks/asks';
import { deliverOutbox, followChats } from './chat/chatService';
import { followClock } from './connection/clockService';
import { stayConnected } from './connection/connectionService';
import { remindOfEvents } from './events/eventReminders';
import { followEvents } from './events/events';
import { followItineraries } from './itineraries/itineraries';
import { followLines } from './lines/followLines';
import { nameStoredLines } from './lines/nameStoredLines';
import { followLocationPermission, forgetOldPositions } from './device/position';
import { followSaves } from './saved/saved';
import { followSession } from './session/session';
import type { Service } from './store';

/** Started in this order once the stored state is loaded. */
export const services: readonly Service[] = [
  followSession,
  followLocationPermission,
  forgetOldPositions,
  followClock,
  nameStoredLines,
  followLines,
  followAsks,
  followSaves,
  followAlertPermissions,
  registerForPush,
  raiseAlerts,
  scheduleWakes,
  remindOfEvents,
  notifyOfTimer,
  followEvents,
  followItineraries,
  followChats,
  stayConnected,
  deliverOutbox,
];
