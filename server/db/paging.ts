import * as z from 'zod';
import { invalidFields } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';

/** Fetch one row more than a page, to learn whether another page follows. */
export const PAGE_FETCH = LIMITS.pageSize + 1;

type SortKey = readonly (string | number | boolean)[];

/** Cuts fetched rows to a page. The cursor is the last row's sort key, so no write can shift it. */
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

export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | null {
  if (cursor === undefined) return null;
  try {
    return z.parse(keySchema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidFields({ cursor: 'That page marker is not valid. Load the list again' });
  }
}
