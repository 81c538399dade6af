import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { EndedReason } from '../../../core/contract/reports';
import type { PastReport } from '../../../core/rules/lineState';
import type { Db } from '../../db/tables';
import { batchLimit } from '../../inBatches';

const PAGE_SIZE = 1000;

type Packed = [
  createdAt: number,
  seq: number,
  personId: string,
  waitMin: number | null,
  ended: boolean,
  endedReason: EndedReason | null,
];

/** A line's visible reports between two moments, both included, oldest first. `pages` keeps the latest. */
export async function readHistory(
  db: Db,
  lineId: string,
  { from, to, pages = Infinity }: { from: number; to: number; pages?: number },
): Promise<PastReport[]> {
  const reports: PastReport[] = [];
  let before = [to + 1, 0];
  for (let read = 1; ; read += 1) {
    // One JSON value is read several times faster than hundreds of rows.
    const { rows } = await sql<{ page: Packed[] | null }>`
      select json_agg(json_build_array("createdAt", seq, "personId", "waitMin", ended, "endedReason")) as page
      from (
        select * from reports
        where "lineId" = ${lineId} and not hidden
          and "createdAt" >= ${from} and ("createdAt", seq) < (${sql.join(before)})
        order by "createdAt" desc, seq desc limit ${batchLimit(PAGE_SIZE)}
      ) latest
    `.execute(db);
    const page = rows[0]?.page ?? [];
    for (const [createdAt, seq, personId, waitMin, ended, endedReason] of page) {
      reports.push({
        createdAt,
        personId,
        waitMin,
        ended,
        endedReason,
        hidden: false,
        withdrawn: false,
      });
      before = [createdAt, seq];
    }
    if (page.length < PAGE_SIZE || read === pages) return reports.reverse();
    await nextTurn();
  }
}
