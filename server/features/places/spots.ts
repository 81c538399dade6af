import { LIMITS } from '../../../core/contract/limits';
import { CATEGORIES, type Category, type Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import type { PlacePage, Spot, SpotList, SpotsQuery } from '../../../core/contract/spots';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { AppContext } from '../../context';
import { UsualNow } from '../../records/forecasts/usualNow';
import { loadLines } from '../../records/lines/lineStore';
import { isListed } from '../../records/lines/pin';
import { findPlace, leadingPinAt } from '../../records/places/findPlace';
import { BUNDLED_PLACES } from './placeDirectory';
import { type LineAtPlace, PlaceLines } from './placeLines';

const SPOTS = 12;
/** These are also drawn on the map. */
const SPOTS_OF_A_CATEGORY = 20;
const RESTROOMS = 10;
/** Five miles. */
const REACH_M = 8000;
/** A place may have a weekday line and a Saturday one, so more than its latest is asked. */
const LINES_PER_SPOT = 3;

/** The bundled places that people queue at have a category as their kind. Restrooms have their own list. */
const BUNDLED_CATEGORIES = new Map(
  BUNDLED_PLACES.flatMap((place): [string, Category][] => {
    const category = CATEGORIES.find((each) => each === place.kind && each !== 'restroom');
    return category && isInsideCity(place) ? [[place.id, category]] : [];
  }),
);

/** What is known of places whether or not anyone is reporting. */
export class Spots {
  private readonly lines: PlaceLines;
  private readonly usual: UsualNow;

  constructor(private readonly context: AppContext) {
    this.lines = new PlaceLines(context);
    this.usual = new UsualNow(context);
  }

  async near({ lat, lon, category }: SpotsQuery): Promise<SpotList> {
    const { places } = this.context;
    const fits = (line: LineAtPlace): boolean => !category || line.category === category;
    const isKnownForLines = ({ id }: Place): boolean =>
      (category ? BUNDLED_CATEGORIES.get(id) === category : BUNDLED_CATEGORIES.has(id)) ||
      this.lines.at(id).some(fits);

    const limit = category ? SPOTS_OF_A_CATEGORY : SPOTS;
    const found = places.nearest({ lat, lon }, limit, REACH_M, isKnownForLines).map((place) => {
      const lines = this.lines.at(place.id).filter(fits);
      const leading = leadingPinAt(this.context, place.id);
      const shown = lines.find(({ id }) => id === leading?.id) ?? lines[0];
      return { place, shown, lines: lines.slice(0, LINES_PER_SPOT) };
    });
    const [usual, pins] = await Promise.all([
      this.usual.of(found.flatMap(({ lines }) => lines)),
      this.pinsOf(found.flatMap(({ shown }) => shown ?? [])),
    ]);
    const spots = found.map(({ place, shown, lines }): Spot => ({
      place,
      category: shown?.category ?? BUNDLED_CATEGORIES.get(place.id) ?? 'other',
      usualMin: lines.flatMap(({ id }) => usual.get(id) ?? [])[0]?.waitMin ?? null,
      line: pins.find(({ id }) => id === shown?.id) ?? null,
    }));
    const isRestroom = ({ kind }: Place): boolean => kind === 'restroom';
    return { spots, restrooms: places.nearest({ lat, lon }, RESTROOMS, REACH_M, isRestroom) };
  }

  async page(id: string): Promise<PlacePage> {
    const place = findPlace(this.context, id);
    const lines = this.lines.at(place.id).slice(0, LIMITS.pageSize);
    const [usual, pins] = await Promise.all([this.usual.of(lines), this.pinsOf(lines)]);
    return {
      ...place,
      hours: place.hours ?? null,
      retired: !this.context.places.get(place.id),
      lines: pins,
      usual: Array.from(usual, ([lineId, hour]) => ({ lineId, ...hour })),
    };
  }

  private async pinsOf(lines: readonly LineAtPlace[]): Promise<Pin[]> {
    const { liveMap, clock } = this.context;
    const ids = lines.map(({ id }) => id);
    const rows = await loadLines(this.context, ids);
    const listed = ids.flatMap((id) => rows.get(id) ?? []).filter(isListed);
    return listed.map((line) => liveMap.pinOf(line, clock.now()));
  }
}
