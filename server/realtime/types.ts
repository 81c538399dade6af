import type { Server, Socket } from 'socket.io';
import type { ServerEvents } from '../../core/contract/socket';
import type { Viewer } from '../records/people/viewer';

/** What a client sends is unknown until a schema has read it. */
type RawClientEvents = Record<string, (...args: unknown[]) => void>;

export interface SocketData {
  viewer: Viewer | null;
  joinedLineIds: Set<string>;
  /** Settles when the events received so far have been answered. */
  turn: Promise<unknown>;
}

export type Io = Server<RawClientEvents, ServerEvents, never, SocketData>;
export type ClientSocket = Socket<RawClientEvents, ServerEvents, never, SocketData>;

export const rooms = {
  user: (userId: string): string => `user:${userId}`,
  line: (lineId: string): string => `line:${lineId}`,
  /** Those who were refused the line while it was hidden. */
  awaiting: (lineId: string): string => `awaiting:${lineId}`,
  savers: (targetId: string): string => `savers:${targetId}`,
};

export function socketIdsIn(io: Io, room: string): string[] {
  return [...(io.sockets.adapter.rooms.get(room) ?? [])];
}

export function socketsIn(io: Io, room: string): ClientSocket[] {
  return socketIdsIn(io, room)
    .map((id) => io.sockets.sockets.get(id))
    .filter((socket) => socket !== undefined);
}
