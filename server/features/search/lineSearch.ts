import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { NIL } from 'uuid';
import type { FoundLines } from '../../../core/contract/search';
import type { Point } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import { loadLines } from '../../records/lines/lineStore';
import { isListed, type LineRow, toPin } from '../../records/lines/pin';
import { type Searchable, SearchIndex } from '../../search';

const COLUMNS = ['id', 'title', 'category', 'place', 'version'] as const;
type LineText = Pick<LineRow, (typeof COLUMNS)[number]>;

interface Listing {
  readonly version: number;
  readonly isLive: boolean;
  /** Null for a line that the public cannot see. */
  readonly text: Searchable | null;
  entry: number | undefined;
}

const LINES_PER_TURN = 500;
/** Removed entries keep their room, so the index is built again once this many, and over half, are. */
const MAX_REMOVED = 1000;

/** Finds lines by title, category and the name of their place. Live ones go ahead of ended ones. */
export class LineSearch {
  private readonly listings = new Map<string, Listing>();
  private index = new SearchIndex<string>();

  constructor(private readonly context: AppContext) {
    // Every write passes through the live map, also one to a line that has ended.
    context.liveMap.onChange(({ line, isOnMap }) =>
      this.follow(line, { isListed: isListed(line), isLive: isOnMap }),
    );
    context.changes.onResync(() => this.loadAll());
  }

  async search(query: string, near: Point | undefined): Promise<FoundLines> {
    const { liveMap, clock } = this.context;
    // A blank query asks what is going on nearby.
    const accepts = (id: string): boolean => query.trim() !== '' || !!liveMap.pin(id);
    const { items, weak } = this.index.search(query, { near, accepts });
    const rows = await loadLines(this.context, items);
    const lines = items.flatMap((id) => rows.get(id) ?? []).filter(isListed);
    return { lines: lines.map((line) => toPin(line, clock.now())), weak };
  }

  private async loadAll(): Promise<void> {
    const { db, liveMap } = this.context;
    const inOrder = db
      .selectFrom('lines')
      .select(COLUMNS)
      .where((eb) => eb.and({ hidden: false, deleted: false, mergedInto: null }))
      .orderBy('id')
      .limit(LINES_PER_TURN);
    for (let after: string | undefined = NIL; after; await nextTurn()) {
      const lines: LineText[] = await fetchInBulk(db, inOrder.where('id', '>', after));
      for (const line of lines)
        this.follow(line, { isListed: true, isLive: !!liveMap.pin(line.id) });
      after = lines.at(-1)?.id;
    }
  }

  private follow(line: LineText, state: { isListed: boolean; isLive: boolean }): void {
    const { id, version, title, category, place } = line;
    const known = this.listings.get(id);
    if (known && known.version > version) return;

    const { name: address, lat, lon } = place;
    const text = state.isListed ? { name: title, kind: category, address, lat, lon } : null;
    const listing: Listing = { version, isLive: state.isLive, text, entry: known?.entry };
    this.listings.set(id, listing);
    if (listing.entry !== undefined && !isDeepStrictEqual(text, known?.text)) {
      this.index.remove(listing.entry);
      listing.entry = undefined;
    }
    this.enter(id, listing);
    if (this.index.size > 2 * this.listings.size + MAX_REMOVED) this.rebuild();
  }

  private enter(id: string, listing: Listing): void {
    if (!listing.text) return;
    listing.entry ??= this.index.add(id, listing.text);
    this.index.setLeading(listing.entry, listing.isLive);
  }

  private rebuild(): void {
    this.index = new SearchIndex();
    for (const [id, listing] of this.listings)
      this.enter(id, Object.assign(listing, { entry: undefined }));
  }
}
