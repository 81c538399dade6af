import { sql } from 'kysely';
import type { Message, NewMessage } from '../../../core/contract/chat';
import { mentionKeysIn } from '../../../core/rules/mentions';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { lockLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { storeNotifications } from '../../records/notifications/storeNotifications';
import { isReplay, recordWrite, type Write } from '../../records/people/acceptedWrites';
import { findMessage, toMessage } from './readMessages';

/** How many of a deleted account's messages are redrawn in chats that are open. Others reload. */
const RECENT_MESSAGES = 200;

export function sendMessage(
  context: AppContext,
  viewer: Viewer,
  input: NewMessage,
): Promise<Message> {
  const { id, text } = input;
  // The line is left out of the content: it may have been merged before the retry.
  const write: Write = { id, userId: viewer.id, kind: 'message', content: text };
  return transact(context, async (tx) => {
    if (!(await isReplay(tx.db, write))) {
      // The lock makes a chat's messages commit in `seq` order, so reading "after" misses none.
      const line = await lockLine(context, tx, input.lineId);
      const createdAt = context.clock.now();
      await recordWrite(tx.db, write, createdAt);
      await tx.db
        .insertInto('messages')
        .values({ id, lineId: line.id, userId: viewer.id, text, createdAt })
        .execute();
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
    await allowFlagsAgain(tx.db, id);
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
  const own = tx.db.selectFrom('messages').select('id').where('userId', '=', userId);
  // Mention notifications quote the author's name.
  await tx.db.deleteFrom('notifications').where('messageId', 'in', own).execute();
  for (const { id } of await own.orderBy('seq', 'desc').limit(RECENT_MESSAGES).execute())
    tx.announce({ kind: 'message', id });
  await tx.db.updateTable('messages').set({ userId: null }).where('userId', '=', userId).execute();
}

export async function setMessageHidden(tx: Tx, id: string, hidden: boolean): Promise<void> {
  await tx.db.updateTable('messages').set({ hidden }).where('id', '=', id).execute();
  if (hidden) await tx.db.deleteFrom('notifications').where('messageId', '=', id).execute();
  else tx.announce({ kind: 'message', id });
}

async function notifyMentioned(
  tx: Tx,
  line: LineRow,
  author: Viewer,
  message: NewMessage,
  now: number,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where "mentionKey" = any(${mentionKeysIn(message.text)}::text[]) and "notifyReplies" and id <> ${author.id}
      and exists (select from messages where "userId" = users.id and "lineId" = ${line.id})
      and not exists (select from blocks where "userId" = users.id and "blockedId" = ${author.id})
  `.execute(tx.db);
  const text = `${author.displayName}: ${message.text}`;
  await storeNotifications(
    tx,
    line,
    rows.map(({ id }) => ({ userId: id, kind: 'mention', text, messageId: message.id })),
    now,
  );
}
