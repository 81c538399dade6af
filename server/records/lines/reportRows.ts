import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { NewReport } from '../../../core/contract/reports';
import { prepared } from '../../db/prepared';
import { anyOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import type { Viewer } from '../people/viewer';

export type ReportRow = Omit<Row<'reports'>, 'seq'>;

type Filing = Pick<ReportRow, 'lineId' | 'createdAt' | 'version'>;

/** What a report says: the part that its author chose, and may correct. */
export type ReportContent = Omit<
  ReportRow,
  keyof Filing | 'id' | 'userId' | 'personId' | 'lat' | 'lon' | 'hidden' | 'withdrawn'
>;

export function contentOf(report: Partial<ReportContent>): ReportContent {
  return {
    waitMin: report.waitMin ?? null,
    peopleCount: report.peopleCount ?? null,
    ended: report.ended ?? false,
    endedReason: (report.ended && report.endedReason) || null,
    note: report.note ?? null,
  };
}

export function toReportRow(
  report: NewReport,
  author: Pick<Viewer, 'id' | 'personId'>,
  filing: Filing,
): ReportRow {
  return {
    id: report.id ?? randomUUID(),
    userId: author.id,
    personId: author.personId,
    lat: report.lat,
    lon: report.lon,
    hidden: false,
    withdrawn: false,
    ...contentOf(report),
    ...filing,
  };
}

export async function readReports(db: Db, ids: readonly string[]): Promise<ReportRow[]> {
  if (ids.length === 0) return [];
  const { rows } = await prepared(sql<{ report: ReportRow }>`
    select to_json(reports) as report from reports where id = ${anyOf(ids)}
  `).execute(db);
  return rows.map(({ report }) => report);
}
