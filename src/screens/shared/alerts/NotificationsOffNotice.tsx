import type { ReactElement } from 'react';
import { Banner } from '../../../component/ui/Banner';
import { useNotificationPermission } from '../../../store/alerts/alerts';
import { BackgroundOffNotice } from './BackgroundOffNotice';

/** Shown only if the system's settings keep alerts from the user. */
export function NotificationsOffNotice(): ReactElement {
  const { isOff, enable } = useNotificationPermission();
  if (!isOff) return <BackgroundOffNotice />;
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
