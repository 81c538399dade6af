import { Refusal } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';
import { joinLineSchema, lineRoomSchema, type Joined } from '../../core/contract/socket';
import type { AppContext } from '../context';
import { toMessage } from '../features/chat/readMessages';
import { isVisibleTo, lineNotFound, resolveLine } from '../records/lines/lineStore';
import { loadLineNews, NO_VERSION } from '../workflows/lineDetail/lineNews';
import { answer } from './answer';
import { sendOpenAsks } from './askFeed';
import { LatestChats } from './latestChats';
import { rooms, socketsIn, type ClientSocket, type Io } from './types';

/** Lets a socket join and leave lines, and catches it up on what it missed. */
export function keepLineRooms(io: Io, context: AppContext): void {
  context.audience.readFrom((lineId) =>
    socketsIn(io, rooms.line(lineId)).map(({ data }) => data.viewer),
  );

  const chats = new LatestChats(context);
  io.on('connection', (socket) => {
    answer(context, socket, 'join line', joinLineSchema, ({ lineId, since }) =>
      join(context, chats, socket, lineId, since),
    );

    answer(context, socket, 'leave line', lineRoomSchema, async ({ lineId }) => {
      socket.data.joinedLineIds.delete(lineId);
      await socket.leave(rooms.line(lineId));
      await socket.leave(rooms.awaiting(lineId));
      return { ok: true };
    });
  });
}

async function join(
  context: AppContext,
  chats: LatestChats,
  socket: ClientSocket,
  namedId: string,
  since: number | undefined,
): Promise<Joined> {
  const { viewer, joinedLineIds } = socket.data;
  const found = await resolveLine(context, namedId);
  const lineId = found.id;
  if (!joinedLineIds.has(lineId) && joinedLineIds.size >= LIMITS.joinedLines) {
    throw new Refusal('LIMIT_REACHED', {
      message: `At most ${LIMITS.joinedLines} lines can be joined at once`,
    });
  }
  joinedLineIds.add(lineId);

  // A write during the lookup was pushed without this socket, and is on the live map.
  const line = context.liveMap.line(lineId) ?? found;
  const mayJoin = isVisibleTo(viewer, line);
  await socket.join(mayJoin ? rooms.line(lineId) : rooms.awaiting(lineId));
  if (!mayJoin) throw lineNotFound();
  await socket.leave(rooms.awaiting(lineId));
  sendOpenAsks(socket, context.openAsks.about(lineId));

  if (since === undefined) return { ok: true, lineId };
  const [news, latest] = await Promise.all([
    loadLineNews(context, line, lineId === namedId ? since : NO_VERSION),
    chats.of(lineId),
  ]);
  const messages = latest
    .filter(({ userId }) => !userId || !viewer?.blockedIds.has(userId))
    .map((message) => toMessage(message, viewer));
  return { ok: true, lineId, update: news.toUpdate(viewer), messages };
}
