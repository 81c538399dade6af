import type { Command } from 'commander';
import { emailSchema } from '../../core/contract/account';
import { parseConfig, type Config } from '../config';
import { OperatorError } from '../operatorError';

export interface Flags {
  data?: string;
  databaseUrl?: string;
  port?: string;
  host?: string;
  baseUrl?: string;
}

export function withDatabaseOptions(command: Command): Command {
  return command
    .option(
      '--data <dir>',
      'folder of the embedded database (DATA_DIR; default ~/.nyc-line-tracker)',
    )
    .option('--database-url <url>', 'use PostgreSQL instead (DATABASE_URL)');
}

/** A flag wins over its environment variable, and `--data` over DATABASE_URL. */
export function configFrom(flags: Flags): Config {
  if (flags.data && flags.databaseUrl)
    throw new OperatorError('Give --data or --database-url, not both.');
  const { env } = process;
  return parseConfig({
    ...env,
    PORT: flags.port ?? env.PORT,
    HOST: flags.host ?? env.HOST,
    OPEN_DATA_URL: flags.baseUrl ?? env.OPEN_DATA_URL,
    DATA_DIR: flags.data ?? env.DATA_DIR,
    DATABASE_URL: flags.data ? undefined : (flags.databaseUrl ?? env.DATABASE_URL),
  });
}

export function readEmail(address: string): string {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new OperatorError(`"${address}" is not an e-mail address.`);
  return email;
}
