import type { Destination, ShownDestination } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { readEvents, toEvent } from '../events/readEvents';
import { loadLines } from '../lines/lineStore';
import { isListed, toPin } from '../lines/pin';
import { formerNameOf } from './formerNames';

export function idsOfType(
  destinations: readonly Destination[],
  type: Destination['targetType'],
): string[] {
  return destinations
    .filter(({ targetType }) => targetType === type)
    .map(({ targetId }) => targetId);
}

/** Loads the lines and events named, and gives a function that shows each as it stands now. */
export async function loadDestinations(
  context: AppContext,
  db: Db,
  destinations: readonly Destination[],
): Promise<(destination: Destination & { formerName?: string | null }) => ShownDestination> {
  const lines = await loadLines(context, idsOfType(destinations, 'line'), db);
  const events = await readEvents(db, idsOfType(destinations, 'event'));
  const now = context.clock.now();
  return ({ targetType, targetId, formerName }) => {
    const line = targetType === 'line' ? lines.get(targetId) : undefined;
    const event = targetType === 'event' ? events.get(targetId) : undefined;
    if (line && isListed(line)) {
      return { targetType, targetId, line: context.liveMap.pin(line.id) ?? toPin(line, now) };
    }
    if (event && !event.hidden) return { targetType, targetId, event: toEvent(event, now) };
    const gone = line ?? event;
    return {
      targetType,
      targetId,
      formerName: formerName ?? (gone && formerNameOf(context, targetType, gone)),
    };
  };
}
