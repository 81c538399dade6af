import type { Destination, ShownDestination } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { readEvents, toEvent } from '../events/readEvents';
import { loadLines } from '../lines/lineStore';
import { isListed, toPin } from '../lines/pin';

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
): Promise<(destination: Destination) => ShownDestination> {
  const lines = await loadLines(context, idsOfType(destinations, 'line'), db);
  const events = await readEvents(db, idsOfType(destinations, 'event'));
  const now = context.clock.now();
  return ({ targetType, targetId }) => {
    const line = targetType === 'line' ? lines.get(targetId) : undefined;
    const event = targetType === 'event' ? events.get(targetId) : undefined;
    return {
      targetType,
      targetId,
      line: line && isListed(line) ? (context.liveMap.pin(line.id) ?? toPin(line, now)) : undefined,
      event: event && !event.hidden ? toEvent(event, now) : undefined,
    };
  };
}
