import { sql, type RawBuilder, type Updateable } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import { ENDS_AFTER } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import type { Change } from '../../db/changeBus';
import { prepared } from '../../db/prepared';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db, Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';
import { seesHidden, type Viewer } from '../people/viewer';
import { isListed, type LineRow } from './pin';

// Every read and write of a line's row goes through here, which keeps the live map equal to the table.

type LineVersion = Pick<LineRow, 'id' | 'version'>;

const LINES_PER_TURN = 500;

export function followLines({ changes, liveMap, db, clock }: AppContext): void {
  const catchUp = (lines: readonly LineVersion[]): Promise<void> =>
    inBatches(lines, LINES_PER_TURN, async (batch) => {
      const unseen = batch.filter(({ id, version }) => (liveMap.line(id)?.version ?? 0) < version);
      const ids = unseen.map(({ id }) => id);
      for (const line of await readLines(db, ids)) liveMap.put(line);
    });

  changes.on('line', catchUp);
  changes.onResync(async () => {
    const wanted = db
      .selectFrom('lines')
      .select(['id', 'version'])
      .where((eb) =>
        eb('lastReportAt', '>', clock.now() - ENDS_AFTER).or('id', '=', anyOf(liveMap.ids())),
      );
    await catchUp(await fetchInBulk(db, wanted));
  });
}

export async function readLines(db: Db, ids: readonly string[]): Promise<LineRow[]> {
  if (ids.length === 0) return [];
  return fetchInBulk(db, db.selectFrom('lines').selectAll().where('id', '=', anyOf(ids)));
}

/** Rows by id, from memory where they are live. Inside a transaction, pass its `db`. */
export async function loadLines(
  context: AppContext,
  ids: readonly string[],
  db = context.db,
): Promise<Map<string, LineRow>> {
  const live = ids.flatMap((id) => context.liveMap.line(id) ?? []);
  const stored = await readLines(
    db,
    ids.filter((id) => !context.liveMap.line(id)),
  );
  return new Map([...live, ...stored].map((line) => [line.id, line]));
}

/** The line that this viewer finds under an id, following a merge. */
export async function findLine(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<LineRow> {
  const line = (await loadLines(context, [id])).get(id);
  if (line?.mergedInto) return findLine(context, line.mergedInto, viewer);
  if (!line || line.deleted || (line.hidden && !seesHidden(viewer, line.createdBy)))
    throw lineNotFound();
  return line;
}

/** Locks lines for writing and gives their current rows. A merged line's id gives its target's row. */
export async function lockLines(
  context: AppContext,
  tx: Tx,
  ids: readonly string[],
): Promise<Map<string, LineRow>> {
  const { rows: locked } = await prepared(sql<LineVersion>`
    select id, version from lines where id = ${anyOf(ids)} order by id for no key update
  `).execute(tx.db);

  const lines = new Map<string, LineRow>();
  const unknown: string[] = [];
  for (const { id, version } of locked) {
    const remembered = context.liveMap.line(id);
    if (remembered?.version === version) lines.set(id, remembered);
    else unknown.push(id);
  }
  for (const line of await readLines(tx.db, unknown)) lines.set(line.id, line);
  for (const [id, { mergedInto }] of lines) {
    if (mergedInto) lines.set(id, await lockAnyLine(context, tx, mergedInto));
  }
  return lines;
}

/** Locks a line whatever its state. */
export async function lockAnyLine(context: AppContext, tx: Tx, id: string): Promise<LineRow> {
  const line = (await lockLines(context, tx, [id])).get(id);
  if (!line) throw lineNotFound();
  return line;
}

/** Locks a line that the public can see. */
export async function lockLine(context: AppContext, tx: Tx, id: string): Promise<LineRow> {
  const line = await lockAnyLine(context, tx, id);
  if (!isListed(line)) throw lineNotFound();
  return line;
}

/** With no changes it still raises the version, which makes every cache and open screen reload. */
export async function updateLine(
  context: AppContext,
  tx: Tx,
  id: string,
  changes: Updateable<Tables['lines']> = {},
): Promise<LineRow> {
  const line = await tx.db
    .updateTable('lines')
    .set({ changedBy: null, ...changes, version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishLine(context, tx, line);
  return line;
}

/**
 * Writes what reports change, for many lines, and returns the ids of those it wrote. It never waits:
 * a line that someone else has locked, or has changed since version `basedOn`, is left as it is.
 */
export function updateOfReported(
  drafts: readonly { line: LineRow; basedOn: number }[],
): RawBuilder<{ id: string }> {
  const changes = drafts.map(({ line, basedOn }) => {
    const { id, lastReportAt, endedAt, recentWaits, changedBy, version } = line;
    return { id, lastReportAt, endedAt, recentWaits, changedBy, version, basedOn };
  });
  return sql`
    update lines
    set ("lastReportAt", "endedAt", "recentWaits", "changedBy", version)
      = (given."lastReportAt", given."endedAt", given."recentWaits", given."changedBy", given.version)
    from json_to_recordset(${JSON.stringify(changes)}) as given (
      id uuid, "lastReportAt" bigint, "endedAt" bigint, "recentWaits" json, "changedBy" uuid,
      version int, "basedOn" int
    )
    where lines.id = given.id and lines.version = given."basedOn" and lines.id = any(array(
      select id from lines where id = ${anyOf(changes.map(({ id }) => id))}
      for no key update skip locked
    ))
    returning lines.id
  `;
}

export function lineChange({ id, version }: LineVersion): Change {
  return { kind: 'line', id, version };
}

export function publishLine({ liveMap }: AppContext, tx: Tx, line: LineRow): void {
  tx.afterCommit(() => liveMap.put(line));
  tx.announce(lineChange(line));
}

export function lineNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This line is no longer available' });
}
