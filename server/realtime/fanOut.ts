import { setImmediate as nextTurn } from 'node:timers/promises';
import { hasBlocked, isAuthor, type Viewer } from '../records/people/viewer';
import { socketIdsIn, socketsIn, type ClientSocket, type Io } from './types';

/** A few milliseconds of sending, after which waiting requests get their turn. */
export const SOCKETS_PER_TURN = 200;

type Audience = ReturnType<Io['to']>;
export type Emit = (to: Audience) => unknown;
/** The viewer is null for the crowd, who are all sent what a guest is. */
type EmitFor = (to: Audience, viewer: Viewer | null) => unknown;

/** Sends to crowds a part at a time, in the order asked, so that no removal overtakes its message. */
export class FanOut {
  private last: Promise<unknown> = Promise.resolve();
  private sentThisTurn = 0;

  constructor(private readonly io: Io) {}

  send(socketIds: readonly string[], emit: Emit): Promise<void> {
    const sent = this.last.then(() => this.sendInParts(socketIds, emit));
    // A failure is its caller's, and holds up no later send.
    this.last = sent.catch(() => {});
    return sent;
  }

  toRoom(room: string, emit: Emit): Promise<void> {
    return this.send(socketIdsIn(this.io, room), emit);
  }

  toEveryone(emit: Emit): Promise<void> {
    return this.send([...this.io.sockets.sockets.keys()], emit);
  }

  /** Sends the crowd one version, and each viewer whom the news concerns their own. */
  async toEach(
    sockets: readonly ClientSocket[],
    concerns: (viewer: Viewer) => boolean,
    emit: EmitFor,
  ): Promise<void> {
    const crowd: string[] = [];
    const personal: Promise<void>[] = [];
    for (const { id, data } of sockets) {
      const { viewer } = data;
      if (viewer && concerns(viewer)) personal.push(this.send([id], (to) => emit(to, viewer)));
      else crowd.push(id);
    }
    await Promise.all([...personal, this.send(crowd, (to) => emit(to, null))]);
  }

  /** Sends someone's words to a room, leaving out those who have blocked them. */
  fromAuthor(room: string, authorId: string | null, emit: EmitFor): Promise<void> {
    const listeners = socketsIn(this.io, room).filter(
      ({ data }) => !hasBlocked(data.viewer, authorId),
    );
    return this.toEach(listeners, (viewer) => isAuthor(viewer, authorId), emit);
  }

  private async sendInParts(socketIds: readonly string[], emit: Emit): Promise<void> {
    for (let start = 0; start < socketIds.length;) {
      const part = socketIds.slice(start, start + SOCKETS_PER_TURN - this.sentThisTurn);
      emit(this.io.to(part));
      start += part.length;
      this.sentThisTurn = (this.sentThisTurn + part.length) % SOCKETS_PER_TURN;
      if (this.sentThisTurn === 0) await nextTurn();
    }
  }
}
