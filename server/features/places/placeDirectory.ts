import { isDeepStrictEqual } from 'node:util';
import { type Place, RESULT_LIMIT } from '../../../core/contract/places';
import { bboxAround, distanceMeters, MIDTOWN, type Point } from '../../../core/rules/geo';
import { bundledPlaces } from '../../data/bundledPlaces';
import { withId } from '../../data/placeId';
import { CityGrid } from '../../records/liveMap/cityGrid';
import { type Found, keywordsOf, SearchIndex } from '../../search';
import { cornersOf, cornerWithId, streetsIn } from './corners';
import { addressNear } from './landmarks';
import { StreetAddresses } from './streetAddresses';

export interface PlaceSearch {
  readonly near?: Point | undefined;
}

/** A place's row, with all that decides whether search lists it. */
export interface StoredPlace {
  readonly place: Place;
  /** A user named it. It is a place for as long as it has a line that the public can see. */
  readonly isNamed: boolean;
  /** No export lists it any more. Search leaves it out, but its page, lines and saves stay. */
  readonly retired: boolean;
  readonly hidden: boolean;
  readonly mergedInto: string | null;
  readonly version: number;
}

interface Listing {
  readonly place: Place;
  /** In the index: one for the name, and one for each nickname. */
  entries: number[];
  /** Written the first time a search finds the place. */
  json: string | undefined;
}

/** Begins thousands of addresses, and tells none of them apart. */
export const NEAR = /^Near /;
const CORNERS_SHOWN = 3;
const FIRST_REACH_M = 250;

export const BUNDLED_PLACES: readonly Place[] = bundledPlaces.map(withId);
const NICKNAMES = new Map(
  BUNDLED_PLACES.map(({ id }, at) => [id, bundledPlaces[at]?.nicknames ?? []]),
);

/** Every place that search can find: bundled, imported or named by a user, and street corners. */
export class PlaceDirectory {
  private readonly listings = new Map<string, Listing>();
  private readonly index = new SearchIndex<Listing>();
  private readonly grid = new CityGrid<Place[]>(() => []);
  private readonly addresses = new StreetAddresses();
  /** Leaves out the many that were imported and have never changed. */
  private readonly stored = new Map<string, StoredPlace>();
  /** Lines can be heard of before their place has been loaded. */
  private readonly idsWithLines = new Set<string>();
  private readonly idsWithLiveLines = new Set<string>();
  readonly bundledCount = BUNDLED_PLACES.length;

  constructor() {
    for (const place of BUNDLED_PLACES) this.put(place);
  }

  get size(): number {
    return this.listings.size;
  }

  get hasImports(): boolean {
    return this.all().some(({ id }) => !NICKNAMES.has(id) && !this.isNamed(id));
  }

  /** Without the corners. */
  all(): Place[] {
    return Array.from(this.listings.values(), ({ place }) => place);
  }

  get(id: string): Place | undefined {
    return this.listings.get(id)?.place ?? cornerWithId(id);
  }

  /** The place whose page an id opens. Unlike `get`, it follows a merge and gives a retired place. */
  resolve(id: string): Place | undefined {
    const stored = this.stored.get(id);
    if (stored?.mergedInto) return this.resolve(stored.mergedInto);
    return stored?.retired && !stored.hidden ? stored.place : this.get(id);
  }

  /** Where a place that is gone was. */
  lastSiteOf(id: string): Point | undefined {
    return this.stored.get(id)?.place;
  }

  isNamed(id: string): boolean {
    return this.stored.get(id)?.isNamed ?? false;
  }

  /** An import or a moderator has taken it out of search. */
  isWithdrawn(id: string): boolean {
    const stored = this.stored.get(id);
    return !!stored && (stored.retired || stored.hidden || stored.mergedInto !== null);
  }

  /** Takes a committed row, unless a later version is already here. */
  take(row: StoredPlace): void {
    const { place, version } = row;
    if ((this.stored.get(place.id)?.version ?? 0) > version) return;
    if (row.isNamed || row.retired || version > 0) this.stored.set(place.id, row);
    else this.stored.delete(place.id);
    this.relist(place);
  }

  setHasLines(placeId: string, hasAny: boolean): void {
    if (hasAny === this.idsWithLines.has(placeId)) return;
    if (hasAny) this.idsWithLines.add(placeId);
    else this.idsWithLines.delete(placeId);
    const stored = this.stored.get(placeId);
    if (stored) this.relist(stored.place);
  }

  /** Lists a place, or replaces the one that has its id. */
  put(place: Place): void {
    this.remove(place.id);
    const listing = listingOf(place);
    const address = place.address.replace(NEAR, '');
    listing.entries = [place.name, ...(NICKNAMES.get(place.id) ?? [])].map((name) =>
      this.index.add(listing, { ...place, name, address }),
    );
    this.listings.set(place.id, listing);
    this.grid.cellAt(place).push(place);
    this.addresses.add(place);
    if (this.idsWithLiveLines.has(place.id)) this.setLeading(place.id, true);
  }

  remove(id: string): void {
    const listing = this.listings.get(id);
    if (!listing) return;
    for (const entry of listing.entries) this.index.remove(entry);
    const cell = this.grid.cellAt(listing.place);
    cell.splice(cell.indexOf(listing.place), 1);
    this.addresses.remove(listing.place);
    this.listings.delete(id);
  }

  addressNear(point: Point): string {
    return addressNear(point);
  }

  /** Places with a live line rank ahead of their equals. */
  setHasLiveLine(placeId: string, hasOne: boolean): void {
    if (hasOne === this.idsWithLiveLines.has(placeId)) return;
    if (hasOne) this.idsWithLiveLines.add(placeId);
    else this.idsWithLiveLines.delete(placeId);
    this.setLeading(placeId, hasOne);
  }

  /** Nearest first, without the corners. */
  nearest(near: Point, limit: number, meters: number, accepts: (place: Place) => boolean): Place[] {
    // In most of the city the first few blocks hold enough.
    for (let reach = Math.min(FIRST_REACH_M, meters); ; reach = Math.min(2 * reach, meters)) {
      const found = this.grid
        .cellsTouching(bboxAround(near, reach))
        .flatMap((cell) => cell.filter(accepts))
        .map((place) => ({ place, away: distanceMeters(near, place) }))
        .filter(({ away }) => away <= reach);
      if (found.length < limit && reach < meters) continue;
      return found
        .sort((a, b) => a.away - b.away)
        .slice(0, limit)
        .map(({ place }) => place);
    }
  }

  search(query: string, { near }: PlaceSearch = {}): Place[] {
    return this.find(query, near).items.map(({ place }) => place);
  }

  /** The body of `GET /places`, at a fraction of the cost of serialising the places. */
  searchAsJson(query: string, { near }: PlaceSearch = {}): string {
    const { items, weak } = this.find(query, near);
    return `{"places":[${items.map(jsonOf).join()}],"weak":${weak}}`;
  }

  private relist(place: Place): void {
    const { id } = place;
    if (this.isWithdrawn(id) || (this.isNamed(id) && !this.idsWithLines.has(id))) this.remove(id);
    else if (!isDeepStrictEqual(place, this.get(id))) this.put(place);
  }

  private setLeading(id: string, leads: boolean): void {
    for (const entry of this.listings.get(id)?.entries ?? []) this.index.setLeading(entry, leads);
  }

  private find(query: string, near: Point | undefined): Found<Listing> {
    const found = this.index.search(query, { near });
    const streets = streetsIn(query);
    if (!streets || isCalled(found.items[0], query)) return found;

    const corners = cornersOf(streets, near ?? MIDTOWN).slice(0, CORNERS_SHOWN);
    const ahead =
      corners.length > 0 || holdsEveryWord(found.items[0], query)
        ? corners
        : this.addresses.whereStreetsMeet(streets, near ?? MIDTOWN);
    const listed = ahead.map((place) => this.listings.get(place.id) ?? listingOf(place));
    const items = [...new Set([...listed, ...found.items])].slice(0, RESULT_LIMIT);
    return { items, weak: corners.length === 0 && (found.weak || ahead.length > 0) };
  }
}

/** "Russ & Daughters" is a name, whether or not two such streets meet. */
function isCalled(listing: Listing | undefined, query: string): boolean {
  return !!listing && keywordsOf(listing.place.name).join().startsWith(keywordsOf(query).join());
}

/** "Market at Essex" is Essex Market, but "Franklin and Church" is not a church on Franklin Av. */
function holdsEveryWord(listing: Listing | undefined, query: string): boolean {
  const name = keywordsOf(listing?.place.name ?? '');
  return keywordsOf(query).every((word) => name.includes(word));
}

function listingOf(place: Place): Listing {
  return { place, entries: [], json: undefined };
}

function jsonOf(listing: Listing): string {
  return (listing.json ??= JSON.stringify(listing.place));
}
