import { combineReducers } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { alertsReducer } from './alerts';
import { clockReducer } from './clock';
import { connectionReducer } from './connection';
import { itineraryEditsReducer } from './itineraryEdits';
import { pinsReducer } from './pins';
import { positionReducer } from './position';
import { preferencesReducer } from './preferences';
import { savedReducer } from './saved';
import { serverConfigReducer } from './serverConfig';
import { sessionReducer } from './session';

export const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  alerts: alertsReducer,
  clock: clockReducer,
  connection: connectionReducer,
  itineraryEdits: itineraryEditsReducer,
  pins: pinsReducer,
  position: positionReducer,
  preferences: preferencesReducer,
  saved: savedReducer,
  serverConfig: serverConfigReducer,
  session: sessionReducer,
});
