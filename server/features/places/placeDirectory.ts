import { type Place, RESULT_LIMIT } from '../../../core/contract/places';
import { MIDTOWN, type Point } from '../../../core/rules/geo';
import { bundledPlaces } from '../../data/bundledPlaces';
import { type Found, keywordsOf, SearchIndex } from '../../search';
import { cornersOf, cornerWithId, streetsIn } from './corners';
import { addressNear } from './landmarks';
import { withId } from './placeId';
import { whereStreetsMeet } from './whereStreetsMeet';

export interface PlaceSearch {
  readonly near?: Point | undefined;
}

interface Listing {
  readonly place: Place;
  /** In the index: one for the name, and one for each nickname. */
  entries: number[];
  /** Written the first time a search finds the place. */
  json: string | undefined;
}

/** Begins thousands of addresses, and tells none of them apart. */
const NEAR = /^Near /;
const CORNERS_SHOWN = 3;

export const BUNDLED_PLACES: readonly Place[] = bundledPlaces.map(withId);
const NICKNAMES = new Map(
  BUNDLED_PLACES.map(({ id }, at) => [id, bundledPlaces[at]?.nicknames ?? []]),
);

/** Every place that search can find: the bundled ones, those imported, and street corners. */
export class PlaceDirectory {
  private readonly listings = new Map<string, Listing>();
  private readonly index = new SearchIndex<Listing>();
  /** Lines can be heard of before their place has been loaded. */
  private readonly idsWithLines = new Set<string>();
  readonly bundledCount = BUNDLED_PLACES.length;

  constructor() {
    for (const place of BUNDLED_PLACES) this.put(place);
  }

  get size(): number {
    return this.listings.size;
  }

  /** Without the corners. */
  all(): Place[] {
    return Array.from(this.listings.values(), ({ place }) => place);
  }

  get(id: string): Place | undefined {
    return this.listings.get(id)?.place ?? cornerWithId(id);
  }

  /** Lists a place, or replaces the one that has its id. */
  put(place: Place): void {
    this.remove(place.id);
    const listing: Listing = { place, entries: [], json: undefined };
    const address = place.address.replace(NEAR, '');
    listing.entries = [place.name, ...(NICKNAMES.get(place.id) ?? [])].map((name) =>
      this.index.add(listing, { ...place, name, address }),
    );
    this.listings.set(place.id, listing);
    if (this.idsWithLines.has(place.id)) this.setLeading(place.id, true);
  }

  remove(id: string): void {
    for (const entry of this.listings.get(id)?.entries ?? []) this.index.remove(entry);
    this.listings.delete(id);
  }

  addressNear(point: Point): string {
    return addressNear(point);
  }

  /** Places with a live line rank ahead of their equals. */
  setHasLiveLine(placeId: string, hasOne: boolean): void {
    if (hasOne === this.idsWithLines.has(placeId)) return;
    if (hasOne) this.idsWithLines.add(placeId);
    else this.idsWithLines.delete(placeId);
    this.setLeading(placeId, hasOne);
  }

  search(query: string, { near }: PlaceSearch = {}): Place[] {
    return this.find(query, near).items.map(({ place }) => place);
  }

  /** The body of `GET /places`, at a fraction of the cost of serialising the places. */
  searchAsJson(query: string, { near }: PlaceSearch = {}): string {
    const { items, weak } = this.find(query, near);
    return `{"places":[${items.map(jsonOf).join()}],"weak":${weak}}`;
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
      corners.length > 0 || !found.weak
        ? corners.map((place): Listing => ({ place, entries: [], json: undefined }))
        : whereStreetsMeet(this.index, streets, near);
    const items = [...new Set([...ahead, ...found.items])].slice(0, RESULT_LIMIT);
    return { items, weak: found.weak && corners.length === 0 };
  }
}

/** "Russ & Daughters" is a name, whether or not two such streets meet. */
function isCalled(listing: Listing | undefined, query: string): boolean {
  return !!listing && keywordsOf(listing.place.name).join().startsWith(keywordsOf(query).join());
}

function jsonOf(listing: Listing): string {
  return (listing.json ??= JSON.stringify(listing.place));
}
