import { sql } from 'kysely';
import * as z from 'zod';
import { appConfigSchema } from '../../../core/contract/config';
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
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
  );

  api.get(
    '/config',
    { schema: { summary: 'What the app needs to know', response: { 200: appConfigSchema } } },
    () => ({
      demo: isDemo,
      mapStyleUrl: config.MAP_STYLE_URL ?? null,
      operatorName: config.OPERATOR_NAME ?? null,
      supportEmail: config.SUPPORT_EMAIL ?? null,
      oldestApp: oldestApp(config),
      providers: offeredProviders(config),
      now: toIso(clock.now()),
    }),
  );
}
