import type { Message } from '../../../core/contract/chat';
import { inNewYork, newYorkDay } from '../../../core/time/newYork';
import type { UnsentMessage } from '../../store/chat/outbox';

export type Entry = Message | UnsentMessage;

export const isSent = (entry: Entry): entry is Message => 'seq' in entry;

/** The date to show over a message that is the first of its New York day. */
export function dayHeading(entry: Entry, earlier: Entry | undefined, now: number): string | null {
  if (!isSent(entry)) return null;
  const dayOf = ({ createdAt }: Message): string => newYorkDay(Date.parse(createdAt));
  if (earlier && isSent(earlier) && dayOf(earlier) === dayOf(entry)) return null;
  return inNewYork(entry.createdAt).calendar(inNewYork(now), {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    nextDay: '[Today]',
    lastWeek: 'dddd',
    sameElse: 'MMMM D, YYYY',
  });
}
