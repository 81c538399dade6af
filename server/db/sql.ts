import { sql, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** The right side of `=` for "is one of these ids": one parameter, and valid for an empty list. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

/** Makes transactions that name the same key take turns, on every instance, until commit. */
export async function lockKey(db: Db, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
