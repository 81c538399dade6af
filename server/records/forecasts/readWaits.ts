import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { WaitReport } from '../../../core/forecast/voices';
import { toWallMinute } from '../../../core/forecast/wallClock';
import type { Db } from '../../db/tables';
import { batchLimit } from '../../inBatches';

/** Deleted accounts count as one person, so that deleting an account gains its reports no weight. */
const FORMER_USERS = 'former';

const PAGE_SIZE = 1000;

type Packed = [createdAt: number, seq: number, waitMin: number, userId: string | null];

/** A line's visible waits between two moments, both included, oldest first. `pages` keeps the latest. */
export async function readWaits(
  db: Db,
  lineId: string,
  { from, to, pages = Infinity }: { from: number; to: number; pages?: number },
): Promise<WaitReport[]> {
  const waits: WaitReport[] = [];
  let before = [to + 1, 0];
  for (let read = 1; ; read += 1) {
    // One JSON value is read several times faster than hundreds of rows.
    const { rows } = await sql<{ page: Packed[] | null }>`
      select json_agg(json_build_array("createdAt", seq, "waitMin", "userId")) as page
      from (
        select "createdAt", seq, "waitMin", "userId" from reports
        where "lineId" = ${lineId} and not hidden and not ended
          and "createdAt" >= ${from} and ("createdAt", seq) < (${sql.join(before)})
        order by "createdAt" desc, seq desc limit ${batchLimit(PAGE_SIZE)}
      ) latest
    `.execute(db);
    const page = rows[0]?.page ?? [];
    for (const [createdAt, seq, waitMin, userId] of page) {
      waits.push({ minute: toWallMinute(createdAt), waitMin, reporter: userId ?? FORMER_USERS });
      before = [createdAt, seq];
    }
    if (page.length < PAGE_SIZE || read === pages) return waits.reverse();
    await nextTurn();
  }
}
