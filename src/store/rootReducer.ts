import { combineReducers } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { alertsReducer } from './alerts';
import { clockReducer } from './clock';
import { connectionReducer } from './connection';
import { itineraryEditsReducer } from './itineraryEdits';
import { lineTimerReducer } from './lineTimer';
import { outboxReducer } from './outbox';
import { pinsReducer } from './pins';
import { positionReducer } from './position';
import { preferencesReducer } from './preferences';
import { reviewDraftsReducer } from './reviewDrafts';
import { savedReducer } from './saved';
import { serverConfigReducer } from './serverConfig';
import { sessionReducer } from './session';

export const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  alerts: alertsReducer,
  clock: clockReducer,
  connection: connectionReducer,
  itineraryEdits: itineraryEditsReducer,
  lineTimer: lineTimerReducer,
  outbox: outboxReducer,
  pins: pinsReducer,
  position: positionReducer,
  preferences: preferencesReducer,
  reviewDrafts: reviewDraftsReducer,
  saved: savedReducer,
  serverConfig: serverConfigReducer,
  session: sessionReducer,
});
