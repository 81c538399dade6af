import { newMessageSchema } from '../../core/contract/chat';
import type { AppContext } from '../context';
import { readVisibleMessages, toMessage } from '../features/chat/readMessages';
import { sendMessage } from '../features/chat/writeMessages';
import { answer, contributorOf } from './answer';
import type { FanOut } from './fanOut';
import { rooms, type Io } from './types';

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
      await fanOut.fromAuthor(rooms.line(message.lineId), message.userId, (to, viewer) =>
        to.emit('message', toMessage(message, viewer)),
      );
    }
  });
}
