import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../../component/ui/Banner';
import { useForeground } from '../../../utils/foreground';
import { backgroundRefresh } from '../../../utils/platform/backgroundRefresh';

/** Shown only if iOS will not wake this app. */
export function BackgroundOffNotice(): ReactElement | null {
  const [isAllowed, setAllowed] = useState(true);
  const foreground = useForeground();
  useEffect(() => {
    if (foreground) void backgroundRefresh?.isAllowed().then(setAllowed);
  }, [foreground]);

  if (isAllowed) return null;
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      message="Background App Refresh is off"
      detail="Alerts arrive only while the app is open."
      action={{ label: 'Turn on', onPress: () => Linking.openSettings() }}
    />
  );
}
