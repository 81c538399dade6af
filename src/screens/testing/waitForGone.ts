import { waitFor } from '@testing-library/react-native';

/** Asserts on a count: a failed `toBeNull` prints the whole element, at every try. */
export const waitForGone = (queryAll: () => unknown[]) =>
  waitFor(() => expect(queryAll().length).toBe(0));
