import * as z from 'zod';
import { timeSchema } from './fields';

/** `GET /config`: what the app needs to know about this server. */
export const appConfigSchema = z.object({
  demo: z.boolean().describe('The data is a throwaway sample'),
  mapStyleUrl: z.string().nullable(),
  supportEmail: z.string().nullable(),
  providers: z.object({ apple: z.boolean(), google: z.boolean() }),
  now: timeSchema,
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** `GET /demo/code?email=`, which exists only under the `demo` command. */
export const demoCodeSchema = z.object({ code: z.string() });
export type DemoCode = z.infer<typeof demoCodeSchema>;
