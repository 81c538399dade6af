import type { SavedList } from '../../../core/contract/saved';
import type { LiveMap } from '../../records/liveMap/liveMap';

/** The list's JSON in parts. Its pins, which are most of it, are not encoded again. */
export function savedListParts({ items, now }: SavedList, liveMap: LiveMap): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let text = '{"items":[';
  items.forEach((item, index) => {
    text += (index > 0 ? ',' : '') + JSON.stringify({ ...item, line: undefined });
    if (!item.line) return;
    parts.push(Buffer.from(`${text.slice(0, -1)},"line":`), liveMap.jsonOf(item.line));
    text = '}';
  });
  parts.push(Buffer.from(`${text}],"now":"${now}"}`));
  return parts;
}
