import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ZodType } from 'zod';
import { invalidFields } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';

// A cursor is the last row's sort key. No write can shift it, and a deep page costs what the first does.

type SortKey = readonly (string | number | boolean)[];
type Refinement = <DB, Table extends keyof DB, Out>(
  query: SelectQueryBuilder<DB, Table, Out>,
) => SelectQueryBuilder<DB, Table, Out>;

/** For `$call`: sorts by a unique key, starts after a cursor, and fetches one row more than a page. */
export function orderByKey(
  columns: RawBuilder<unknown>[],
  direction: 'asc' | 'desc',
  after: SortKey | null,
): Refinement {
  return (query) => {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const rest = after
      ? query.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(after)})`)
      : query;
    return columns
      .reduce((sorted, column) => sorted.orderBy(column, direction), rest)
      .limit(LIMITS.pageSize + 1);
  };
}

/** `placesTaken` leaves room for rows that the caller puts in front. */
export function toPage<T>(
  rows: T[],
  keyOf: (row: T) => SortKey,
  placesTaken = 0,
): { rows: T[]; nextCursor: string | null } {
  const size = LIMITS.pageSize - placesTaken;
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    rows: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export function readCursor<Key>(cursor: string | undefined, keySchema: ZodType<Key>): Key | null {
  if (cursor === undefined) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidFields({ cursor: 'That page marker is not valid. Load the list again' });
  }
}
