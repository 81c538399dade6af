import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { Point } from '../../../core/rules/geo';
import { MINUTE, SECOND } from '../../../core/time/durations';
import type {
  Fix,
  LocateResult,
  LocationFailure,
  LocationPermission,
} from '../../types/platformLocation';
import { onForegroundChange, useForeground } from '../../utils/foreground';
import { location } from '../../utils/platform/location';
import { reviewerEmail } from '../../utils/platform/reviewerEmail';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { AppThunk, RootState, Service } from '../store';

/** How long the last position is still used after screens stop following the user. */
const GOOD_FOR = MINUTE;
const AGE_CHECK_MS = 10 * SECOND;

interface PositionState {
  /** Null until the system has been asked. */
  permission: LocationPermission | null;
  fix: Fix | null;
  /** When `fix` was last known to be right. A phone at rest reports nothing, so following counts. */
  rightAt: number;
  followers: number;
  failure: LocationFailure | null;
  /** Where the user pretends to be. */
  standingAt: Fix | null;
}

const initialState: PositionState = {
  permission: null,
  fix: null,
  rightAt: 0,
  followers: 0,
  failure: null,
  standingAt: null,
};

const slice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
    },
    located(state, { payload }: PayloadAction<Fix>) {
      // Each screen that opens is sent the same fix again, which would redraw every row's distance.
      if (!shallowEqual({ ...state.fix, at: payload.at }, payload)) state.fix = payload;
      state.rightAt = payload.at;
      state.failure = null;
    },
    followed(state) {
      state.followers += 1;
    },
    unfollowed(state, { payload: now }: PayloadAction<number>) {
      state.followers -= 1;
      state.rightAt = now;
    },
    outdated(state) {
      state.fix = null;
    },
    lost(state, { payload }: PayloadAction<LocationFailure>) {
      state.fix = null;
      state.failure = payload;
    },
    stoodAt(state, { payload }: PayloadAction<Fix>) {
      state.standingAt = payload;
    },
  },
});

export const positionReducer = slice.reducer;
const { permissionRead, located, followed, unfollowed, outdated, lost, stoodAt } = slice.actions;

/** True on a demo server, and for the app stores' reviewer, who is rarely in New York. */
export function selectMayStandAnywhere({ serverConfig, session }: RootState): boolean {
  const email = session.user?.email;
  return !!serverConfig.config?.demo || (!!email && email === reviewerEmail());
}

function selectStandIn(state: RootState): Fix | null {
  return selectMayStandAnywhere(state) ? state.position.standingAt : null;
}

const selectPosition = (state: RootState): Fix | null => selectStandIn(state) ?? state.position.fix;

export function selectLocationOff(state: RootState): boolean {
  const { failure } = state.position;
  return !selectStandIn(state) && (failure === 'notAllowed' || failure === 'servicesOff');
}

/** For distances, on a screen that calls `useFollowPosition`. A write asks `locateUser` instead. */
export const usePosition = (): Fix | null => useAppSelector(selectPosition);

/** Has no effect unless the user may stand anywhere. */
export const standAt = ({ lat, lon }: Point): ReturnType<typeof stoodAt> =>
  stoodAt({ lat, lon, accuracy: 0, at: Date.now(), quality: 'good' });

/** Shows the system's prompt, where it still can. */
export const requestLocation = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(permissionRead(await location.requestPermission()));
};

/** For a "Turn on" button: prompts, or opens the system's settings. */
export const enableLocation = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(permissionRead(await location.enable()));
};

/** A fresh position to send with a write. Prompts if the user has never been asked. */
export const locateUser = (): AppThunk<Promise<LocateResult>> => async (dispatch, getState) => {
  const standIn = selectStandIn(getState());
  if (standIn) return { ok: true, fix: standIn };
  if (getState().position.permission === 'undetermined') await dispatch(requestLocation());
  const result = await location.locate();
  dispatch(result.ok ? located(result.fix) : lost(result.cause));
  return result;
};

const forgetIfOld = (): AppThunk => (dispatch, getState) => {
  const { fix, followers, rightAt } = getState().position;
  if (fix && followers === 0 && Date.now() - rightAt > GOOD_FOR) dispatch(outdated());
};

/** No screen can then pass off where the user was as where they are. */
export const forgetOldPositions: Service = ({ dispatch }) => {
  const timer = setInterval(() => dispatch(forgetIfOld()), AGE_CHECK_MS);
  return () => clearInterval(timer);
};

/** Keeps `usePosition` current while `active`. The GPS rests when no screen asks. */
export function useFollowPosition(active = true): void {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(({ position }) => position.permission);
  const foreground = useForeground();
  useEffect(() => {
    if (!active || !foreground || !permission) return undefined;
    // Timers do not run while the app is away.
    dispatch(forgetIfOld());
    dispatch(followed());
    const stop = location.watch(
      (fix) => dispatch(located(fix)),
      (cause) => dispatch(lost(cause)),
    );
    return () => {
      stop();
      dispatch(unfollowed(Date.now()));
    };
  }, [active, foreground, permission, dispatch]);
}

/** The permission can change in the system's settings while the app is away. */
export const followLocationPermission: Service = ({ dispatch }) => {
  const read = async (): Promise<unknown> => dispatch(permissionRead(await location.permission()));
  void read();
  return onForegroundChange((foreground) => foreground && read());
};
