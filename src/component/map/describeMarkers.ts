import type { Point } from '../../../core/rules/geo';
import { titleBesidePlace } from '../../../core/rules/lineName';
import type { MapForecast, MapLine } from '../../types/map';
import type { PinCluster } from '../../utils/clusterPins';
import { formatCount } from '../../utils/formatCount';
import {
  formatFreshness,
  formatShortDoubt,
  formatSpokenLine,
  formatWaitSpan,
  shownWait,
} from '../../utils/formatWait';
import { compareById, compareTimes } from '../../utils/sortLines';
import { categories } from '../line/categories';
import type { Labelled } from './labels';
import type { LabelWords } from './marker';

export type Item = (MapLine & { kind: 'line' }) | (MapForecast & { kind: 'forecast' });

/** An expected line has no report, so it comes last. */
export function compareByFreshness(a: Item, b: Item): number {
  const reportedAt = (item: Item): string => (item.kind === 'line' ? item.lastReportAt : '');
  return compareTimes(reportedAt(b), reportedAt(a)) || compareById(a, b);
}

function nameOf(item: Item): Omit<LabelWords, 'note'> {
  return item.kind === 'line'
    ? { icon: categories[item.category].icon, name: item.placeName }
    : { icon: 'calendar-outline', name: item.title };
}

export function describePin(item: Item, selected: boolean, now: number): Labelled {
  const { id, lat, lon } = item;
  const pin = { id, lat, lon, selected, testID: `pin-${id}` };
  if (item.kind === 'forecast') {
    return {
      marker: { ...pin, kind: 'forecast', label: `${item.title}, line expected, no reports yet` },
      words: { ...nameOf(item), note: 'Line expected' },
    };
  }
  const { status, headlineMin, doubt, endedReason, rough, placeName } = item;
  const label = `${formatSpokenLine(item, now)}, ${placeName}`;
  const isOld = rough || status === 'stale';
  const note = isOld ? formatFreshness(item, now) : titleBesidePlace(item);
  return {
    marker: { ...pin, kind: 'line', label, status, headlineMin, doubt, endedReason, rough },
    words: {
      ...nameOf(item),
      note: formatShortDoubt(item) ?? note,
    },
  };
}

export function describeCluster({ id, lat, lon, members, splitsAt }: PinCluster<Item>): Labelled {
  const count = members.length;
  // A cluster has no room to say that a wait is rough, so it gives only the recent ones.
  const waits = members.flatMap((item) =>
    item.kind === 'line' && !item.rough ? (shownWait(item) ?? []) : [],
  );
  const span = formatWaitSpan(waits);
  const spoken = [
    formatCount(count, 'line'),
    span && [...new Set([Math.min(...waits), Math.max(...waits)])].join(' to ') + ' minutes',
    splitsAt ? 'zoom in' : 'show list',
  ];
  const label = spoken.filter(Boolean).join(', ');
  const freshest = members.reduce((a, b) => (compareByFreshness(a, b) < 0 ? a : b));
  return {
    marker: { kind: 'cluster', id, lat, lon, count, span, label, testID: 'cluster' },
    words: { ...nameOf(freshest), note: `and ${count - 1} more` },
  };
}

export function describeSpot(
  kind: 'user' | 'dropped',
  id: string,
  label: string,
  { lat, lon }: Point,
): Labelled {
  return { marker: { kind, id, lat, lon, label, testID: id } };
}
