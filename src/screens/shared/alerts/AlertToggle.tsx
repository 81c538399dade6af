import type { ReactElement } from 'react';
import { useUpdateMeMutation } from '../../../api/me';
import { ToggleRow } from '../../../component/ui/ToggleRow';
import { useNotificationPermission } from '../../../store/alerts/alerts';
import { useUser } from '../../../store/session/session';
import { showToast } from '../../../store/device/toasts';
import type { PushChannel } from '../../../types/platformPush';
import { useWrite } from '../writing/useWrite';

const settings = {
  saved: 'notifySaved',
  replies: 'notifyReplies',
  nearby: 'notifyNearby',
} as const;

interface Props {
  channel: PushChannel;
  label: string;
  detail: string;
}

/**
 * One of the account's notification settings. It stays usable without the device's permission, as
 * alerts then show as toasts.
 */
export function AlertToggle({ channel, label, detail }: Props): ReactElement {
  const setting = settings[channel];
  const stored = useUser()?.[setting] ?? false;
  const { permission, isOff, enable } = useNotificationPermission(channel);
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const { run } = useWrite((on: boolean) => updateMe({ [setting]: on }).unwrap(), {
    onRefused: ({ message }) => showToast(message),
  });

  function change(on: boolean): void {
    if (on !== stored) void run(on);
    if (!on || permission === 'granted') return;
    if (enable) void enable();
    else showToast("Allow notifications in the browser's settings for this site");
  }

  return (
    <ToggleRow
      label={label}
      detail={isOff ? 'Off in system settings' : detail}
      value={isLoading ? originalArgs?.[setting] === true : stored}
      onChange={change}
    />
  );
}
