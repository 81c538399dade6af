import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { seesHidden, type Viewer } from '../people/viewer';
import { isListed, type LineRow } from './pin';

export type LineVersion = Pick<LineRow, 'id' | 'version'>;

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

/** The line under an id, following a merge. It may be hidden. */
export async function resolveLine(context: AppContext, id: string): Promise<LineRow> {
  const line = (await loadLines(context, [id])).get(id);
  if (!line || line.deleted) throw lineNotFound();
  return line.mergedInto ? resolveLine(context, line.mergedInto) : line;
}

export function isVisibleTo(viewer: Viewer | null, line: LineRow): boolean {
  return !line.deleted && (!line.hidden || seesHidden(viewer, line.createdBy));
}

/** The line that this viewer finds under an id, following a merge. */
export async function findLine(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<LineRow> {
  const line = await resolveLine(context, id);
  if (!isVisibleTo(viewer, line)) throw lineNotFound();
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

export function lineNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This line is no longer available' });
}
