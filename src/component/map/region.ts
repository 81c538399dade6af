import type { Region } from 'react-native-maps';
import type { Point } from '../../../core/rules/geo';
import type { MapInsets, MapViewport } from '../../types/map';
import { WORLD_WIDTH } from '../../utils/zoom';

export interface Frame {
  width: number;
  height: number;
  insets: MapInsets;
}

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
