import type { AppContext } from '../context';
import { readEvents, toEvent } from '../records/events/readEvents';
import type { FanOut } from './fanOut';
import type { Io } from './types';

/** Events are few and any screen may show one, so each change goes to every socket. */
export function feedEvents(_: Io, { changes, db, clock }: AppContext, fanOut: FanOut): void {
  changes.on('event', async (changed) => {
    const events = await readEvents(
      db,
      changed.map(({ id }) => id),
    );
    const shown = [...events.values()].filter(({ hidden }) => !hidden);
    await Promise.all(
      shown.map((event) =>
        fanOut.toEveryone((to) => to.emit('event', toEvent(event, clock.now()))),
      ),
    );
  });
}
