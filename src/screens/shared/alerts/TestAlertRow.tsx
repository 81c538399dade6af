import type { ReactElement } from 'react';
import { ListRow } from '../../../component/ui/ListRow';
import { useNotificationPermission } from '../../../store/alerts/alerts';
import { showToast } from '../../../store/device/toasts';
import { ALERT_TIMING } from '../../../utils/alertTiming';
import { push } from '../../../utils/platform/push';

export function TestAlertRow({ last }: { last?: boolean }): ReactElement {
  const { permission, enable } = useNotificationPermission();

  async function send(): Promise<void> {
    if (permission === 'undetermined') await enable?.();
    if ((await push.permission('saved')) === 'granted') await push.showTest();
    else showToast('Notifications are off in system settings');
  }

  return (
    <ListRow
      title="Send a test notification"
      detail={ALERT_TIMING}
      trailing={null}
      onPress={send}
      last={last}
    />
  );
}
