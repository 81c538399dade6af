/** No store reviews the browser app. */
export const reviewerEmail = (): string | undefined => undefined;
