import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';

/**
 * Works through a long list a part at a time, and lets the server answer others in between. The
 * embedded database runs on the event loop, so awaiting its queries alone gives nobody a turn.
 */
export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  work: (batch: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTurn();
    await work(items.slice(start, start + size));
  }
}

/**
 * The limit of a query that takes the next batch along an index. A planner that sees the number, and
 * takes a busy line for an average one, reads and sorts all the remaining rows for every batch.
 */
export function batchLimit(size: number): RawBuilder<number> {
  return sql`(select ${sql.lit(size)})`;
}
