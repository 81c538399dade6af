import type { AppContext } from '../context';
import { leadingPinAt } from '../records/places/findPlace';
import type { FanOut } from './fanOut';
import { Gatherer } from './gatherer';
import { rooms, socketIdsIn, type Io } from './types';

/** Tells those who saved a place which line stands for it, whenever a line there changes. */
export function feedPlaces(io: Io, context: AppContext, fanOut: FanOut): void {
  const changes = new Gatherer<string>(
    (placeId) => placeId,
    async (placeId) => {
      const savers = socketIdsIn(io, rooms.savers(placeId));
      const gone = !context.places.resolve(placeId);
      const news = { placeId, gone, line: gone ? null : (leadingPinAt(context, placeId) ?? null) };
      await fanOut
        .send(savers, (to) => to.emit('place', news))
        .catch((error: unknown) => context.changes.fallBehind(error));
      return savers.length;
    },
  );

  context.liveMap.onChange((entry, previous = entry) => {
    if (!entry.line.wasSaved) return;
    for (const { id } of [entry.line.place, previous.line.place]) {
      if (io.sockets.adapter.rooms.has(rooms.savers(id))) changes.add(id, id);
    }
  });
}
