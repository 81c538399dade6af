import { Platform } from 'react-native';

const LATE = 'With the app closed, alerts can be 15 minutes late or more.';

/** What this device can promise. There is no push service, so a closed app has to ask. */
export const ALERT_TIMING: string = Platform.select({
  ios: `${LATE} If you force-quit the app, they stop until you open it again.`,
  android: LATE,
  default: 'Alerts arrive while this page is open.',
});
