import type { Message, NewMessage } from '../../../core/contract/chat';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { lockLine } from '../../records/lines/lineStore';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { screenWords } from '../../records/cases/screenWords';
import {
  notifyMentioned,
  reviseMentions,
  withdrawMentions,
} from '../../records/notifications/mentions';
import { redrawMessagesBy } from '../../records/people/redrawPosts';
import { type Write, WriteLedger } from '../../records/people/writeLedger';
import { findMessage, toMessage } from './readMessages';

export function sendMessage(
  context: AppContext,
  viewer: Viewer,
  input: NewMessage,
): Promise<Message> {
  const { id, text } = input;
  // The line is left out of the content: it may have been merged before the retry.
  const write: Write = { id, userId: viewer.id, kind: 'message', content: text };
  return transact(context, async (tx) => {
    const ledger = await WriteLedger.open(tx.db, context.clock, [write]);
    if (!ledger.isReplay(write)) {
      // The lock makes a chat's messages commit in `seq` order, so reading "after" misses none.
      const line = await lockLine(context, tx, input.lineId);
      const createdAt = context.clock.now();
      await ledger.record(write).store();
      await tx.db
        .insertInto('messages')
        .values({ id, lineId: line.id, userId: viewer.id, text, createdAt })
        .execute();
      await screenWords(tx.db, { targetType: 'message', targetId: id }, input, createdAt);
      await notifyMentioned(tx, line, viewer, input, createdAt);
      tx.announce({ kind: 'message', id });
    }
    return toMessage(await findMessage(tx.db, id), viewer);
  });
}

export function editMessage(
  context: AppContext,
  viewer: Viewer,
  id: string,
  text: string,
): Promise<Message> {
  return transact(context, async (tx) => {
    const message = await findMessage(tx.db, id);
    requireAuthor(viewer, message.userId);
    if (text === message.text) return toMessage(message, viewer);
    const edit = { text, editedAt: context.clock.now() };
    await tx.db.updateTable('messages').set(edit).where('id', '=', id).execute();
    await screenWords(tx.db, { targetType: 'message', targetId: id }, edit, edit.editedAt);
    await allowFlagsAgain(tx.db, id);
    await reviseMentions(tx, { id, text });
    tx.announce({ kind: 'message', id });
    return toMessage({ ...message, ...edit }, viewer);
  });
}

export function deleteMessage(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    requireAuthor(viewer, (await findMessage(tx.db, id)).userId);
    await removeMessages(tx, { id });
  });
}

export async function removeMessages(
  tx: Tx,
  which: { id: string } | { userId: string },
): Promise<void> {
  await withdrawMentions(tx, 'id' in which ? { messageId: which.id } : { authorId: which.userId });
  const removed = await tx.db
    .deleteFrom('messages')
    .where((eb) => eb.and(which))
    .returning(['id', 'lineId'])
    .execute();
  await dropFlags(tx.db, removed);
  for (const { id, lineId } of removed)
    tx.announce({ kind: 'removed', targetType: 'message', targetId: id, lineId });
}

export async function anonymizeMessages(tx: Tx, userId: string): Promise<void> {
  await withdrawMentions(tx, { authorId: userId });
  await redrawMessagesBy(tx, userId);
  await tx.db.updateTable('messages').set({ userId: null }).where('userId', '=', userId).execute();
}

export async function setMessageHidden(tx: Tx, id: string, hidden: boolean): Promise<void> {
  await tx.db.updateTable('messages').set({ hidden }).where('id', '=', id).execute();
  if (hidden) await withdrawMentions(tx, { messageId: id });
  else tx.announce({ kind: 'message', id });
}
