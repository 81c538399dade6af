import KDBush from 'kdbush';
import { type Bbox, bboxContains, type Point } from '../../core/rules/geo';
import type { MapTarget } from '../types/map';
import { compareById } from './sortLines';
import { eastward, MAX_ZOOM, MIN_ZOOM, southward, WORLD_WIDTH } from './zoom';

/** A cluster's plate. Pins merge wherever two plates drawn on them would touch. */
export const CLUSTER_ROOM = { width: 74, height: 46 };
/** A phone's map reports 15.999 after being sent to 16. */
const ZOOM_TOLERANCE = 0.05;

export interface PinCluster<Item> extends Point {
  /** Stays the same while the members do. */
  id: string;
  members: Item[];
  /** The zoom at which it comes apart; null when its members share a spot. */
  splitsAt: number | null;
}

type PinsInView<Item> = (bbox: Bbox) => { singles: Item[]; clusters: PinCluster<Item>[] };

/** Pins regroup only at whole zooms. */
export function clusterLevel(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, Math.floor(zoom + ZOOM_TOLERANCE)));
}

/** Where a point lies at zoom 0, measured in plates. */
const across = ({ lon }: Point): number => (eastward(lon) * WORLD_WIDTH) / CLUSTER_ROOM.width;
const down = ({ lat }: Point): number => (southward(lat) * WORLD_WIDTH) / CLUSTER_ROOM.height;

/** A cluster stands on its first member, so it comes apart when the farthest is out of reach. */
function clusterOn<Item extends Point & MapTarget>(first: Item, members: Item[]): PinCluster<Item> {
  const gapTo = (member: Item): number =>
    Math.max(Math.abs(across(member) - across(first)), Math.abs(down(member) - down(first)));
  const splitsAt = 1 + Math.floor(-Math.log2(Math.max(...members.map(gapTo))));
  const { id, lat, lon } = first;
  return {
    id: `cluster-${id}`,
    lat,
    lon,
    members,
    splitsAt: splitsAt > MAX_ZOOM ? null : splitsAt,
  };
}

/** Groups pins once for a level; the result tells what to draw in any box. */
export function clusterPins<Item extends Point & MapTarget>(
  items: readonly Item[],
  level: number,
): PinsInView<Item> {
  // Clustering is greedy: without a fixed order, each update could regroup the whole map.
  const ordered = [...items].sort(compareById);
  const index = new KDBush(ordered.length);
  for (const item of ordered) index.add(across(item), down(item));
  index.finish();

  const reach = 2 ** -level;
  const ungrouped = new Set(ordered);
  const singles: Item[] = [];
  const clusters: PinCluster<Item>[] = [];
  for (const first of ungrouped) {
    const [x, y] = [across(first), down(first)];
    const members = index
      .range(x - reach, y - reach, x + reach, y + reach)
      .map((position) => ordered[position] as Item)
      .filter((item) => ungrouped.has(item))
      .sort(compareById);
    for (const member of members) ungrouped.delete(member);
    if (members.length > 1) clusters.push(clusterOn(first, members));
    else singles.push(first);
  }

  return (bbox) => {
    const isInView = (marker: Point): boolean => bboxContains(bbox, marker);
    return { singles: singles.filter(isInView), clusters: clusters.filter(isInView) };
  };
}
