export interface Point {
  lat: number;
  lon: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export const MIDTOWN: Point = { lat: 40.7549, lon: -73.984 };
export const REPORT_RADIUS_M = 300;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance, unrounded. */
export function distanceMeters(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const parallels = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const arc = haversine(to.lat - from.lat) + parallels * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}

export function isNearEnoughToReport(reporter: Point, line: Point): boolean {
  return distanceMeters(reporter, line) <= REPORT_RADIUS_M;
}

export function bboxContains(box: Bbox, { lat, lon }: Point): boolean {
  return lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3];
}

/** A box that holds every point within `meters` of the centre, at city scale. */
export function bboxAround({ lat, lon }: Point, meters: number): Bbox {
  const latSpan = (meters + 1) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lonSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan];
}
