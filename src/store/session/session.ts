import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Session, type User, userSchema } from '../../../core/contract/account';
import { api } from '../../api/api';
import { authApi } from '../../api/auth';
import { meApi } from '../../api/me';
import { sessionExpired } from '../../api/signals';
import { onServerEvent } from '../../api/socket';
import { secureToken } from '../../utils/platform/secureToken';
import { stopAll } from '../../utils/stopAll';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import type { AppThunk, Service } from '../store';
import { endRetiredSessions, retireSession } from './retiredSessions';

const stateSchema = z.object({
  user: userSchema.nullable(),
  /** Whose private data is on this device. It outlasts an expired session, and so do drafts. */
  ownerId: z.string().nullable(),
});
const initialState: z.infer<typeof stateSchema> = { user: null, ownerId: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({ user, ownerId: user.id }),
    signedOut: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => {
        state.user = null;
      })
      .addMatcher(
        isAnyOf(meApi.endpoints.getMe.matchFulfilled, meApi.endpoints.updateMe.matchFulfilled),
        (state, { payload: user }) => {
          if (state.user?.id === user.id) state.user = user;
        },
      ),
});

export const sessionReducer = persisted(slice, { version: 1, schema: stateSchema });
/** Every slice that holds private data empties itself on `signedOut`. */
export const { signedIn, signedOut } = slice.actions;

/** Null for a guest. Known offline too. */
export const useUser = (): User | null => useAppSelector(({ session }) => session.user);

const forgetUser = (): AppThunk => (dispatch) => {
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
};

/** Whatever another account left on this device goes first. */
function becomeUser(user: User): AppThunk {
  return (dispatch, getState) => {
    const { ownerId } = getState().session;
    if (ownerId && ownerId !== user.id) dispatch(forgetUser());
    dispatch(signedIn(user));
  };
}

export function startSession({ token, user }: Session): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await secureToken.set(token);
    dispatch(becomeUser(user));
  };
}

/** Works offline too: the server is told as soon as it can be. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await secureToken.get();
  await secureToken.clear();
  dispatch(forgetUser());
  if (token) void retireSession(token);
};

/** The token and the user are stored apart, and either can be lost or replaced without the other. */
const reconcileWithToken = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await secureToken.get();
  if (!token) return void dispatch(sessionExpired());
  const { data } = await dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false }));
  // The user may have signed out or in while the server was asked.
  if (data && token === (await secureToken.get())) dispatch(becomeUser(data));
};

/** After a session has ended, erases its data if the account was deleted. True if none is left. */
export const forgetDeletedAccount =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const { user, ownerId } = getState().session;
    if (user || !ownerId) return !ownerId;
    const { initiate } = authApi.endpoints.getAccountStanding;
    const { data } = await dispatch(initiate(ownerId, { subscribe: false, forceRefetch: true }));
    if (data?.exists === false && getState().session.ownerId === ownerId) dispatch(forgetUser());
    return !getState().session.ownerId;
  };

export const followSession: Service = ({ dispatch }) => {
  void dispatch(reconcileWithToken());
  return stopAll([
    // The socket connects anew when a session ends, as well as when the network returns.
    onServerEvent('hello', () => {
      void endRetiredSessions();
      void dispatch(forgetDeletedAccount());
    }),
    onServerEvent('changed', (resource) => {
      if (resource === 'me') dispatch(meApi.util.invalidateTags(['Me']));
    }),
  ]);
};
