import { DAY, HOUR } from '../time/durations';

/** How long the server keeps each kind of personal data. The privacy policy quotes these. */
export const KEPT_FOR = {
  signInCode: DAY,
  networkAddress: HOUR,
  unusedSession: 90 * DAY,
  reportPosition: DAY,
  ask: DAY,
  notification: 30 * DAY,
  acceptedWrite: 30 * DAY,
  /** Outlasts a daily limit, even on the day when the clocks go back. */
  formerPerson: 25 * HOUR,
} as const;
