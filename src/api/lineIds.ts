import type { Pin } from '../../core/contract/lines';
import type { ShownSavable } from '../../core/contract/targets';
import type { Exchange } from './baseQuery';
import { linesListed } from './signals';

// For `transformResponse`: an answer's lines go to the store's table, and the answer keeps their ids.

/** A save or a stop as the app holds it. Its line is in the table, under `lineIdOf` it. */
export type WithoutLine<Item extends ShownSavable> = Omit<Item, 'line'> & {
  /** The line that is running at a saved place. */
  lineId?: string;
};

export const lineIdOf = ({
  targetType,
  targetId,
  lineId,
}: WithoutLine<ShownSavable>): string | undefined => (targetType === 'line' ? targetId : lineId);

export function withoutLine<Item extends ShownSavable>(item: Item): WithoutLine<Item> {
  const { line, ...rest } = item;
  return item.place ? { ...rest, lineId: line?.id } : rest;
}

export function keepLines(lines: Pin[], exchange?: Exchange, goneIds: string[] = []): string[] {
  exchange?.dispatch(linesListed({ lines, goneIds, askedAt: exchange.askedAt }));
  return lines.map(({ id }) => id);
}

export function keepLinesOf<Item extends ShownSavable>(
  items: Item[],
  exchange?: Exchange,
): WithoutLine<Item>[] {
  const gone = items.filter(({ targetType, line }) => targetType === 'line' && !line);
  keepLines(
    items.flatMap(({ line }) => line ?? []),
    exchange,
    gone.map(({ targetId }) => targetId),
  );
  return items.map(withoutLine);
}
