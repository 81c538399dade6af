import { LRUCache } from 'lru-cache';
import type { AppContext } from '../context';
import { readLatestMessages, type ShownMessage } from '../features/chat/readMessages';

const LINES_IN_MEMORY = 1000;

/** The last few messages of each chat, so that joining a line needs no query until one changes. */
export class LatestChats {
  private readonly byLine = new LRUCache<string, Promise<ShownMessage[]>>({ max: LINES_IN_MEMORY });

  constructor(private readonly context: Pick<AppContext, 'db' | 'changes'>) {
    const forget = (): void => this.byLine.clear();
    // A message shows its author's name, so a change to an account counts too.
    for (const kind of ['message', 'removed', 'account'] as const) context.changes.on(kind, forget);
    context.changes.onResync(forget);
  }

  of(lineId: string): Promise<ShownMessage[]> {
    let messages = this.byLine.get(lineId);
    if (!messages) {
      messages = readLatestMessages(this.context.db, lineId);
      messages.catch(() => this.byLine.delete(lineId));
      this.byLine.set(lineId, messages);
    }
    return messages;
  }
}
