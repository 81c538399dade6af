import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import type { LiveMap } from '../../records/liveMap/liveMap';
import type { MapEntry } from '../../records/liveMap/mapEntry';
import { type Searchable, SearchIndex } from '../../search/searchIndex';
import { RESULT_LIMIT } from '../../search/searchQuery';

interface Listing extends Searchable {
  readonly id: string;
}

/** The index cannot forget, so it is built again once this much of it, and over half, is outdated. */
const MAX_OUTDATED = 1000;

/** Finds the lines on the map by title, category and the name of their place. */
export class LineSearch {
  private readonly current = new Map<string, Listing>();
  private index = new SearchIndex<Listing>();

  constructor(private readonly liveMap: LiveMap) {
    liveMap.onChange((entry) => this.follow(entry));
  }

  search(query: string, near: Point | undefined): Pin[] {
    const accepts = (listing: Listing): boolean =>
      this.current.get(listing.id) === listing && this.liveMap.pin(listing.id) !== undefined;
    return this.index
      .search(query, { limit: RESULT_LIMIT, near, accepts })
      .flatMap(({ id }) => this.liveMap.pin(id) ?? []);
  }

  private follow({ line, lat, lon, isOnMap }: MapEntry): void {
    const { id, title: name, category: kind } = line;
    if (!isOnMap) return void this.current.delete(id);

    const address = line.place.name;
    const known = this.current.get(id);
    const hasSameText = known?.name === name && known.kind === kind && known.address === address;
    if (hasSameText && known.lat === lat && known.lon === lon) return;

    const listing = { id, name, kind, address, lat, lon };
    this.current.set(id, listing);
    this.index.add(listing, listing);
    if (this.index.size > 2 * this.current.size + MAX_OUTDATED) {
      this.index = new SearchIndex();
      for (const each of this.current.values()) this.index.add(each, each);
    }
  }
}
