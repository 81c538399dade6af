import type { Pin } from '../../core/contract/lines';
import type { ShownDestination } from '../../core/contract/targets';
import type { Exchange } from './baseQuery';
import { linesListed } from './signals';

// For `transformResponse`: an answer's lines go to the store's table, and the answer keeps their ids.

/** A save or a stop as the app holds it. Its line is in the table, under `targetId`. */
export type WithoutLine<Item extends ShownDestination> = Omit<Item, 'line'>;

export function withoutLine<Item extends ShownDestination>(item: Item): WithoutLine<Item> {
  const { line: _line, ...rest } = item;
  return rest;
}

export function keepLines(lines: Pin[], exchange?: Exchange, goneIds: string[] = []): string[] {
  exchange?.dispatch(linesListed({ lines, goneIds, askedAt: exchange.askedAt }));
  return lines.map(({ id }) => id);
}

export function keepLinesOf<Item extends ShownDestination>(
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
