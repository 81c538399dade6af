import { newMessageSchema } from '../../core/contract/chat';
import type { AppContext } from '../context';
import { hasBlocked, isAuthor } from '../features/auth/viewer';
import { readVisibleMessages, toMessage } from '../features/chat/readMessages';
import { sendMessage } from '../features/chat/writeMessages';
import { answer, contributorOf } from './answer';
import { rooms, socketsIn, type Io } from './types';

export function feedChat(io: Io, context: AppContext): void {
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
      const room = rooms.line(message.lineId);
      const setApart: string[] = [];
      for (const socket of socketsIn(io, room)) {
        const { viewer } = socket.data;
        const isOwn = isAuthor(viewer, message.userId);
        if (isOwn) socket.emit('message', toMessage(message, viewer));
        if (isOwn || hasBlocked(viewer, message.userId)) setApart.push(socket.id);
      }
      io.to(room).except(setApart).emit('message', toMessage(message, null));
    }
  });
}
