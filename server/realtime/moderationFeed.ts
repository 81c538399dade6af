import { newFlagSchema } from '../../core/contract/moderation';
import type { AppContext } from '../context';
import { raiseFlag } from '../features/moderation/flags';
import { answer, contributorOf } from './answer';
import { rooms, type Io } from './types';

export function feedModeration(io: Io, context: AppContext): void {
  io.on('connection', (socket) => {
    answer(
      context,
      socket,
      'flag',
      newFlagSchema,
      async (flag) => (await raiseFlag(context, await contributorOf(context, socket), flag)).value,
    );
  });

  context.changes.on('removed', (removals) => {
    for (const { targetType, targetId, lineId } of removals) {
      (lineId ? io.to(rooms.line(lineId)) : io).emit('removed', { targetType, targetId });
    }
  });
}
