import type { MapInsets } from '../../types/map';

export const NEIGHBORHOOD_ZOOM = 14;
export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const MOVE_MS = 400;
