import type { Category } from '../../../core/contract/lines';

/** Null shows every line. */
export type MapFilter = Category | 'saved' | null;

export const categoryOf = (filter: MapFilter): Category | undefined =>
  filter === null || filter === 'saved' ? undefined : filter;
