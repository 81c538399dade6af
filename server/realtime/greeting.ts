import { sql } from 'kysely';
import { LIMITS } from '../../core/contract/limits';
import { toIso } from '../../core/time/durations';
import type { AppContext } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { sendOpenAsks } from './askFeed';
import type { ClientSocket, Io } from './types';

interface OwnNews {
  newestNotificationId: string | null;
  unreadCount: number;
  /** Closed ones too. */
  askIds: string[];
}

const NO_NEWS: OwnNews = { newestNotificationId: null, unreadCount: 0, askIds: [] };

/** Tells each new socket enough for its app to skip the requests that would bring nothing new. */
export function greetSockets(io: Io, context: AppContext): void {
  io.on('connection', (socket) => {
    // It goes before any answer, because an app doubts the asks that it heard of earlier.
    socket.data.turn = greet(context, socket).catch(() => socket.conn.close());
  });
}

async function greet({ db, clock, openAsks }: AppContext, socket: ClientSocket): Promise<void> {
  const { viewer } = socket.data;
  const { askIds, ...inbox } = viewer ? await readOwnNews(db, viewer.id) : NO_NEWS;
  const own = askIds.flatMap((id) => openAsks.get(id) ?? []);
  const ownAskIds = own.length > 0 ? own.map(({ id }) => id) : undefined;
  socket.emit('hello', { now: toIso(clock.now()), ownAskIds, ...inbox });

  const others = openAsks.newest(LIMITS.asksInGreeting).filter(({ id }) => !askIds.includes(id));
  sendOpenAsks(socket, [...own, ...others]);
}

async function readOwnNews(db: Db, userId: string): Promise<OwnNews> {
  const { rows } = await prepared(sql<OwnNews>`select
    (select id from notifications where "userId" = ${userId} order by seq desc limit 1) as "newestNotificationId",
    (select count(*) from notifications where "userId" = ${userId}
      and seq > (select "readUpToSeq" from users where id = ${userId})) as "unreadCount",
    array(select "askId"::text from askers where "userId" = ${userId}) as "askIds"
  `).execute(db);
  return rows[0] ?? NO_NEWS;
}
