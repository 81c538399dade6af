import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { LIMITS } from '../../../core/contract/limits';
import type { NotificationPage } from '../../../core/contract/notifications';
import { notificationsApi } from '../../api/notifications';
import type { Permission } from '../../types/platform';
import type { PushChannel } from '../../types/platformPush';
import { onForegroundChange } from '../../utils/foreground';
import { push } from '../../utils/platform/push';
import { useAppDispatch, useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { AppThunk, Service } from '../store';

/** Only the newest page of notifications is ever raised, so older ids need not be kept. */
const SHOWN_IDS_KEPT = 2 * LIMITS.pageSize;

const storedSchema = z.object({
  /** The notifications that this device has raised, latest last. */
  shownIds: z.array(z.string()),
  /** The start time of each event that this device has scheduled a reminder for, by event id. */
  reminders: z.record(z.string(), z.string()),
  /** When the last "Still 30 min?" that was handed to the device is due. */
  promptAt: z.number().nullable(),
  /** The system's prompt has been shown, after a save or on joining a line. */
  asked: z.boolean(),
});

type Permissions = Record<PushChannel, Permission>;

interface AlertsState extends z.infer<typeof storedSchema> {
  permissions: Permissions | null;
  /** The inbox's first page. */
  latest: NotificationPage | null;
  /** The alerts that had been shown when that page was asked for, and so should be on it. */
  expectedIds: string[];
  /** Shown alerts to take out of the tray: the page lacks them, or their chat has gone. */
  withdrawnIds: string[];
}

const initialState: AlertsState = {
  shownIds: [],
  reminders: {},
  promptAt: null,
  asked: false,
  permissions: null,
  latest: null,
  expectedIds: [],
  withdrawnIds: [],
};

const { getLatestNotifications } = notificationsApi.endpoints;

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertShown(state, { payload: id }: PayloadAction<string>) {
      state.shownIds = [...state.shownIds, id].slice(-SHOWN_IDS_KEPT);
    },
    remindersSet(state, { payload }: PayloadAction<AlertsState['reminders']>) {
      state.reminders = payload;
    },
    promptHandedOver(state, { payload: at }: PayloadAction<number>) {
      state.promptAt = at;
    },
    permissionAsked(state) {
      state.asked = true;
    },
    permissionsRead(state, { payload }: PayloadAction<Permissions>) {
      state.permissions = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, ({ asked, permissions }) => ({ ...initialState, asked, permissions }))
      .addMatcher(getLatestNotifications.matchPending, (state) => {
        state.expectedIds = state.shownIds;
      })
      .addMatcher(getLatestNotifications.matchFulfilled, (state, { payload }) => {
        const standingIds = payload.notifications
          .filter(({ kind, current }) => kind !== 'mention' || current)
          .map(({ id }) => id);
        state.latest = payload;
        state.withdrawnIds = state.expectedIds.filter((id) => !standingIds.includes(id));
        state.shownIds = state.shownIds.filter((id) => !state.withdrawnIds.includes(id));
      }),
});

export const alertsReducer = persisted(slice, { version: 1, schema: storedSchema });
export const { alertShown, remindersSet, promptHandedOver } = slice.actions;

export const useUnreadCount = (): number =>
  useAppSelector(({ alerts }) => alerts.latest?.unreadCount ?? 0);

export const readPermissions = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [saved, replies, nearby] = await Promise.all([
    push.permission('saved'),
    push.permission('replies'),
    push.permission('nearby'),
  ]);
  dispatch(slice.actions.permissionsRead({ saved, replies, nearby }));
};

const requestPermission = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(slice.actions.permissionAsked());
  await push.requestPermission();
  await dispatch(readPermissions());
};

/** A browser whose prompt was dismissed would show it again after every save. */
export const askForAlertsOnce = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().alerts.asked) return;
  if ((await push.permission()) === 'undetermined') await dispatch(requestPermission());
};

/** The permission can change in the system's settings while the app is away. */
export const followAlertPermissions: Service = ({ dispatch }) => {
  void dispatch(readPermissions());
  return onForegroundChange((foreground) => foreground && dispatch(readPermissions()));
};

interface NotificationPermission {
  /** Null until the system has answered. */
  permission: Permission | null;
  /** The user has refused, so a toggle reads "Off in system settings". */
  isOff: boolean;
  /** Prompts, or opens the system's settings. Null in a browser where the user has refused. */
  enable: (() => Promise<void>) | null;
}

export function useNotificationPermission(channel: PushChannel = 'saved'): NotificationPermission {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(({ alerts }) => alerts.permissions?.[channel] ?? null);
  return {
    permission,
    isOff: permission === 'denied' || permission === 'blocked',
    enable: permission === 'blocked' ? push.openSettings : () => dispatch(requestPermission()),
  };
}
