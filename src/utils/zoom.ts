/** Zoom levels are MapLibre's: at 0 the world is this many points wide. */
export const WORLD_WIDTH = 512;
export const MIN_ZOOM = 9;
export const MAX_ZOOM = 18;
