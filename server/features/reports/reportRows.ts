import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { NewReport } from '../../../core/contract/reports';
import { rowsOf } from '../../db/sql';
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

export async function insertReports(db: Db, reports: readonly ReportRow[]): Promise<void> {
  await sql`
    insert into reports (${COLUMNS})
    select ${COLUMNS} from ${rowsOf('reports', reports)}
  `.execute(db);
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
