import type { Camera, Region } from 'react-native-maps';
import type { Point } from '../../../core/rules/geo';
import type { MapInsets, MapViewport } from '../../types/map';
import { WORLD_WIDTH } from '../../utils/zoom';

export interface Frame {
  width: number;
  height: number;
  insets: MapInsets;
}

export type Target = Pick<MapViewport, 'center' | 'zoom'>;

/** The height, in points, that insets always leave to the map. */
const LEAST_CLEAR_HEIGHT = 48;

/** On a small screen with large text, what covers the map can be taller than the map. */
export function frameOf(
  { width, height }: Pick<Frame, 'width' | 'height'>,
  { top, bottom }: MapInsets,
): Frame {
  const room = Math.max(0, height - LEAST_CLEAR_HEIGHT);
  const scale = top + bottom > room ? room / (top + bottom) : 1;
  return { width, height, insets: { top: top * scale, bottom: bottom * scale } };
}

/** Google's world is half as wide as ours at the same zoom. */
export const googleCamera = ({ center, zoom }: Target): Camera => ({
  center: { latitude: center.lat, longitude: center.lon },
  zoom: zoom + 1,
  heading: 0,
  pitch: 0,
});

const latitudeShrink = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** The phone's maps fit a region into the part of the frame that lies between the insets. */
export function regionAround(
  { lat, lon }: Point,
  zoom: number,
  { width, height, insets }: Frame,
): Region {
  const degreesPerPoint = 360 / WORLD_WIDTH / 2 ** zoom;
  const clearHeight = Math.max(1, height - insets.top - insets.bottom);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: clearHeight * degreesPerPoint * latitudeShrink(lat),
    longitudeDelta: width * degreesPerPoint,
  };
}

export function viewportOf(region: Region, { width, insets }: Frame): MapViewport {
  const { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta } = region;
  const degreesPerPoint = longitudeDelta / width;
  const reach = (inset: number): number =>
    latitudeDelta / 2 + inset * degreesPerPoint * latitudeShrink(lat);
  return {
    center: { lat, lon },
    zoom: Math.log2(360 / WORLD_WIDTH / degreesPerPoint),
    bbox: [
      Math.max(-180, lon - longitudeDelta / 2),
      Math.max(-90, lat - reach(insets.bottom)),
      Math.min(180, lon + longitudeDelta / 2),
      Math.min(90, lat + reach(insets.top)),
    ],
  };
}
