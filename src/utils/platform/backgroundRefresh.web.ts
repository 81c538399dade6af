import type { BackgroundRefresh } from '../../types/platform';

/** A closed page runs nothing. */
export const backgroundRefresh: BackgroundRefresh | null = null;
