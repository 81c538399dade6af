/** Zoom levels are MapLibre's: at 0 the world is this many points wide. */
export const WORLD_WIDTH = 512;
export const MIN_ZOOM = 9;
export const MAX_ZOOM = 18;

/** Web Mercator, in shares of the world's width, east and south of where the equator meets 0°. */
export const eastward = (lon: number): number => lon / 360;
export const southward = (lat: number): number =>
  -Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
