import type { ShownDestination } from '../../core/contract/targets';

const GONE = 'No longer available';

/** The name of what a save or a stop is for, also once that is gone. */
export const titleOf = ({ line, event, formerName }: ShownDestination): string =>
  (line ?? event)?.title ?? formerName ?? GONE;

/** The row of a save or a stop whose line or event was deleted or hidden. */
export function formatGone({ targetType, formerName }: ShownDestination): {
  title: string;
  detail: string;
} {
  return formerName
    ? { title: formerName, detail: GONE }
    : { title: GONE, detail: `This ${targetType} was removed` };
}
