import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { SHOWN_WINDOW } from '../../../core/rules/shownReports';
import { prepared } from '../../db/prepared';
import { fetchInBulk } from '../../db/sql';
import type { Db } from '../../db/tables';
import { bylineOf, type StoredByline } from '../people/byline';
import type { LineVersion } from './lineStore';
import type { ReportRow } from './reportRows';

const MAX_REPORTS_IN_MEMORY = 200_000;

export interface LoggedReport extends Omit<ReportRow, 'lineId' | 'lat' | 'lon'>, StoredByline {
  /** Kept from the first answer that shows the report, as formatting is slow. */
  createdAtIso?: string;
}

/** A line's reports since `from`, hidden ones too, as of one version of the line. */
export interface ReportLog {
  version: number;
  from: number;
  /** Oldest first. */
  reports: readonly LoggedReport[];
}

type StoredReport = ReportRow & StoredByline & { seq?: number };

/** Where the reporter stood is left out, so that it cannot outlive its day in memory. */
export function toLoggedReport({ lineId, lat, lon, seq, ...report }: StoredReport): LoggedReport {
  return report;
}

/** The log with later versions of some reports, and with new ones. */
export function amendLog(
  log: ReportLog,
  changed: readonly LoggedReport[],
  { version, from }: Omit<ReportLog, 'reports'>,
): ReportLog {
  const unplaced = new Map(changed.map((report) => [report.id, report]));
  const reports: LoggedReport[] = [];
  for (const report of log.reports) {
    const later = unplaced.get(report.id);
    if (later) unplaced.delete(report.id);
    if (report.createdAt >= from) reports.push(later ?? report);
  }
  const inOrder = [...reports, ...unplaced.values()].sort((a, b) => a.createdAt - b.createdAt);
  return { version, from, reports: inOrder };
}

/**
 * Keeps busy lines' logs in memory. Each report holds the version of the line at which it was last
 * written, so an outdated log is brought up to date by reading only what changed.
 */
export class ReportLogs {
  private readonly cache = new LRUCache<string, ReportLog>({
    maxSize: MAX_REPORTS_IN_MEMORY,
    sizeCalculation: ({ reports }) => reports.length + 1,
  });
  private readonly loading = new Map<string, Promise<ReportLog>>();

  constructor(private readonly db: Db) {}

  /** Only for what has been committed. */
  remember(lineId: string, log: ReportLog): ReportLog {
    if (log.version >= (this.cache.get(lineId)?.version ?? 0)) this.cache.set(lineId, log);
    return log;
  }

  /** For use outside a transaction. A crowd that asks at once shares one read. */
  load(line: LineVersion, now: number): Promise<ReportLog> {
    const key = `${line.id}/${line.version}`;
    const loading =
      this.loading.get(key) ??
      this.read(this.db, [line], now - SHOWN_WINDOW)
        .then(([log]) => this.remember(line.id, log as ReportLog))
        .finally(() => this.loading.delete(key));
    this.loading.set(key, loading);
    return loading;
  }

  /** Each line's log since `from` or earlier, in the order given. Nothing is remembered. */
  async read(db: Db, lines: readonly LineVersion[], from: number): Promise<ReportLog[]> {
    const held = lines.map((line) => {
      const cached = this.cache.get(line.id);
      const log = cached && cached.from <= from ? cached : { version: -1, from, reports: [] };
      return { line, log };
    });
    const outdated = held.filter(({ line, log }) => log.version < line.version);
    const changes = await readChanges(db, outdated, from);
    return held.map(({ line: { id, version }, log }) =>
      log.version < version ? amendLog(log, changes.get(id) ?? [], { version, from }) : log,
    );
  }
}

async function readChanges(
  db: Db,
  outdated: readonly { line: LineVersion; log: ReportLog }[],
  from: number,
): Promise<Map<string, LoggedReport[]>> {
  const changes = new Map(outdated.map(({ line }): [string, LoggedReport[]] => [line.id, []]));
  if (outdated.length === 0) return changes;
  const ids = outdated.map(({ line }) => line.id);
  const versions = outdated.map(({ log }) => log.version);
  const held = sql<LineVersion>`(select * from unnest(${ids}::uuid[], ${versions}::int[]) held (id, version))`;
  const changed = db
    .selectFrom('reports')
    .innerJoin(held.as('held'), 'held.id', 'reports.lineId')
    .selectAll('reports')
    .select(bylineOf('reports.userId'))
    .where('createdAt', '>=', from)
    .whereRef('reports.version', '>', 'held.version')
    .orderBy('createdAt')
    .orderBy('seq');
  const reports = await fetchInBulk(db, prepared(sql<StoredReport>`${changed}`));
  for (const report of reports) changes.get(report.lineId)?.push(toLoggedReport(report));
  return changes;
}
