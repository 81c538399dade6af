import { Refusal } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';
import { lineRoomSchema, watchSchema } from '../../core/contract/socket';
import { bboxContains, type Bbox, type Point } from '../../core/rules/geo';
import type { AppContext } from '../context';
import type { BoardEntry } from '../features/lines/board';
import { findLine } from '../features/lines/lineStore';
import { isListed } from '../features/lines/pin';
import { answer } from './answer';
import { rooms, type Io } from './types';

interface Update {
  entry: BoardEntry;
  /** Where the pin was before, in case its owner moved it. */
  from: Point;
}

/** Sends each changed pin to the sockets that watch its spot, joined it or saved it. */
export function feedLines(io: Io, context: AppContext): void {
  const boxes = new Map<string, Bbox>();
  const updates = new Map<string, Update>();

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

  context.board.onChange((entry, previous) => {
    if (io.sockets.sockets.size === 0) return;
    // Sent on the next turn, so that the reporter's answer does not wait for the crowd.
    if (updates.size === 0) setImmediate(flush);
    const { id } = entry.line;
    updates.set(id, { entry, from: updates.get(id)?.from ?? previous ?? entry });
  });

  function flush(): void {
    for (const [id, { entry, from }] of updates) {
      const audience = [rooms.line(id), rooms.savers(id)];
      boxes.forEach((box, socketId) => {
        if (bboxContains(box, entry) || bboxContains(box, from)) audience.push(socketId);
      });
      const { mergedInto } = entry.line;
      if (mergedInto) io.in(rooms.savers(id)).socketsJoin(rooms.savers(mergedInto));
      if (isListed(entry.line)) io.to(audience).emit('line', entry.pin);
      else
        io.to(audience).emit('removed', {
          targetType: 'line',
          targetId: id,
          intoId: mergedInto ?? undefined,
        });
    }
    updates.clear();
  }
}
