import { Migrator, type Migration } from 'kysely';
import { OperatorError, reasonOf } from '../operatorError';
import * as initial from './migrations/0001-initial';
import * as lineState from './migrations/0002-line-state';
import * as plans from './migrations/0003-plans';
import * as moderation from './migrations/0004-moderation';
import * as names from './migrations/0005-names';
import * as placeSources from './migrations/0006-place-sources';
import * as alerts from './migrations/0007-alerts';
import * as people from './migrations/0008-people';
import * as recentReports from './migrations/0009-recent-reports';
import * as lastingPlaces from './migrations/0010-lasting-places';
import * as asks from './migrations/0011-asks';
import * as finishes from './migrations/0012-finishes';
import * as worth from './migrations/0013-worth';
import * as alertsToken from './migrations/0014-alerts-token';
import * as acceptedWrites from './migrations/0015-accepted-writes';
import type { Db } from './tables';

/** Imported by name so that the bundle holds them. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initial,
  '0002-line-state': lineState,
  '0003-plans': plans,
  '0004-moderation': moderation,
  '0005-names': names,
  '0006-place-sources': placeSources,
  '0007-alerts': alerts,
  '0008-people': people,
  '0009-recent-reports': recentReports,
  '0010-lasting-places': lastingPlaces,
  '0011-asks': asks,
  '0012-finishes': finishes,
  '0013-worth': worth,
  '0014-alerts-token': alertsToken,
  '0015-accepted-writes': acceptedWrites,
};

/** Safe to run from several instances at once: Kysely holds an advisory lock. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const reason = reasonOf(error);
  if (/previously executed migration .* is missing/.test(reason)) {
    throw new OperatorError('The database belongs to a newer release: upgrade this one.');
  }
  throw new OperatorError(`The database could not be brought up to date: ${reason}.`);
}
