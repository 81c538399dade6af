import { combineReducers } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { alertPollReducer } from './alerts/alertPoll';
import { alertsReducer } from './alerts/alerts';
import { asksReducer } from './asks/asks';
import { chatReadReducer } from './chat/chatRead';
import { latestMessagesReducer } from './chat/latestMessages';
import { clockReducer } from './connection/clock';
import { connectionReducer } from './connection/connection';
import { itineraryCopiesReducer } from './itineraries/itineraryCopies';
import { itineraryEditsReducer } from './itineraries/itineraryEdits';
import { lineTimerReducer } from './reviews/lineTimer';
import { outboxReducer } from './chat/outbox';
import { linesReducer } from './lines/lines';
import { mapFilterReducer } from './device/mapFilter';
import { positionReducer } from './device/position';
import { preferencesReducer } from './device/preferences';
import { reviewDraftsReducer } from './reviews/reviewDrafts';
import { savedReducer } from './saved/saved';
import { serverConfigReducer } from './connection/serverConfig';
import { sessionReducer } from './session/session';

export const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  alertPoll: alertPollReducer,
  alerts: alertsReducer,
  asks: asksReducer,
  chatRead: chatReadReducer,
  clock: clockReducer,
  connection: connectionReducer,
  itineraryCopies: itineraryCopiesReducer,
  itineraryEdits: itineraryEditsReducer,
  latestMessages: latestMessagesReducer,
  lines: linesReducer,
  lineTimer: lineTimerReducer,
  mapFilter: mapFilterReducer,
  outbox: outboxReducer,
  position: positionReducer,
  preferences: preferencesReducer,
  reviewDrafts: reviewDraftsReducer,
  saved: savedReducer,
  serverConfig: serverConfigReducer,
  session: sessionReducer,
});
