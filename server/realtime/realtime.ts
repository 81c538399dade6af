import { Server } from 'socket.io';
import { Refusal } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';
import type { AppContext } from '../context';
import type { Api } from '../http/api';
import { feedAccounts } from './accountFeed';
import { feedChat } from './chatFeed';
import { feedEvents } from './eventFeed';
import { feedLines } from './lineFeed';
import { feedModeration } from './moderationFeed';
import { feedNotifications } from './notificationFeed';
import { feedSaved } from './savedFeed';
import type { Io } from './types';

const FEEDS = [
  feedAccounts,
  feedLines,
  feedSaved,
  feedNotifications,
  feedChat,
  feedEvents,
  feedModeration,
];

/** Each instance emits to its own sockets only, so none needs an adapter or sticky routing. */
export function attachRealtime(app: Api, context: AppContext): void {
  const io: Io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyBytes,
    allowRequest: (_, decide) => decide(null, context.changes.isInStep),
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    const lookup =
      typeof token === 'string' ? context.sessions.viewerFor(token) : Promise.resolve(null);
    lookup.then(
      (viewer) => {
        socket.data = { viewer, joinedLineIds: new Set(), turn: Promise.resolve() };
        const refusal = token && !viewer ? new Refusal('UNAUTHENTICATED') : undefined;
        next(refusal && Object.assign(refusal, { data: refusal.body }));
      },
      () => socket.conn.close(),
    );
  });
  for (const feed of FEEDS) feed(io, context);

  // A client whose transport closes reconnects and fetches again; one that is told to leave does not.
  context.changes.onResync(() => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });
  app.addHook('preClose', async () => void io.engine.close());
}
