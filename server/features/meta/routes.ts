import { sql } from 'kysely';
import * as z from 'zod';
import { appConfigSchema } from '../../../core/contract/config';
import { Refusal } from '../../../core/contract/errors';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { offeredProviders } from '../../adapters/identitySettings';
import { oldestApp } from '../../adapters/storeSettings';

export function metaRoutes(api: Api, { config, clock, db, isDemo }: AppContext): void {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can read and write its database',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      // A nearly full disk makes the embedded database read-only, and so does PostgreSQL on a standby.
      const { rows } =
        await sql`select where current_setting('transaction_read_only') = 'off'`.execute(db);
      if (rows.length === 0)
        throw new Refusal('UNAVAILABLE', { message: 'The database is refusing writes' });
      return { ok: true };
    },
  );

  api.get(
    '/config',
    { schema: { summary: 'What the app needs to know', response: { 200: appConfigSchema } } },
    () => ({
      demo: isDemo,
      printsCodes: !isDemo && !config.SMTP_URL,
      mapStyleUrl: config.MAP_STYLE_URL ?? null,
      operatorName: config.OPERATOR_NAME ?? null,
      supportEmail: config.SUPPORT_EMAIL ?? null,
      oldestApp: oldestApp(config),
      providers: offeredProviders(config),
      now: toIso(clock.now()),
    }),
  );
}
