import * as z from 'zod';
import { timeSchema } from './fields';

export const appVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'must be a version like 1.2.0');

const oldestAppSchema = z.object({
  version: appVersionSchema,
  appStoreUrl: z.string().nullable(),
  playStoreUrl: z.string(),
});
export type OldestApp = z.infer<typeof oldestAppSchema>;

/** `GET /config`: what the app needs to know about this server. Outdated apps read it too. */
export const appConfigSchema = z.object({
  demo: z.boolean().describe('The data is a throwaway sample'),
  printsCodes: z
    .boolean()
    .default(false)
    .describe('Sign-in codes go to the server’s output, as it has no mail server'),
  mapStyleUrl: z.string().nullable(),
  operatorName: z.string().nullable().default(null),
  supportEmail: z.string().nullable(),
  oldestApp: oldestAppSchema
    .nullable()
    .default(null)
    .describe('A phone app older than this asks to be updated'),
  providers: z.object({ apple: z.boolean(), google: z.boolean() }),
  now: timeSchema,
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** `GET /demo/code?email=`, which exists only under the `demo` command. */
export const demoCodeSchema = z.object({ code: z.string() });
export type DemoCode = z.infer<typeof demoCodeSchema>;
