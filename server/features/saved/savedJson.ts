import type { Pin } from '../../../core/contract/lines';
import type { SavedList } from '../../../core/contract/saved';

/** A pin on the map is the same object until it changes. */
const endings = new WeakMap<Pin, Uint8Array>();
const utf8 = new TextEncoder();

/** The list's JSON in parts. Its pins, which are most of it, are encoded once for all their savers. */
export function savedListParts({ items, now }: SavedList): Uint8Array[] {
  const parts: Uint8Array[] = [Buffer.from('{"items":[')];
  items.forEach((item, index) => {
    const rest = (index > 0 ? ',' : '') + JSON.stringify({ ...item, line: undefined });
    if (item.line) parts.push(Buffer.from(rest.slice(0, -1)), endingWith(item.line));
    else parts.push(Buffer.from(rest));
  });
  parts.push(Buffer.from(`],"now":"${now}"}`));
  return parts;
}

function endingWith(pin: Pin): Uint8Array {
  const ending = endings.get(pin) ?? utf8.encode(`,"line":${JSON.stringify(pin)}}`);
  endings.set(pin, ending);
  return ending;
}
