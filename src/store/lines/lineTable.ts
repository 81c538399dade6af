import { shallowEqual } from 'react-redux';
import { LIMITS } from '../../../core/contract/limits';
import { type LineUpdate, type Pin, pinSchema } from '../../../core/contract/lines';
import { bboxContains } from '../../../core/rules/geo';
import { isOlderPin } from '../../../core/rules/pinAge';
import { shownReports } from '../../../core/rules/shownReports';
import type { LineNews, Moment, viewportLoaded } from '../../api/signals';

const MAP_CAPACITY = 2 * LIMITS.pinsPerViewport;

/** What Line detail shows beyond the pin. A bare pin can run ahead of it, so it has its own version. */
export interface Detail extends Omit<LineUpdate, keyof Pin | 'since' | 'removedReportIds'> {
  version: number;
  nextReportAt: string | null;
  /** Rises when the reviews turn out to have changed while the socket was not listening. */
  reviewGaps: number;
}

/** The part that outlives a restart. */
export interface StoredLines {
  byId: Record<string, Pin>;
  /** Lines that were missing from the last answer for their part of the map. */
  offMap: Record<string, true>;
  /** For a merged line, the line that it became. */
  redirects: Record<string, string>;
  /** The server's time when the map was last known to be right. */
  loadedAt: string | null;
  demo: boolean;
}

/** Every line that the app knows. Everything else holds ids. */
export interface LineTable {
  // One key, because redux-persist's throttle never writes while several keys keep changing.
  cache: StoredLines;
  details: Record<string, Detail>;
  /** When the user may next report on a line that has no detail, such as one answered from its card. */
  cooldowns: Record<string, string | null>;
  /** When this run last learned of each line, or of its removal. */
  heardAt: Record<string, Moment>;
  /** Lines that a list or a screen names, which must not be forgotten to make room. */
  named: Record<string, true>;
  /** Nothing has been missed since the map was last fetched. */
  isMapCurrent: boolean;
}

/** A push was not asked for, so it has no `askedAt`. */
interface Timing {
  askedAt?: Moment;
  heardAt: Moment;
}

const isOvertaken = ({ heardAt }: LineTable, id: string, askedAt = 0): boolean =>
  (heardAt[id] ?? 0) > askedAt;

const isSamePin = (one: Pin, other: Pin): boolean =>
  shallowEqual(one.lastThrough, other.lastThrough) &&
  shallowEqual({ ...one, lastThrough: null }, { ...other, lastThrough: null });

/**
 * The one version check. An answer that nothing has overtaken is the truth even if its version is
 * lower, as after a restored backup. Any other news must not be older than the pin held.
 */
export function putPin(table: LineTable, pin: Pin, { askedAt, heardAt }: Timing): void {
  const { byId, offMap } = table.cache;
  const held = byId[pin.id];
  if (isOvertaken(table, pin.id, askedAt)) {
    // A slow answer must not bring back a removed line, unless it shows the owner a hidden one.
    const isRevival = !held && askedAt !== undefined && pin.status !== 'hidden';
    if (isRevival || (held && isOlderPin(pin, held))) return;
  }
  if (askedAt === undefined || !isOvertaken(table, pin.id, askedAt)) {
    Reflect.deleteProperty(offMap, pin.id);
  }
  // An unchanged pin keeps its identity, so that its marker does not render again.
  if (!held || !isSamePin(held, pin)) byId[pin.id] = pin;
  table.heardAt[pin.id] = heardAt;
}

const isPinField = (field: string): boolean => field in pinSchema.shape;

const fieldsOf = (line: object, isWanted: (field: string) => boolean): object =>
  Object.fromEntries(Object.entries(line).filter(([field]) => isWanted(field)));

/** Takes a pin, an update or a whole line. Of an update that comes after a gap, only the pin is used. */
export function putLine(table: LineTable, news: Pin | LineNews, timing: Timing): void {
  if (!('reports' in news)) return putPin(table, news, timing);
  const held = table.details[news.id];
  const isTruth = timing.askedAt !== undefined && !isOvertaken(table, news.id, timing.askedAt);
  const pin = fieldsOf(news, isPinField) as Pin;
  putPin(table, pin, timing);
  table.named[pin.id] = true;

  if (!held && news.nextReportAt !== undefined) table.cooldowns[pin.id] = news.nextReportAt;

  const { since, removedReportIds, ...line } = { since: 0, removedReportIds: [], ...news };
  const verdict = line.verdict ?? held?.verdict;
  if (!verdict || since > (held?.version ?? 0)) return;
  if (held && line.version < held.version && !(isTruth && since === 0)) return;

  const replaced = new Set([...removedReportIds, ...line.reports.map(({ id }) => id)]);
  const kept = held && since > 0 ? held.reports.filter(({ id }) => !replaced.has(id)) : [];
  const hasReviewGap =
    held && timing.askedAt !== undefined && line.reviewsVersion !== held.reviewsVersion;
  table.details[pin.id] = {
    ...(fieldsOf(line, (field) => !isPinField(field)) as Detail),
    version: line.version,
    verdict,
    reports: shownReports([...line.reports, ...kept], Date.parse(line.now)),
    nextReportAt:
      line.nextReportAt === undefined ? (held?.nextReportAt ?? null) : line.nextReportAt,
    reviewGaps: (held?.reviewGaps ?? 0) + (hasReviewGap ? 1 : 0),
  };
}

export function forget({ cache, details }: LineTable, id: string): void {
  for (const record of [cache.byId, cache.offMap, details]) Reflect.deleteProperty(record, id);
}

/** A pin marked hidden stays: it came from a request by its owner or a moderator, who may see it. */
export function removeLine(table: LineTable, id: string, { askedAt, heardAt }: Timing): void {
  if (askedAt !== undefined && isOvertaken(table, id, askedAt)) return;
  if (table.cache.byId[id]?.status !== 'hidden') forget(table, id);
  table.heardAt[id] = heardAt;
}

/** The merged line's pin stays, off the map, to stand in until the other line has been fetched. */
export function mergeLine(
  { cache, heardAt }: LineTable,
  id: string,
  intoId: string,
  at: Moment,
): void {
  for (const [from, to] of Object.entries(cache.redirects)) {
    if (to === id) cache.redirects[from] = intoId;
  }
  cache.redirects[id] = intoId;
  cache.offMap[id] = true;
  heardAt[id] = at;
}

/** The ids that only the map needs, the line heard of last coming first. */
function mapOnlyIds({ cache, heardAt, named }: LineTable): string[] {
  return Object.keys({ ...cache.byId, ...heardAt })
    .filter((id) => !named[id])
    .sort((a, b) => (heardAt[b] ?? 0) - (heardAt[a] ?? 0));
}

/** The answer decides which lines are on the map in its box, except those with newer news. */
export function putViewport(
  table: LineTable,
  { lines, bbox, category, now, ...timing }: ReturnType<typeof viewportLoaded>['payload'],
): void {
  const answered = new Set(lines.map(({ id }) => id));
  for (const pin of Object.values(table.cache.byId)) {
    const wasAskedFor = bboxContains(bbox, pin) && (!category || pin.category === category);
    if (!wasAskedFor || answered.has(pin.id) || isOvertaken(table, pin.id, timing.askedAt))
      continue;
    table.cache.offMap[pin.id] = true;
    table.heardAt[pin.id] = timing.askedAt;
  }
  // These pins count as heard when they were asked for, so a viewport asked for later overrules them.
  for (const pin of lines) {
    const heardAt = Math.max(timing.askedAt, table.heardAt[pin.id] ?? 0);
    putPin(table, pin, { ...timing, heardAt });
  }
  table.cache.loadedAt = now;
  table.isMapCurrent = true;

  for (const id of mapOnlyIds(table).slice(MAP_CAPACITY)) {
    forget(table, id);
    Reflect.deleteProperty(table.heardAt, id);
  }
}

/** A launch waits for every stored pin, and the map shows no more than one viewport's worth. */
export function worthStoring(table: LineTable): LineTable {
  const { byId, offMap } = table.cache;
  const onMap = mapOnlyIds(table).filter((id) => byId[id] && !offMap[id]);
  const ids = [...onMap.slice(0, LIMITS.pinsPerViewport), ...Object.keys(table.named)];
  const only = <Value>(record: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(ids.flatMap((id) => (record[id] ? [[id, record[id]]] : [])));
  return { ...table, cache: { ...table.cache, byId: only(byId), offMap: only(offMap) } };
}
