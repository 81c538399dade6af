declare const process: { env: Record<string, string | undefined> };

/** Babel replaces each of these with its value at build time. An empty one counts as unset. */
export const buildSettings = {
  serverUrl: (): string | undefined => process.env.SERVER_URL || undefined,
  googleMapsApiKey: (): string | undefined => process.env.GOOGLE_MAPS_API_KEY || undefined,
  googleWebClientId: (): string | undefined => process.env.GOOGLE_WEB_CLIENT_ID || undefined,
  googleIosClientId: (): string | undefined => process.env.GOOGLE_IOS_CLIENT_ID || undefined,
  appleTeamId: (): string | undefined => process.env.APPLE_TEAM_ID || undefined,
  reviewerEmail: (): string | undefined => process.env.REVIEWER_EMAIL || undefined,
};
