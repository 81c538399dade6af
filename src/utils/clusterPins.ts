import Supercluster from 'supercluster';
import type { Bbox, Point } from '../../core/rules/geo';
import type { MapTarget } from '../types/map';

export const MAX_ZOOM = 18;
export const MIN_ZOOM = 9;
const MERGE_WITHIN_PX = 48;
/** A phone's map reports 15.999 after being sent to 16. */
const ZOOM_TOLERANCE = 0.05;

export interface PinCluster<Item> extends Point {
  /** Stays the same while the members do. */
  id: string;
  members: Item[];
  /** The zoom at which it comes apart; null when its members share a spot. */
  splitsAt: number | null;
}

type PinsInView<Item> = (
  bbox: Bbox,
  zoom: number,
) => { singles: Item[]; clusters: PinCluster<Item>[] };

/** Indexes pins once; the result tells what to draw for any view. */
export function clusterPins<Item extends Point & MapTarget>(
  items: readonly Item[],
): PinsInView<Item> {
  const index = new Supercluster<{ item: Item }>({
    radius: MERGE_WITHIN_PX,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(
    // Clustering is greedy: without a fixed order, each update could regroup the whole map.
    [...items]
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map((item) => ({
        type: 'Feature',
        properties: { item },
        geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      })),
  );

  return (bbox, zoom) => {
    const singles: Item[] = [];
    const clusters: PinCluster<Item>[] = [];
    const level = Math.min(MAX_ZOOM, zoom + ZOOM_TOLERANCE);
    for (const { properties, geometry } of index.getClusters(bbox, level)) {
      if ('item' in properties) {
        singles.push(properties.item);
        continue;
      }
      const members = index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => leaf.properties.item);
      const splitsAt = index.getClusterExpansionZoom(properties.cluster_id);
      const [lon = 0, lat = 0] = geometry.coordinates;
      const id = `cluster-${members[0]?.id}`;
      clusters.push({ id, lat, lon, members, splitsAt: splitsAt > MAX_ZOOM ? null : splitsAt });
    }
    return { singles, clusters };
  };
}
