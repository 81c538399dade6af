import * as z from 'zod';
import { appVersionSchema, type OldestApp } from '../../core/contract/config';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/);

const fingerprintsSchema = z.string().transform((list, context) => {
  const fingerprints = z.array(fingerprintSchema).safeParse(list.split(','));
  if (!fingerprints.success) context.addIssue('must list SHA-256 fingerprints, such as 14:6D:E9:…');
  return fingerprints.data ?? z.NEVER;
});

/** The part of the server's settings that the app stores ask for. */
export const storeSettingsSchema = z.object({
  OPERATOR_NAME: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  MIN_APP_VERSION: appVersionSchema.optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }).optional(),
  ANDROID_PACKAGE: z.string().default('app.nyclinetracker'),
  ANDROID_CERT_SHA256: fingerprintsSchema.optional(),
});
export type StoreSettings = z.output<typeof storeSettingsSchema>;

export function oldestApp(settings: StoreSettings): OldestApp | null {
  if (!settings.MIN_APP_VERSION) return null;
  return {
    version: settings.MIN_APP_VERSION,
    appStoreUrl: settings.APP_STORE_URL ?? null,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${settings.ANDROID_PACKAGE}`,
  };
}

/** Null when the terms and the privacy policy can say who runs the service and how to reach them. */
export function operatorWarning(settings: StoreSettings): string | null {
  const missing = (['OPERATOR_NAME', 'SUPPORT_EMAIL'] as const).filter((name) => !settings[name]);
  if (missing.length === 0) return null;
  return `WARNING: set ${missing.join(' and ')}. The terms and the privacy policy must name you and give a contact, or the app stores will reject the app.`;
}
