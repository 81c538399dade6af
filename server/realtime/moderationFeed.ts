import { newFlagSchema } from '../../core/contract/moderation';
import type { AppContext } from '../context';
import { raiseFlag } from '../workflows/moderation/flags';
import { answer, contributorOf } from './answer';
import type { Emit, FanOut } from './fanOut';
import { rooms, type Io } from './types';

export function feedModeration(io: Io, context: AppContext, fanOut: FanOut): void {
  io.on('connection', (socket) => {
    answer(
      context,
      socket,
      'flag',
      newFlagSchema,
      async (flag) => (await raiseFlag(context, await contributorOf(context, socket), flag)).value,
    );
  });

  context.changes.on('removed', async (removals) => {
    await Promise.all(
      removals.map(({ targetType, targetId, lineId }) => {
        const emit: Emit = (to) => to.emit('removed', { targetType, targetId });
        return lineId ? fanOut.toRoom(rooms.line(lineId), emit) : fanOut.toEveryone(emit);
      }),
    );
  });
}
