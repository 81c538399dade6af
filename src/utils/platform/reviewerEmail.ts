import { buildSettings } from './buildSettings';

/** The address with which the app stores' reviewers sign in. */
export const reviewerEmail = (): string | undefined => buildSettings.reviewerEmail()?.toLowerCase();
