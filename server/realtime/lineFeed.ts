import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';
import { lineRoomSchema, watchSchema } from '../../core/contract/socket';
import { bboxContains, type Bbox, type Point } from '../../core/rules/geo';
import type { AppContext } from '../context';
import type { MapEntry } from '../records/liveMap/mapEntry';
import { findLine } from '../records/lines/lineStore';
import { isListed } from '../records/lines/pin';
import { answer } from './answer';
import type { FanOut } from './fanOut';
import { rooms, socketsIn, type Io } from './types';

interface Update {
  entry: MapEntry;
  /** Where the pin was before, in case its owner moved it. */
  from: Point;
}

/** Sends each changed pin to the sockets that watch its spot, joined it or saved it. */
export function feedLines(io: Io, context: AppContext, fanOut: FanOut): void {
  const boxes = new Map<string, Bbox>();
  const updates = new Map<string, Update>();
  let isFlushing = false;

  io.on('connection', (socket) => {
    const { joinedLineIds } = socket.data;
    socket.on('disconnect', () => boxes.delete(socket.id));

    answer(context, socket, 'watch', watchSchema, ({ bbox }) => {
      if (socket.connected) boxes.set(socket.id, bbox);
      return { ok: true };
    });

    answer(context, socket, 'join line', lineRoomSchema, async ({ lineId }) => {
      const { id } = await findLine(context, lineId, socket.data.viewer);
      if (!joinedLineIds.has(id) && joinedLineIds.size >= LIMITS.joinedLines) {
        throw new Refusal('LIMIT_REACHED', {
          message: `At most ${LIMITS.joinedLines} lines can be joined at once`,
        });
      }
      joinedLineIds.add(id);
      await socket.join(rooms.line(id));
      return { ok: true, lineId: id };
    });

    answer(context, socket, 'leave line', lineRoomSchema, async ({ lineId }) => {
      joinedLineIds.delete(lineId);
      await socket.leave(rooms.line(lineId));
      return { ok: true };
    });
  });

  context.liveMap.onChange((entry, previous) => {
    if (io.sockets.sockets.size === 0) return;
    const { id } = entry.line;
    updates.set(id, { entry, from: updates.get(id)?.from ?? previous ?? entry });
    if (!isFlushing) void flush();
  });

  /** A line that changes again before its turn is sent once, as it then stands. */
  async function flush(): Promise<void> {
    isFlushing = true;
    // The reporter's answer does not wait for the crowd.
    await nextTurn();
    for (const [id, update] of updates) {
      updates.delete(id);
      const { mergedInto } = update.entry.line;
      if (mergedInto) io.in(rooms.savers(id)).socketsJoin(rooms.savers(mergedInto));
      await tell(audienceOf(update), update.entry);
    }
    isFlushing = false;
  }

  function audienceOf({ entry, from }: Update): string[] {
    const { id, mergedInto } = entry.line;
    // After a merge, the target's chat has gained this line's messages.
    const followed = [rooms.line(id), rooms.savers(id), rooms.line(mergedInto ?? id)];
    const followers = followed.flatMap((room) => socketsIn(io, room));
    const socketIds = new Set(followers.map((socket) => socket.id));
    boxes.forEach((box, socketId) => {
      if (bboxContains(box, entry) || bboxContains(box, from)) socketIds.add(socketId);
    });
    return [...socketIds];
  }

  function tell(socketIds: string[], { line, pin }: MapEntry): Promise<void> {
    const intoId = line.mergedInto ?? undefined;
    return fanOut.send(socketIds, (to) =>
      isListed(line)
        ? to.emit('line', pin)
        : to.emit('removed', { targetType: 'line', targetId: line.id, intoId }),
    );
  }
}
