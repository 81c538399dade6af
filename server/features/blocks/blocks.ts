import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import type { Block, BlockList } from '../../../core/contract/moderation';
import type { Target } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import type { Viewer } from '../../records/people/viewer';
import { findItem } from '../../records/cases/items';
import { withdrawMentions } from '../../records/notifications/mentions';
import { lockUser } from '../../records/people/lockUser';

export async function listBlocks(db: Db, userId: string): Promise<BlockList> {
  const blocks = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.id', 'displayName'])
    .where('userId', '=', userId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
  return { blocks };
}

/** Hides the author's messages, reviews and notes from the viewer. Estimates and ratings stay. */
export function blockAuthor(
  context: AppContext,
  { id: userId }: Viewer,
  target: Target,
): Promise<Created<Block>> {
  return transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    const { authorId, authorName, hidden } = await findItem(tx.db, target);
    if (!authorId || !authorName || hidden) throw new Refusal('NOT_FOUND');
    if (authorId === userId)
      throw new Refusal('FORBIDDEN', { message: 'You cannot block yourself' });

    const blocks = await tx.db
      .selectFrom('blocks')
      .select(['id', 'blockedId'])
      .where('userId', '=', userId)
      .execute();
    const existing = blocks.find(({ blockedId }) => blockedId === authorId);
    if (existing) return { value: { id: existing.id, displayName: authorName }, isNew: false };
    if (blocks.length >= LIMITS.blocks)
      throw new Refusal('LIMIT_REACHED', {
        message: 'You cannot block any more people. Unblock someone first',
      });

    const id = randomUUID();
    await tx.db
      .insertInto('blocks')
      .values({ id, userId, blockedId: authorId, createdAt: context.clock.now() })
      .execute();
    await withdrawMentions(tx, { authorId, recipientId: userId });
    tx.announce({ kind: 'account', userId });
    return { value: { id, displayName: authorName }, isNew: true };
  });
}

export function unblock(context: AppContext, { id: userId }: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    await tx.db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ id, userId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
    tx.announce({ kind: 'account', userId });
  });
}
