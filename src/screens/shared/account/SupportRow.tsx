import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '../../../component/ui/ListRow';
import { showToast } from '../../../store/device/toasts';

export function SupportRow({ email }: { email: string }): ReactElement {
  const write = (): Promise<unknown> =>
    Linking.openURL(`mailto:${email}`).catch(() => showToast(`No mail app. Write to ${email}`));
  return (
    <ListRow last icon="help-buoy-outline" title="Contact support" detail={email} onPress={write} />
  );
}
