import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { Refusal } from '../../core/contract/errors';
import { LIMITS } from '../../core/contract/limits';
import type { AppContext } from '../context';
import type { AddressLimits } from '../http/addressLimits';
import { feedAccounts } from './accountFeed';
import { screenEvents } from './answer';
import { feedAsks } from './askFeed';
import { feedChat } from './chatFeed';
import { feedEvents } from './eventFeed';
import { FanOut } from './fanOut';
import { greetSockets } from './greeting';
import { feedLines } from './lineFeed';
import { keepLineRooms } from './lineRooms';
import { feedModeration } from './moderationFeed';
import { feedNotifications } from './notificationFeed';
import { feedPlaces } from './placeFeed';
import { feedReviews } from './reviewFeed';
import { feedSaved } from './savedFeed';
import type { ClientSocket, Io } from './types';

const FEEDS = [
  feedAccounts,
  greetSockets,
  keepLineRooms,
  feedLines,
  feedAsks,
  feedReviews,
  feedSaved,
  feedPlaces,
  feedNotifications,
  feedChat,
  feedEvents,
  feedModeration,
];

/** More than a whole city's pins changing at once. A client this far behind has stopped reading. */
const MAX_UNSENT_PACKETS = 10_000;

type Connection = ClientSocket['conn'];

export interface Realtime {
  attach(server: HttpServer): void;
  countSockets(): number;
  close(): void;
}

/** Each instance emits to its own sockets only, so none needs an adapter or sticky routing. */
export function createRealtime(context: AppContext, limits: AddressLimits): Realtime {
  const connections = new Set<Connection>();
  const io: Io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyBytes,
    allowRequest: (request, decide) =>
      decide(null, context.changes.isInStep && limits.admitSocket(request)),
  });

  io.use((socket, next) => {
    const address = limits.addressOf(socket.request);
    screenEvents(socket, () => limits.countRequest(address));
    identify(context, socket).then(
      (refusal) => next(refusal && Object.assign(refusal, { data: refusal.body })),
      () => socket.conn.close(),
    );
  });
  const fanOut = new FanOut(io);
  for (const feed of FEEDS) feed(io, context, fanOut);

  // A client whose transport closes knows that it is no longer live, reconnects and fetches again.
  context.changes.onBehind(() => connections.forEach((connection) => connection.close()));

  return {
    attach(server) {
      io.attach(server).engine.on('connection', (connection: Connection) => {
        connections.add(connection.once('close', () => connections.delete(connection)));
        dropIfNotReading(connection);
      });
    },
    countSockets: () => connections.size,
    close: () => void io.engine.close(),
  };
}

async function identify(
  { sessions }: AppContext,
  socket: ClientSocket,
): Promise<Refusal | undefined> {
  const { token } = socket.handshake.auth;
  const viewer = typeof token === 'string' ? await sessions.viewerFor(token) : null;
  socket.data = { viewer, joinedLineIds: new Set(), turn: Promise.resolve() };
  return token && !viewer ? new Refusal('UNAUTHENTICATED') : undefined;
}

function dropIfNotReading(connection: Connection): void {
  let unsent = 0;
  connection.on('flush', () => (unsent = 0));
  connection.on('packetCreate', () => {
    unsent += 1;
    if (unsent === MAX_UNSENT_PACKETS) connection.request.socket.destroy();
  });
}
