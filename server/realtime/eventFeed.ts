import type { AppContext } from '../context';
import { readEvents, toEvent } from '../features/events/readEvents';
import type { Io } from './types';

/** Events are few and any screen may show one, so each change goes to every socket. */
export function feedEvents(io: Io, { changes, db, clock }: AppContext): void {
  changes.on('event', async (changed) => {
    const events = await readEvents(
      db,
      changed.map(({ id }) => id),
    );
    for (const event of events.values())
      if (!event.hidden) io.emit('event', toEvent(event, clock.now()));
  });
}
