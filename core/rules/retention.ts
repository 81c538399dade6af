import { DAY, HOUR } from '../time/durations';

/** How long the server keeps each kind of personal data. The app's data page quotes these. */
export const KEPT_FOR = {
  signInCode: DAY,
  networkAddress: HOUR,
  unusedSession: 90 * DAY,
  reportPosition: DAY,
  notification: 30 * DAY,
  receipt: 30 * DAY,
} as const;
