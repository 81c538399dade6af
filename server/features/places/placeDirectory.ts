import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import { bundledPlaces } from '../../data/bundledPlaces';
import { SearchIndex } from '../../search/searchIndex';
import { RESULT_LIMIT } from '../../search/searchQuery';
import { addressNear } from './landmarks';
import { withId } from './placeId';

export interface PlaceSearch {
  readonly near?: Point | undefined;
}

interface Listing {
  readonly place: Place;
  entry: number;
  /** Written the first time a search finds the place. */
  json: string | undefined;
}

/** Begins thousands of addresses, and tells none of them apart. */
const NEAR = /^Near /;

/** Every place that search can find: the bundled ones and those imported. Dropped pins stay out. */
export class PlaceDirectory {
  private readonly listings = new Map<string, Listing>();
  private readonly index = new SearchIndex<Listing>();
  /** Lines can be heard of before their place has been loaded. */
  private readonly idsWithLines = new Set<string>();
  readonly bundledCount: number;

  constructor() {
    this.add(bundledPlaces.map(withId));
    this.bundledCount = this.size;
  }

  get size(): number {
    return this.listings.size;
  }

  all(): Place[] {
    return Array.from(this.listings.values(), ({ place }) => place);
  }

  /** Places that are already known are left as they are. */
  add(places: Iterable<Place>): void {
    for (const place of places) {
      if (this.listings.has(place.id)) continue;
      const listing: Listing = { place, entry: 0, json: undefined };
      listing.entry = this.index.add(listing, {
        ...place,
        address: place.address.replace(NEAR, ''),
      });
      this.listings.set(place.id, listing);
      if (this.idsWithLines.has(place.id)) this.index.setLeading(listing.entry, true);
    }
  }

  get(id: string): Place | undefined {
    return this.listings.get(id)?.place;
  }

  addressNear(point: Point): string {
    return addressNear(point);
  }

  /** Places with a live line rank ahead of their equals. */
  setHasLiveLine(placeId: string, hasOne: boolean): void {
    if (hasOne === this.idsWithLines.has(placeId)) return;
    if (hasOne) this.idsWithLines.add(placeId);
    else this.idsWithLines.delete(placeId);
    const listing = this.listings.get(placeId);
    if (listing) this.index.setLeading(listing.entry, hasOne);
  }

  search(query: string, options: PlaceSearch = {}): Place[] {
    return this.find(query, options).map(({ place }) => place);
  }

  /** The same results as a JSON array, at a fraction of the cost of serialising them. */
  searchAsJson(query: string, options: PlaceSearch = {}): string {
    return `[${this.find(query, options).map(jsonOf).join()}]`;
  }

  private find(query: string, { near }: PlaceSearch): Listing[] {
    return this.index.search(query, { limit: RESULT_LIMIT, near });
  }
}

function jsonOf(listing: Listing): string {
  return (listing.json ??= serialise(listing.place));
}

function serialise({ id, name, address, lat, lon, kind }: Place): string {
  return JSON.stringify({ id, name, address, lat, lon, kind });
}
