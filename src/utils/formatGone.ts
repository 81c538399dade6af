import type { ShownSavable } from '../../core/contract/targets';

const GONE = 'No longer available';

/** The name of what a save or a stop is for, also once that is gone. */
export const titleOf = ({ place, line, event, formerName }: ShownSavable): string =>
  place?.name ?? (line ?? event)?.title ?? formerName ?? GONE;

/** The row of a save or a stop whose target was deleted or hidden. */
export function formatGone({ targetType, formerName }: ShownSavable): {
  title: string;
  detail: string;
} {
  return formerName
    ? { title: formerName, detail: GONE }
    : { title: GONE, detail: `This ${targetType} was removed` };
}
