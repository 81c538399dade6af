/** Stops the press under a gesture that has begun. On a phone, the gesture does so itself. */
export const cancelPress = (): void => undefined;
