import type { Tx } from '../../db/transact';

// These send open screens an author's latest posts again, because the name beside them is changing.

/** Any earlier ones are right again when their list next loads. */
const RECENT_POSTS = 200;

export function redrawMessagesBy(tx: Tx, userId: string): Promise<void> {
  return redraw(tx, 'message', userId);
}

export function redrawReviewsBy(tx: Tx, userId: string): Promise<void> {
  return redraw(tx, 'review', userId);
}

async function redraw(tx: Tx, kind: 'message' | 'review', userId: string): Promise<void> {
  const recent = await tx.db
    .selectFrom(kind === 'message' ? 'messages' : 'reviews')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_POSTS)
    .execute();
  for (const { id } of recent) tx.announce({ kind, id });
}
