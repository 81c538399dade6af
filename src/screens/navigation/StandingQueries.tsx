import { useEffect, useState } from 'react';
import { useGetConfigQuery } from '../../api/config';
import { useGetMeQuery } from '../../api/me';
import { notificationsApi } from '../../api/notifications';
import { useGetSavedQuery } from '../../api/saved';
import { useAfterGap } from '../../store/connection/useCatchUp';
import { useAppSelector } from '../../store/hooks';
import { useUser } from '../../store/session/session';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { navigationRef } from '../shared/navigationRef';

/** Whether the user has moved to another screen since the last gap in the connection. */
function useHasMovedOn(): boolean {
  const gaps = useAppSelector(({ connection }) => connection.gaps);
  const [gapsAtMove, setGapsAtMove] = useState(gaps);
  const onMove = useLatestCallback(() => setGapsAtMove(gaps));
  useEffect(() => navigationRef.addListener('state', onMove), [onMove]);
  return gapsAtMove === gaps;
}

/**
 * The queries whose answers every screen uses. After a gap they wait until the user changes
 * screen, so that a reconnection pays only for the screen in front. One with no answer yet does not wait.
 */
export function StandingQueries(): null {
  const forUser = { skip: useUser() === null, refetchOnMountOrArgChange: false };
  const config = useGetConfigQuery();
  const me = useGetMeQuery(undefined, forUser);
  const saved = useGetSavedQuery(undefined, forUser);
  const alerts = notificationsApi.useGetLatestNotificationsQuery(undefined, forUser);

  const hasMovedOn = useHasMovedOn();
  useAfterGap(config, config.refetch, hasMovedOn || !config.data);
  useAfterGap(me, me.refetch, hasMovedOn || !me.data);
  useAfterGap(saved, saved.refetch, hasMovedOn || !saved.data);
  useAfterGap(alerts, alerts.refetch, hasMovedOn || !alerts.data);
  return null;
}
