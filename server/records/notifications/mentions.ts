import { sql, type RawBuilder } from 'kysely';
import { mentionKeysIn } from '../../../core/rules/mentions';
import type { Tx } from '../../db/transact';
import type { Viewer } from '../people/viewer';
import { storeNotifications } from './storeNotifications';

// A mention quotes a message and names its author, so every change to either comes through here.

interface Said {
  id: string;
  text: string;
}

/** Mentions in one message or in all of one author's, for everyone or for one recipient. */
type Which = ({ messageId: string } | { authorId: string }) & { recipientId?: string };

const AFTER_NAME = ': ';

/** Tells those named who have posted in the line's chat, reported on it or reviewed it. */
export async function notifyMentioned(
  tx: Tx,
  line: { id: string; title: string },
  author: Viewer,
  message: Said,
  now: number,
): Promise<void> {
  const hasPosted = ['messages', 'reports', 'reviews'].map(
    (table) =>
      sql`exists (select from ${sql.table(table)} where "userId" = users.id and "lineId" = ${line.id})`,
  );
  const { rows } = await sql<{ id: string }>`
    select id from users
    where ${isNamedIn(message)} and "notifyReplies" and id <> ${author.id}
      and (${sql.join(hasPosted, sql` or `)})
      and not exists (select from blocks where "userId" = users.id and "blockedId" = ${author.id})
  `.execute(tx.db);
  const text = author.displayName + AFTER_NAME + message.text;
  await storeNotifications(
    tx,
    line,
    rows.map(({ id }) => ({ userId: id, kind: 'mention', text, messageId: message.id })),
    now,
  );
}

/** An edit tells nobody new: edits have no rate limit, so they could be used to pester. */
export async function reviseMentions(tx: Tx, message: Said): Promise<void> {
  const which = { messageId: message.id };
  await changeInboxes(
    tx,
    sql`delete from notifications using messages where ${matching(which)}
      and notifications."userId" not in (select id from users where ${isNamedIn(message)})`,
  );
  await requoteMentions(tx, which);
}

export function requoteMentions(tx: Tx, which: Which): Promise<void> {
  return changeInboxes(
    tx,
    sql`update notifications set text = "displayName" || ${AFTER_NAME} || messages.text
      from messages join users on users.id = messages."userId" where ${matching(which)}`,
  );
}

export function withdrawMentions(tx: Tx, which: Which): Promise<void> {
  return changeInboxes(tx, sql`delete from notifications using messages where ${matching(which)}`);
}

function isNamedIn({ text }: Said): RawBuilder<boolean> {
  return sql`"mentionKey" = any(${mentionKeysIn(text)}::text[])`;
}

function matching(which: Which): RawBuilder<boolean> {
  const conditions = [
    sql`messages.id = "messageId"`,
    'messageId' in which
      ? sql`messages.id = ${which.messageId}`
      : sql`messages."userId" = ${which.authorId}`,
  ];
  if (which.recipientId) conditions.push(sql`notifications."userId" = ${which.recipientId}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Runs a change to notifications, and has the open screens of their users fetch them again. */
async function changeInboxes(tx: Tx, change: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    with changed as (${change} returning notifications."userId") select distinct "userId" from changed
  `.execute(tx.db);
  for (const { userId } of rows) tx.announce({ kind: 'own', userId, resource: 'notifications' });
}
