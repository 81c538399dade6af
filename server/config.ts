import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operatorError';

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce
    .number('must be a port number from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(homedir(), '.nyc-line-tracker')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().default('Nyc Line Tracker <no-reply@localhost>'),
  MAP_STYLE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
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
