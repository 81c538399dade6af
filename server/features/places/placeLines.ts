import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import { isListed, type LineRow } from '../../records/lines/pin';

const COLUMNS = [
  'id',
  'category',
  'createdAt',
  'lastReportAt',
  'historyVersion',
  'version',
] as const;

export interface LineAtPlace extends Pick<LineRow, (typeof COLUMNS)[number]> {
  placeId: string;
  isListed: boolean;
}

const LINES_PER_TURN = 1000;

/** Which lines each place has had, in memory, so that finding places with a past needs no query. */
export class PlaceLines {
  private readonly lines = new Map<string, LineAtPlace>();
  private readonly byPlace = new Map<string, LineAtPlace[]>();

  constructor(private readonly context: AppContext) {
    // Every write passes through the live map, also one to a line that has ended.
    context.liveMap.onChange(({ line }) => {
      const { id, category, createdAt, lastReportAt, historyVersion, version, place } = line;
      const standing = { placeId: place.id, isListed: isListed(line) };
      this.follow({ id, category, createdAt, lastReportAt, historyVersion, version, ...standing });
    });
    context.changes.onResync(() => this.loadAll());
  }

  /** Those that the public can see, the last reported on first. */
  at(placeId: string): readonly LineAtPlace[] {
    return this.byPlace.get(placeId) ?? [];
  }

  private async loadAll(): Promise<void> {
    const { db } = this.context;
    const inOrder = db
      .selectFrom('lines')
      .select(COLUMNS)
      .select([
        sql<string>`place ->> 'id'`.as('placeId'),
        sql<boolean>`not hidden and not deleted and "mergedInto" is null`.as('isListed'),
      ])
      .orderBy('id')
      .limit(LINES_PER_TURN);
    for (let after: string | undefined = NIL; after; await nextTurn()) {
      const lines: LineAtPlace[] = await fetchInBulk(db, inOrder.where('id', '>', after));
      for (const line of lines) this.follow(line);
      after = lines.at(-1)?.id;
    }
  }

  private follow(line: LineAtPlace): void {
    const known = this.lines.get(line.id);
    if (known && known.version >= line.version) return;
    this.lines.set(line.id, line);
    if (known && known.placeId !== line.placeId) this.relist(known.placeId, line);
    this.relist(line.placeId, line);
  }

  private relist(placeId: string, changed: LineAtPlace): void {
    const lines = this.at(placeId).filter(({ id }) => id !== changed.id);
    if (changed.isListed && changed.placeId === placeId) lines.unshift(changed);
    lines.sort((a, b) => b.lastReportAt - a.lastReportAt);
    if (lines.length > 0) this.byPlace.set(placeId, lines);
    else this.byPlace.delete(placeId);
    this.context.places.setHasLines(placeId, lines.length > 0);
  }
}
