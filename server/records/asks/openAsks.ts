import type { Ask } from '../../../core/contract/asks';
import { LIMITS } from '../../../core/contract/limits';
import type { Place } from '../../../core/contract/places';
import { isAskOpen } from '../../../core/rules/asks';
import { bboxContains, type Bbox } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { SharedReads } from '../../db/sharedReads';
import { anyOf } from '../../db/sql';
import { isListed, type LineRow } from '../lines/pin';
import { readAsks, toAsk, unansweredAsks, type StoredAsk } from './readAsks';

/** The open asks, in memory, so that neither a map nor a report needs a query to learn of them. */
export class OpenAsks {
  /** In the order that they were first heard of. */
  private readonly byId = new Map<string, StoredAsk>();
  /** Under the id of their line, and under that of their place. */
  private readonly bySubject = new Map<string, StoredAsk[]>();
  private readonly outdatedIds = new Set<string>();
  private readonly reads = new SharedReads<void>();
  private readonly listeners: ((ids: string[]) => void)[] = [];

  constructor(private readonly context: Pick<AppContext, 'db' | 'clock' | 'places'>) {}

  /** Hears of every change by a write. Expiry is not one, since each ask says when it closes. */
  onChange(listener: (ids: string[]) => void): void {
    this.listeners.push(listener);
  }

  get(id: string): Ask | undefined {
    const stored = this.byId.get(id);
    return stored && this.present([stored])[0];
  }

  /** Those about a line or a place. */
  about(subjectId: string): Ask[] {
    return this.present(this.bySubject.get(subjectId) ?? []);
  }

  /** Newest first. */
  within(box: Bbox): Ask[] {
    const inside = [...this.byId.values()].filter((ask) => bboxContains(box, ask));
    return this.present(inside.slice(-LIMITS.asksPerViewport).reverse());
  }

  newest(count: number): Ask[] {
    return this.present([...this.byId.values()].slice(-count).reverse());
  }

  /** Reads take turns, so a slow one cannot bring back an answered ask, and a crowd shares one. */
  reload(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return Promise.resolve();
    for (const id of ids) this.outdatedIds.add(id);
    return this.reads.get('outdated', () => this.readOutdated());
  }

  async reloadAll(): Promise<void> {
    const stored = await unansweredAsks(this.context.db, this.context.clock.now()).execute();
    await this.reload([...this.byId.keys(), ...stored.map(({ id }) => id)]);
  }

  /** The asks that have yet to follow a line that was moved, hidden, restored or deleted. */
  idsBehind(line: LineRow): string[] {
    return (this.bySubject.get(line.id) ?? [])
      .filter((ask) => ask.isShown !== isListed(line) || !isAt(line.place, ask))
      .map(({ id }) => id);
  }

  /** The asks about a place that has come or gone, as one that a user named does with its lines. */
  idsBehindPlace(placeId: string): string[] {
    const isKnown = this.context.places.resolve(placeId) !== undefined;
    return (this.bySubject.get(placeId) ?? [])
      .filter((ask) => ask.lineId === null && ask.isShown !== isKnown)
      .map(({ id }) => id);
  }

  /** Those that are not shown too, since the place may have come back. */
  idsAt(placeId: string): string[] {
    return (this.bySubject.get(placeId) ?? []).map(({ id }) => id);
  }

  /** Frees memory. Reads are right without it. */
  sweep(): void {
    for (const ask of this.byId.values()) {
      if (!isAskOpen(ask, this.context.clock.now())) this.replace(ask.id, undefined);
    }
  }

  private async readOutdated(): Promise<void> {
    const ids = [...this.outdatedIds];
    this.outdatedIds.clear();
    const { db, clock } = this.context;
    const found = await readAsks(
      this.context,
      db,
      unansweredAsks(db, clock.now()).where('id', '=', anyOf(ids)).where('hidden', '=', false),
    );
    const closedIds = new Set(ids);
    for (const ask of found.sort((one, other) => one.createdAt.localeCompare(other.createdAt))) {
      closedIds.delete(ask.id);
      this.replace(ask.id, ask);
    }
    for (const id of closedIds) this.replace(id, undefined);
    for (const listener of this.listeners) listener(ids);
  }

  private replace(id: string, ask: StoredAsk | undefined): void {
    for (const subjectId of subjectIdsOf(this.byId.get(id))) {
      const others = this.bySubject.get(subjectId)?.filter((other) => other.id !== id) ?? [];
      if (others.length > 0) this.bySubject.set(subjectId, others);
      else this.bySubject.delete(subjectId);
    }
    if (!ask) return void this.byId.delete(id);
    this.byId.set(id, ask);
    for (const subjectId of subjectIdsOf(ask))
      this.bySubject.set(subjectId, [...(this.bySubject.get(subjectId) ?? []), ask]);
  }

  private present(asks: readonly StoredAsk[]): Ask[] {
    return asks.filter((ask) => ask.isShown && isAskOpen(ask, this.context.clock.now())).map(toAsk);
  }
}

function isAt({ id, lat, lon }: Place, ask: Ask): boolean {
  return ask.placeId === id && ask.lat === lat && ask.lon === lon;
}

function subjectIdsOf(ask: StoredAsk | undefined): string[] {
  return [ask?.lineId, ask?.placeId].flatMap((id) => id ?? []);
}

/** Keeps the open asks equal to the table. It reads places and lines from memory, so it follows them. */
export function followAsks({ changes, openAsks, liveMap }: AppContext): void {
  changes.on('ask', (asks) => openAsks.reload(asks.map(({ id }) => id)));
  changes.on('line', (changed) => {
    const lines = changed.flatMap(({ id }) => liveMap.line(id) ?? []);
    return openAsks.reload(
      lines.flatMap((line) => [
        ...openAsks.idsBehind(line),
        ...openAsks.idsBehindPlace(line.place.id),
      ]),
    );
  });
  changes.on('place', (places) => openAsks.reload(places.flatMap(({ id }) => openAsks.idsAt(id))));
  changes.onResync(() => openAsks.reloadAll());
}
