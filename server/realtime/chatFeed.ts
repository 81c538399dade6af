import { newMessageSchema } from '../../core/contract/chat';
import type { AppContext } from '../context';
import { hasBlocked, isAuthor, type Viewer } from '../records/people/viewer';
import { readVisibleMessages, toMessage } from '../features/chat/readMessages';
import { sendMessage } from '../features/chat/writeMessages';
import { answer, contributorOf } from './answer';
import type { FanOut } from './fanOut';
import { rooms, socketsIn, type ClientSocket, type Io } from './types';

export function feedChat(io: Io, context: AppContext, fanOut: FanOut): void {
  io.on('connection', (socket) => {
    answer(context, socket, 'message', newMessageSchema, async (message) =>
      sendMessage(context, await contributorOf(context, socket), message),
    );
  });

  context.changes.on('message', async (changed) => {
    for (const message of await readVisibleMessages(
      context.db,
      changed.map(({ id }) => id),
    )) {
      const listeners = socketsIn(io, rooms.line(message.lineId));
      const own = listeners.filter(({ data }) => isAuthor(data.viewer, message.userId));
      const others = listeners.filter(
        (socket) => !own.includes(socket) && !hasBlocked(socket.data.viewer, message.userId),
      );
      const tell = (sockets: ClientSocket[], viewer: Viewer | null): Promise<void> =>
        fanOut.send(
          sockets.map(({ id }) => id),
          (to) => to.emit('message', toMessage(message, viewer)),
        );
      await Promise.all([tell(own, own[0]?.data.viewer ?? null), tell(others, null)]);
    }
  });
}
