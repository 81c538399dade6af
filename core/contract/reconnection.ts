import { SECOND } from '../time/durations';

/** How the app comes back after losing its socket. The benchmark's viewers keep to it too. */
export const RECONNECTION = {
  /** Socket.IO doubles the delay after each failed attempt, and varies it by up to a half. */
  firstDelay: SECOND,
  longestDelay: 3 * SECOND,
  /** After a restart every phone reconnects at once, so each fetches at a random moment in this. */
  fetchWithin: 2 * SECOND,
} as const;
