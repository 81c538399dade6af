import Supercluster from 'supercluster';
import { type Bbox, distanceMeters, type Point } from '../../core/rules/geo';
import type { MapTarget } from '../types/map';
import { compareById } from './sortLines';
import { MAX_ZOOM, MIN_ZOOM, WORLD_WIDTH } from './zoom';

const MERGE_WITHIN_PX = 60;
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

/** A cluster gathers around its first member, so it comes apart when the farthest is out of reach. */
function splitLevel(first: Point, members: Point[]): number {
  const reach = {
    lat: first.lat,
    lon: first.lon + (360 * MERGE_WITHIN_PX) / WORLD_WIDTH / 2 ** MAX_ZOOM,
  };
  const farthest = Math.max(...members.map((member) => distanceMeters(first, member)));
  return MAX_ZOOM + 1 + Math.floor(Math.log2(distanceMeters(first, reach) / farthest));
}

/** Groups pins once for a level; the result tells what to draw in any box. */
export function clusterPins<Item extends Point & MapTarget>(
  items: readonly Item[],
  level: number,
): PinsInView<Item> {
  const index = new Supercluster<{ item: Item }>({
    radius: MERGE_WITHIN_PX,
    extent: WORLD_WIDTH,
    minZoom: level,
    maxZoom: level,
  }).load(
    // Clustering is greedy: without a fixed order, each update could regroup the whole map.
    [...items].sort(compareById).map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );

  return (bbox) => {
    const singles: Item[] = [];
    const clusters: PinCluster<Item>[] = [];
    for (const { properties } of index.getClusters(bbox, level)) {
      if ('item' in properties) {
        singles.push(properties.item);
        continue;
      }
      const members = index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => leaf.properties.item)
        .sort(compareById);
      const first = members[0] as Item;
      const splitsAt = Math.max(level + 1, splitLevel(first, members));
      // Not the members' centre, which can lie under another marker.
      const { lat, lon } = first;
      const id = `cluster-${first.id}`;
      clusters.push({ id, lat, lon, members, splitsAt: splitsAt > MAX_ZOOM ? null : splitsAt });
    }
    return { singles, clusters };
  };
}
