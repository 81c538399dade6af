import { sql } from 'kysely';
import type { WaitReport } from '../../../core/forecast/voices';
import { toWallMinute } from '../../../core/forecast/wallClock';
import type { Db } from '../../db/tables';

/** Deleted accounts count as one person, so that deleting an account gains its reports no weight. */
const FORMER_USERS = 'former';

type Packed = [createdAt: number, waitMin: number, userId: string | null];

/** A line's visible waits between two moments, both included, oldest first. */
export async function readWaits(
  db: Db,
  lineId: string,
  from: number,
  to: number,
): Promise<WaitReport[]> {
  // One JSON value is read several times faster than thousands of rows.
  const packed = sql<Packed[] | null>`
    json_agg(json_build_array("createdAt", "waitMin", "userId") order by "createdAt", seq)
  `;
  const { waits } = await db
    .selectFrom('reports')
    .select(packed.as('waits'))
    .where((eb) => eb.and({ lineId, hidden: false, ended: false }))
    .where((eb) => eb.between('createdAt', from, to))
    .executeTakeFirstOrThrow();
  return (waits ?? []).map(([createdAt, waitMin, userId]) => ({
    minute: toWallMinute(createdAt),
    waitMin,
    reporter: userId ?? FORMER_USERS,
  }));
}
