import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import * as z from 'zod';
import { identitySettingsSchema } from './adapters/identitySettings';
import { storeSettingsSchema } from './adapters/storeSettings';
import { OperatorError } from './operatorError';

const portSchema = z.coerce
  .number('must be a port number from 0 to 65535')
  .int()
  .min(0)
  .max(65_535);
const countSchema = z.coerce.number('must be a whole number above 0').int().min(1);

const proxiesSchema = z.string().transform((list, context) => {
  try {
    return proxyAddr.compile(list.split(',').map((address) => address.trim()));
  } catch {
    context.addIssue('must list addresses or ranges, such as "loopback" or "10.0.0.0/8"');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  ...identitySettingsSchema.shape,
  ...storeSettingsSchema.shape,
  NODE_ENV: z.string().optional(),
  PORT: portSchema.default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(homedir(), '.nyc-line-tracker')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: countSchema.default(10),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().default('Nyc Line Tracker <no-reply@localhost>'),
  MAP_STYLE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  PLACES_SYNC: z.enum(['off', 'weekly'], 'must be off or weekly').default('off'),
  OPEN_DATA_URL: z
    .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
    .default('https://data.cityofnewyork.us'),
  TRUST_PROXY: proxiesSchema.optional(),
  // A carrier or a venue may put 1,000 phones behind one address. These give each a request a second,
  // a sign-in, and room to reconnect twice before its dead sockets are noticed.
  IP_REQUESTS_PER_MINUTE: countSchema.default(60_000),
  IP_CODES_PER_HOUR: countSchema.default(1500),
  IP_SOCKETS: countSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Config = z.output<typeof settingsSchema>;

/** Reads settings named as in the environment. An empty value counts as unset. */
export function parseConfig(settings: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(settings).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new OperatorError(`${problems.join('; ')}.`);
  }
  return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR) };
}
