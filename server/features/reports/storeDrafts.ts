import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { lineChange, updateOfReported } from '../../records/lines/lineStore';
import type { Draft } from './draft';
import { insertionOf } from '../../records/lines/reportRows';

/**
 * In one statement, stores the drafts whose lines are as they found them, and tells other instances.
 * It gives those drafts, and leaves out any whose line has changed or is locked by someone else.
 */
export async function storeDrafts(
  { changes }: AppContext,
  db: Db,
  drafts: readonly Draft[],
): Promise<Draft[]> {
  if (drafts.length === 0) return [];
  // Word of a line that is left out only makes the others read it again.
  const notice = changes.notice(drafts.map(({ line }) => lineChange(line))) ?? sql`select`;
  const { rows } = await prepared(sql<{ ids: string[] }>`
    with updated as (${updateOfReported(drafts)}),
      inserted as (
        ${insertionOf(drafts.flatMap(({ reports }) => reports))}
        where "lineId" = any(array(select id from updated))
      )
    select array_to_json(array(select id from updated)) as ids, count(*) from (${notice}) notices
  `).execute(db);
  const stored = new Set(rows[0]?.ids);
  return drafts.filter(({ line }) => stored.has(line.id));
}

/** Once they are committed, brings this instance's memory and sockets up to date. */
export async function publishDrafts(
  { liveMap, reportLogs, changes }: AppContext,
  drafts: readonly Draft[],
): Promise<void> {
  for (const { line, log } of drafts) {
    liveMap.put(line);
    reportLogs.remember(line, log);
  }
  await changes.deliver(drafts.map(({ line }) => lineChange(line)));
}
