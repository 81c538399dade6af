import { sql, type Insertable, type Updateable } from 'kysely';
import { CLOCK_SKEW } from '../../../core/rules/clockSkew';
import { deriveLineState, STATE_SPAN, type LineState } from '../../../core/rules/lineState';
import type { LineTimes } from '../../../core/rules/lineStatus';
import { SHOWN_WINDOW } from '../../../core/rules/shownReports';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import { anyOf, insertionOf, updateOf } from '../../db/sql';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import type { LineRow } from './pin';
import type { ReportLog } from './reportLog';
import type { ReportRow } from './reportRows';

// Only this module writes a line's row, and its state always comes from `deriveLineState`.
// Each write raises the version and publishes the row that the database returned.

type Derived = keyof LineState | 'version';
type LineChanges = Omit<Updateable<Tables['lines']>, Derived | 'createdAt' | 'endedByHandAt'>;

/** A locked line's new reports, and its state and log with them. */
export interface AddedReports {
  lineId: string;
  state: LineState;
  log: ReportLog;
  reports: readonly ReportRow[];
}

export const FIRST_VERSION = 1;

export async function insertLine(
  context: AppContext,
  tx: Tx,
  fields: Omit<Insertable<Tables['lines']>, Derived | 'endedByHandAt'>,
  firstReport: ReportRow,
): Promise<LineRow> {
  const { createdAt } = fields;
  const state = deriveLineState({ createdAt, endedByHandAt: null }, [firstReport], createdAt);
  const line = await tx.db
    .insertInto('lines')
    .values({ ...fields, ...columnsOf(state), version: FIRST_VERSION })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertionOf('reports', [firstReport]).execute(tx.db);
  return publish(context, tx, line);
}

/** Changes what does not follow from the reports. */
export function updateLine(
  context: AppContext,
  tx: Tx,
  id: string,
  changes: LineChanges,
): Promise<LineRow> {
  return writeLine(context, tx, id, changes);
}

/** Stores new reports on many lines in one statement. */
export async function addReports(
  context: AppContext,
  tx: Tx,
  added: readonly AddedReports[],
): Promise<LineRow[]> {
  if (added.length === 0) return [];
  const lines = added.map(({ lineId, state, log, reports }) => ({
    id: lineId,
    ...state,
    changedBy: reports.at(-1)?.userId ?? null,
    version: log.version,
  }));
  const reports = added.flatMap((each) => each.reports);
  const { rows } = await prepared(sql<{ line: LineRow }>`
    with inserted as (${insertionOf('reports', reports)})
    ${updateOf('lines', lines)} returning to_json(lines) as line
  `).execute(tx.db);
  for (const { lineId, log } of added)
    tx.afterCommit(() => context.reportLogs.remember(lineId, log));
  return rows.map(({ line }) => publish(context, tx, line));
}

/** The version to write on a locked line's reports when changing them, before `recountLine`. */
export function nextVersion(line: LineRow): number {
  return line.version + 1;
}

/** Derives a locked line's state again, after its reports changed or it was ended by hand. */
export async function recountLine(
  context: AppContext,
  tx: Tx,
  line: LineRow,
  changes: LineChanges & Partial<Pick<LineRow, 'endedByHandAt'>> = {},
): Promise<LineRow> {
  const now = context.clock.now();
  const latest = await tx.db
    .selectFrom('reports')
    .select('createdAt')
    .where((eb) => eb.and({ lineId: line.id, hidden: false }))
    .where('createdAt', '<=', now + CLOCK_SKEW)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const from = Math.min(now - SHOWN_WINDOW, (latest?.createdAt ?? now) - STATE_SPAN);
  const changed = { id: line.id, version: nextVersion(line) };
  const [log] = await context.reportLogs.read(tx.db, [changed], from);

  const { endedByHandAt = line.endedByHandAt } = changes;
  const origin = { createdAt: line.createdAt, endedByHandAt };
  const state = deriveLineState(origin, log?.reports ?? [], now);
  return writeLine(context, tx, line.id, { ...changes, ...columnsOf(state) });
}

/** Raises locked lines' versions and no more, so that every instance and phone replaces its copy. */
export async function republishLines(
  context: AppContext,
  tx: Tx,
  ids: readonly string[],
): Promise<void> {
  const lines = await tx.db
    .updateTable('lines')
    .set({ version: sql`version + 1` })
    .where('id', '=', anyOf(ids))
    .returningAll()
    .execute();
  for (const line of lines) publish(context, tx, line);
}

/** For a deleted account. No answer shows the column, so there is nothing to publish. */
export async function forgetChangesBy(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('lines')
    .set({ changedBy: null })
    .where('changedBy', '=', userId)
    .execute();
}

async function writeLine(
  context: AppContext,
  tx: Tx,
  id: string,
  columns: Updateable<Tables['lines']>,
): Promise<LineRow> {
  const line = await tx.db
    .updateTable('lines')
    .set({ changedBy: null, ...columns, version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return publish(context, tx, line);
}

function columnsOf(state: LineState): LineTimes & { recentReports: string } {
  return { ...state, recentReports: JSON.stringify(state.recentReports) };
}

function publish({ liveMap }: AppContext, tx: Tx, line: LineRow): LineRow {
  tx.afterCommit(() => liveMap.put(line));
  tx.announce({ kind: 'line', id: line.id, version: line.version });
  return line;
}
