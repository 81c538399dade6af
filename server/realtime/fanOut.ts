import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Io } from './types';

/** About ten milliseconds of sending, after which waiting requests get their turn. */
export const SOCKETS_PER_TURN = 400;

export type Emit = (to: ReturnType<Io['to']>) => unknown;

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
    return this.send([...(this.io.sockets.adapter.rooms.get(room) ?? [])], emit);
  }

  toEveryone(emit: Emit): Promise<void> {
    return this.send([...this.io.sockets.sockets.keys()], emit);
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
