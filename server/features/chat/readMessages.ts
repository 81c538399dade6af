import { sql, type SelectQueryBuilder } from 'kysely';
import {
  LATEST_MESSAGES,
  type Message,
  type MessagePage,
  type MessageQuery,
} from '../../../core/contract/chat';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import { orderByKey, toPage } from '../../db/paging';
import { anyOf } from '../../db/sql';
import type { Db, Row, Tables } from '../../db/tables';
import { bylineOf, toByline, type StoredByline } from '../../records/people/byline';
import { isAuthor, type Viewer } from '../../records/people/viewer';

export type ShownMessage = Row<'messages'> & StoredByline;

export async function listMessages(
  db: Db,
  lineId: string,
  viewer: Viewer | null,
  { after, before }: MessageQuery,
): Promise<MessagePage> {
  if (after && before) throw invalidFields({ before: 'Give "after" or "before", not both' });
  const anchorId = after ?? before;
  const anchor = anchorId ? [(await findMessage(db, anchorId)).seq] : null;
  const fetched = await selectMessages(db)
    .where('lineId', '=', lineId)
    .where((eb) => eb('hidden', '=', false).or('userId', '=', viewer?.id ?? null))
    .where((eb) => eb(eb('userId', '=', anyOf([...(viewer?.blockedIds ?? [])])), 'is not', true))
    .$call(orderByKey([sql`seq`], after ? 'asc' : 'desc', anchor))
    .execute();
  const { rows, nextCursor } = toPage(fetched, ({ seq }) => [seq]);
  const messages = rows.map((message) => toMessage(message, viewer));
  return { messages: after ? messages : messages.reverse(), hasMore: nextCursor !== null };
}

export function findMessage(db: Db, id: string): Promise<ShownMessage> {
  return selectMessages(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new Refusal('NOT_FOUND', { message: 'This message is no longer available' }),
    );
}

export function readVisibleMessages(db: Db, ids: string[]): Promise<ShownMessage[]> {
  return selectMessages(db)
    .where('id', '=', anyOf(ids))
    .where('hidden', '=', false)
    .orderBy('seq')
    .execute();
}

/** Newest first. It is the same for everyone, so that a crowd can share one read. */
export function readLatestMessages(db: Db, lineId: string): Promise<ShownMessage[]> {
  return selectMessages(db)
    .where((eb) => eb.and({ lineId, hidden: false }))
    .orderBy('seq', 'desc')
    .limit(LATEST_MESSAGES)
    .execute();
}

export function toMessage(message: ShownMessage, viewer: Viewer | null): Message {
  const { id, lineId, seq, text, hidden } = message;
  return {
    id,
    lineId,
    seq,
    text,
    hidden,
    ...toByline(message),
    createdAt: toIso(message.createdAt),
    editedAt: toIsoOrNull(message.editedAt),
    mine: isAuthor(viewer, message.userId),
  };
}

function selectMessages(db: Db): SelectQueryBuilder<Tables, 'messages', ShownMessage> {
  return db.selectFrom('messages').selectAll().select(bylineOf('messages.userId'));
}
