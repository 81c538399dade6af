import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { NewReport } from '../../../core/contract/reports';
import { prepared } from '../../db/prepared';
import { anyOf, rowsOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';

export type ReportRow = Omit<Row<'reports'>, 'seq'>;

export function toReportRow(
  report: NewReport,
  filing: Pick<ReportRow, 'lineId' | 'userId' | 'createdAt' | 'reopened'>,
): ReportRow {
  return {
    id: report.id ?? randomUUID(),
    waitMin: report.waitMin ?? null,
    peopleCount: report.peopleCount ?? null,
    ended: report.ended ?? false,
    note: report.note ?? null,
    lat: report.lat,
    lon: report.lon,
    hidden: false,
    ...filing,
  };
}

const COLUMNS = sql`id, "lineId", "userId", "waitMin", "peopleCount", ended, reopened, note, lat, lon, "createdAt"`;

export function insertionOf(reports: readonly ReportRow[]): RawBuilder<unknown> {
  return sql`insert into reports (${COLUMNS}) select ${COLUMNS} from ${rowsOf('reports', reports)}`;
}

export async function insertReports(db: Db, reports: readonly ReportRow[]): Promise<void> {
  await insertionOf(reports).execute(db);
}

export async function readReports(db: Db, ids: readonly string[]): Promise<ReportRow[]> {
  if (ids.length === 0) return [];
  const query = sql<ReportRow>`select ${COLUMNS}, hidden from reports where id = ${anyOf(ids)}`;
  return (await prepared(query).execute(db)).rows;
}

export async function hasOtherReporters(db: Db, lineId: string, userId: string): Promise<boolean> {
  const other = await db
    .selectFrom('reports')
    .select('id')
    .where('lineId', '=', lineId)
    .where('userId', 'is distinct from', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
