import type { ReactElement } from 'react';
import { Banner } from '../../../component/ui/Banner';
import { useNotificationPermission } from '../../../store/alerts/alerts';

/** Shown only if the user has refused this app's notifications. */
export function NotificationsOffNotice(): ReactElement | null {
  const { isOff, enable } = useNotificationPermission();
  if (!isOff) return null;
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      message="Notifications are off on this device"
      detail={enable ? undefined : "Allow them in this site's settings."}
      action={enable ? { label: 'Turn on', onPress: enable } : undefined}
    />
  );
}
