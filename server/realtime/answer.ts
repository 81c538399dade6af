import type { ZodType } from 'zod';
import type { ClientEvents } from '../../core/contract/socket';
import type { AppContext } from '../context';
import { requireAccess, type Viewer } from '../features/auth/viewer';
import { toRefusal } from '../http/refusals';
import type { ClientSocket } from './types';

/** Handles a client event, acknowledging it with the result or with `{code, message}`. */
export function answer<Body>(
  { log }: AppContext,
  socket: ClientSocket,
  event: keyof ClientEvents,
  schema: ZodType<Body>,
  handle: (body: Body) => object | Promise<object>,
): void {
  // One at a time, so that a client's messages, or its join and leave, keep their order.
  socket.on(event, (...args) => {
    const ack = args.findLast((argument) => typeof argument === 'function');
    socket.data.turn = socket.data.turn
      .then(() => handle(schema.parse(args[0])))
      .catch((error) => toRefusal(error, log).body)
      .then((result) => ack?.(result));
  });
}

/** Reads the session again for each write, as the socket may have outlived it. */
export async function contributorOf(
  { sessions }: AppContext,
  socket: ClientSocket,
): Promise<Viewer> {
  const { viewer } = socket.data;
  return requireAccess(viewer && (await sessions.viewerForHash(viewer.tokenHash)), 'contributor');
}
