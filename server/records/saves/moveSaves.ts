import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/**
 * For a merge of lines or of places; says whether anything moved. Someone who saved both keeps one
 * save, with both notes and every alert.
 */
export async function moveSaves(
  db: Db,
  targetType: 'line' | 'place',
  fromId: string,
  intoId: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    with moved as (delete from saves where "targetId" = ${fromId} and "targetType" = ${targetType} returning *)
    insert into saves ("userId", "targetType", "targetId", note, muted, "alertUnderMin", "createdAt")
    select "userId", "targetType", ${intoId}, note, muted, "alertUnderMin", "createdAt" from moved
    on conflict ("targetId", "userId", "targetType") do update set
      note = nullif(concat_ws(' · ', saves.note, nullif(excluded.note, saves.note)), ''),
      muted = saves.muted and excluded.muted,
      "alertUnderMin" = greatest(saves."alertUnderMin", excluded."alertUnderMin"),
      "createdAt" = least(saves."createdAt", excluded."createdAt")
  `.execute(db);
  return Boolean(numAffectedRows);
}
