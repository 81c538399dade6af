import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../store/device/toasts';
import { push } from '../../utils/platform/push';
import { readAnswer } from '../../utils/timerMessages';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { navigationRef } from '../shared/navigationRef';

/** Opens what a tapped alert names. An alert that the system may not show becomes a toast. */
export function AlertHost(): null {
  const linkTo = useLinkTo();
  const open = useLatestCallback((path: string) => {
    const answer = readAnswer(path);
    if (!answer) return linkTo(`/${path}`);
    navigationRef.navigate('InLine');
    navigationRef.navigate('ReportWait', { ...answer, thenGoBack: true });
  });

  useEffect(() => push.onOpen(open), [open]);
  useEffect(
    () =>
      push.onMessage(async ({ channel, title, body, path }) => {
        if (!path || (await push.permission(channel)) === 'granted') return;
        showToast(`${title}: ${body}`, { label: 'Open', onPress: () => open(path) });
      }),
    [open],
  );
  return null;
}
