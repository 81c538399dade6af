import type { MapInsets } from '../../types/map';

export const ZOOM = { neighborhood: 14, street: 16 } as const;
export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const MOVE_MS = 400;
