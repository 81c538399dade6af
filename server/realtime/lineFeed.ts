import { watchSchema } from '../../core/contract/socket';
import { bboxContains, type Bbox, type Point } from '../../core/rules/geo';
import type { AppContext } from '../context';
import { isListed } from '../records/lines/pin';
import type { MapEntry } from '../records/liveMap/mapEntry';
import { loadLineNews, NO_VERSION } from '../workflows/lineDetail/lineNews';
import { answer } from './answer';
import { sendOpenAsks } from './askFeed';
import type { FanOut } from './fanOut';
import { Gatherer } from './gatherer';
import { rooms, socketIdsIn, socketsIn, type Io } from './types';

interface LineChange {
  entry: MapEntry;
  /** Where the pin was before, in case its owner moved it. */
  from: Point;
  /** The version that was last sent. */
  since: number;
}

/** Sends a changed line to the sockets that joined it, and its pin to those that watch or saved it. */
export function feedLines(io: Io, context: AppContext, fanOut: FanOut): void {
  const boxes = new Map<string, Bbox>();
  const changes = new Gatherer<LineChange>(
    (earlier, { entry }) => ({ ...earlier, entry }),
    (change) =>
      (isListed(change.entry.line) ? sendLine : sendRemoval)(change).catch((error: unknown) => {
        context.changes.fallBehind(error);
        return 0;
      }),
  );

  io.on('connection', (socket) => {
    socket.on('disconnect', () => boxes.delete(socket.id));
    answer(context, socket, 'watch', watchSchema, ({ bbox }) => {
      if (socket.connected) boxes.set(socket.id, bbox);
      sendOpenAsks(socket, context.openAsks.within(bbox));
      return { ok: true };
    });
  });

  context.liveMap.onChange((entry, previous) => {
    if (io.sockets.sockets.size === 0) return;
    const since = previous?.line.version ?? NO_VERSION;
    changes.add(entry.line.id, { entry, from: previous ?? entry, since });
  });

  async function sendLine(change: LineChange): Promise<number> {
    const { line, pin } = change.entry;
    const joined = socketsIn(io, rooms.line(line.id));
    const onlookers = onlookersOf(change, [rooms.savers(line.id), rooms.awaiting(line.id)]);
    for (const { id } of joined) onlookers.delete(id);

    if (joined.length > 0) {
      const { concerns, toUpdate } = await loadLineNews(context, line, change.since);
      await fanOut.toEach(joined, concerns, (to, viewer) => to.emit('line', toUpdate(viewer)));
    }
    await fanOut.send([...onlookers], (to) => to.emit('line', pin));
    return joined.length + onlookers.size;
  }

  async function sendRemoval(change: LineChange): Promise<number> {
    const { id, mergedInto } = change.entry.line;
    const told = [rooms.line(id), rooms.savers(id)];
    if (mergedInto) {
      io.in(rooms.savers(id)).socketsJoin(rooms.savers(mergedInto));
      // The target's chat has gained this line's messages.
      told.push(rooms.line(mergedInto), rooms.awaiting(id));
    }
    const socketIds = [...onlookersOf(change, told)];
    const removal = { targetType: 'line', targetId: id, intoId: mergedInto ?? undefined } as const;
    await fanOut.send(socketIds, (to) => to.emit('removed', removal));
    return socketIds.length;
  }

  /** The sockets in these rooms, and those whose map shows the pin's spot. */
  function onlookersOf({ entry, from }: LineChange, inRooms: string[]): Set<string> {
    const socketIds = new Set(inRooms.flatMap((room) => socketIdsIn(io, room)));
    boxes.forEach((box, socketId) => {
      if (bboxContains(box, entry) || bboxContains(box, from)) socketIds.add(socketId);
    });
    return socketIds;
  }
}
