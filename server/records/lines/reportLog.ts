import { LRUCache } from 'lru-cache';
import { HOUR } from '../../../core/time/durations';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import { authorName } from '../people/users';
import type { LineRow } from './pin';
import type { ReportRow } from './reportRows';

export const LOG_WINDOW = 6 * HOUR;
const MAX_REPORTS_IN_MEMORY = 200_000;

export interface LoggedReport extends Omit<ReportRow, 'lineId' | 'lat' | 'lon'> {
  /** Null once the account is deleted. */
  authorName: string | null;
  /** Kept from the first answer that shows the report, as formatting is slow. */
  createdAtIso?: string;
}

/** A line's reports of the last six hours, oldest first. It may also hold older ones. */
export type ReportLog = readonly LoggedReport[];

export function toLoggedReport(
  report: Omit<LoggedReport, 'authorName'>,
  authorName: string | null,
): LoggedReport {
  const { id, userId, waitMin, peopleCount, ended, reopened, note, hidden, createdAt } = report;
  return {
    id,
    userId,
    waitMin,
    peopleCount,
    ended,
    reopened,
    note,
    hidden,
    createdAt,
    authorName,
    createdAtIso: undefined,
  };
}

/** Remembers each busy line's log for one version of the line, so that any write outdates it. */
export class ReportLogs {
  private readonly cache = new LRUCache<string, { version: number; log: ReportLog }>({
    maxSize: MAX_REPORTS_IN_MEMORY,
    sizeCalculation: ({ log }) => log.length + 1,
  });

  remember({ id, version }: LineRow, log: ReportLog): void {
    this.cache.set(id, { version, log });
  }

  /** The lines must be committed rows. */
  async load(db: Db, lines: readonly LineRow[], now: number): Promise<Map<string, ReportLog>> {
    const logs = new Map<string, ReportLog>();
    const missing = new Map<string, { line: LineRow; log: LoggedReport[] }>();
    for (const line of lines) {
      const cached = this.cache.get(line.id);
      if (cached?.version === line.version) logs.set(line.id, cached.log);
      else missing.set(line.id, { line, log: [] });
    }
    if (missing.size === 0) return logs;

    const reports = await db
      .selectFrom('reports')
      .select([
        'id',
        'lineId',
        'userId',
        'waitMin',
        'peopleCount',
        'ended',
        'reopened',
        'note',
        'hidden',
        'createdAt',
      ])
      .select(authorName('reports.userId'))
      .where('lineId', '=', anyOf([...missing.keys()]))
      .where('createdAt', '>=', now - LOG_WINDOW)
      .orderBy('createdAt')
      .orderBy('seq')
      .execute();
    for (const report of reports)
      missing.get(report.lineId)?.log.push(toLoggedReport(report, report.authorName));
    for (const { line, log } of missing.values()) {
      this.remember(line, log);
      logs.set(line.id, log);
    }
    return logs;
  }
}
