import type { UsualHour } from '../../../core/contract/forecast';
import { CATEGORIES, type Category } from '../../../core/contract/lines';
import type { SavedItem } from '../../../core/contract/saved';
import type { Point } from '../../../core/rules/geo';
import { agePin } from '../../../core/rules/pinAge';
import type { SavedSort } from '../../store/device/preferences';
import { ageEvent } from '../../utils/eventTime';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatWait } from '../../utils/formatWait';
import { compareByVerdict } from '../../utils/formatVerdict';
import { hasEveryWord } from '../../utils/hasEveryWord';
import { compareByWait, compareTimes } from '../../utils/sortLines';

export type Sort = SavedSort;
export type Filter = 'all' | SavedItem['targetType'] | Category;

const LIVE_SECTIONS = ['live', 'upcoming', 'quiet', 'ended'] as const;
export type SectionKey = (typeof LIVE_SECTIONS)[number] | 'usual' | 'unknown';

export interface Section {
  key: SectionKey;
  /** Target ids, top to bottom. */
  data: string[];
}

export type UsualByLine = ReadonlyMap<string, UsualHour | null>;
type Compare = (a: SavedItem, b: SavedItem) => number;

/** A place whose line has ended is a place again. */
export function ageSave(item: SavedItem, now: number): SavedItem {
  const aged = item.line && agePin(item.line, now);
  const line = item.place && aged?.status === 'ended' ? undefined : aged;
  const event = item.event && ageEvent(item.event, now);
  return line === item.line && event === item.event ? item : { ...item, line, event };
}

function sectionOf({ line, place, event }: SavedItem): SectionKey {
  if (line?.status === 'active' || event?.status === 'live') return 'live';
  if (line?.status === 'stale' || place) return 'quiet';
  return event?.status === 'upcoming' ? 'upcoming' : 'ended';
}

function passes({ targetType, line, place }: SavedItem, filter: Filter): boolean {
  return filter === 'all' || filter === targetType || filter === (line?.category ?? place?.kind);
}

/** Only the filters that would narrow these saves, and none at all if there is nothing to narrow. */
export function usefulFilters(items: SavedItem[]): Filter[] {
  const narrowing = (['line', 'place', 'event', ...CATEGORIES] as const).filter(
    (filter) =>
      items.some((item) => passes(item, filter)) && !items.every((item) => passes(item, filter)),
  );
  return narrowing.length > 0 ? ['all', ...narrowing] : [];
}

/** Every word of the search must be in the title, the place's name or the note. */
export function narrow(items: SavedItem[], filter: Filter, search: string): SavedItem[] {
  const matches = hasEveryWord(search);
  return items.filter((item) => {
    const { line, event, place = event?.place, note, formerName } = item;
    return (
      passes(item, filter) &&
      matches(line?.title, line?.placeName, event?.title, place?.name, formerName, note)
    );
  });
}

const latestSavedFirst: Compare = (a, b) => compareTimes(b.createdAt, a.createdAt);
const isGone = ({ line, place, event }: SavedItem): boolean => !(line ?? place ?? event);
const goneLast: Compare = (a, b) => Number(isGone(a)) - Number(isGone(b));

/** Lines go by `compare` and come before events, which go soonest first, and then places. */
function linesFirst(compare: typeof compareByWait): Compare {
  return (a, b) => {
    if (a.line && b.line) return compare(a.line, b.line);
    if (a.event && b.event) return compareTimes(a.event.startAt, b.event.startAt);
    return Number(!a.line) - Number(!b.line) || Number(!a.event) - Number(!b.event);
  };
}

function comparerFor(sort: Sort, distanceTo: (point: Point) => number | null): Compare {
  if (sort === 'wait') return linesFirst(compareByWait);
  if (sort === 'verdict') return linesFirst(compareByVerdict);
  if (sort === 'saved') return latestSavedFirst;
  const meters = ({ line, place, event }: SavedItem): number => {
    const point = line ?? place ?? event?.place;
    return (point && distanceTo(point)) ?? 0;
  };
  return (a, b) => meters(a) - meters(b);
}

const idsOf = (items: SavedItem[]): string[] => items.map(({ targetId }) => targetId);
const withRows = (sections: Section[]): Section[] => sections.filter(({ data }) => data.length > 0);

/** The live board, from saves already aged. */
export function arrange(
  items: SavedItem[],
  sort: Sort,
  distanceTo: (point: Point) => number | null,
): Section[] {
  const compare = comparerFor(sort, distanceTo);
  const sorted = [...items].sort(
    (a, b) => goneLast(a, b) || compare(a, b) || latestSavedFirst(a, b),
  );
  return withRows(
    LIVE_SECTIONS.map((key) => ({
      key,
      data: idsOf(sorted.filter((item) => sectionOf(item) === key)),
    })),
  );
}

export const hasUsualWaits = ({ line, place }: SavedItem): boolean => !!line && !place;

/** The board for another day and hour, in the order that the server ranked it. */
export function arrangeByUsual(items: SavedItem[], usual: UsualByLine): Section[] {
  const shown = new Set(idsOf(items.filter(hasUsualWaits)));
  // The server no longer ranks a save that was just removed, but its row stays.
  const ranked = [...new Set([...usual.keys(), ...shown])].filter((id) => shown.has(id));
  return withRows([
    { key: 'usual', data: ranked.filter((id) => usual.get(id)) },
    { key: 'unknown', data: ranked.filter((id) => !usual.get(id)) },
  ]);
}

/** "2 live now · shortest 10 min". A rough estimate is too old to be called the shortest. */
export function summarize(items: SavedItem[]): string | undefined {
  if (items.length === 0) return undefined;
  const savedIds = new Set(idsOf(items));
  const repeatsLine = ({ place, line }: SavedItem): boolean =>
    !!place && !!line && savedIds.has(line.id);
  const live = items.filter((item) => sectionOf(item) === 'live' && !repeatsLine(item));
  if (live.length === 0) return 'Nothing live right now';
  const waits = live.flatMap(({ line }) => (line && !line.rough ? (line.headlineMin ?? []) : []));
  return formatFacts(
    `${formatCount(live.length, 'live', 'live')} now`,
    waits.length > 0 && `${live.length > 1 ? 'shortest ' : ''}${formatWait(Math.min(...waits))}`,
  );
}
