import type { ZodType } from 'zod';
import { Refusal } from '../../core/contract/errors';
import type { ClientEvents } from '../../core/contract/socket';
import type { AppContext } from '../context';
import { requireAccess, type Viewer } from '../records/people/viewer';
import { toRefusal } from '../http/refusals';
import type { ClientSocket } from './types';

/** Room to rejoin every line and empty an outbox on reconnecting. */
const MAX_UNANSWERED = 200;

const UNKNOWN_EVENT = { message: 'There is no such event' };

const unanswered = new WeakMap<ClientSocket, number>();

/** Refuses the events that are over the address's limit, or that nothing handles. */
export function screenEvents(socket: ClientSocket, count: () => Refusal | undefined): void {
  socket.use(([event, ...args], next) => {
    const isKnown = event !== 'error' && socket.listenerCount(event) > 0;
    const refusal = count() ?? (isKnown ? undefined : new Refusal('NOT_FOUND', UNKNOWN_EVENT));
    if (refusal) findAck(args)?.(refusal.body);
    else next();
  });
}

/** Handles a client event, acknowledging it with the result or with `{code, message}`. */
export function answer<Body>(
  { log }: AppContext,
  socket: ClientSocket,
  event: keyof ClientEvents,
  schema: ZodType<Body>,
  handle: (body: Body) => object | Promise<object>,
): void {
  socket.on(event, (...args) => {
    const ack = findAck(args);
    // Read before it is queued, so that only what the schema keeps stays in memory.
    const { success, data, error } = schema.safeParse(args[0]);
    if (!success) return ack?.(toRefusal(error, log).body);

    const waiting = unanswered.get(socket) ?? 0;
    if (waiting >= MAX_UNANSWERED)
      return ack?.(new Refusal('RATE_LIMITED', { retryAfterSec: 1 }).body);
    unanswered.set(socket, waiting + 1);
    // One at a time, so that a client's messages, or its join and leave, keep their order.
    socket.data.turn = socket.data.turn
      .then(() => handle(data))
      .catch((failure) => toRefusal(failure, log).body)
      .then((result) => {
        unanswered.set(socket, (unanswered.get(socket) ?? 1) - 1);
        ack?.(result);
      });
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

function findAck(args: unknown[]): ((result: object) => void) | undefined {
  return args.findLast((argument) => typeof argument === 'function') as ReturnType<typeof findAck>;
}
