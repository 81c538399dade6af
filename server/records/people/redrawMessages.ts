import type { Tx } from '../../db/transact';

/** Any earlier ones are right again when their chat next loads. */
const RECENT_MESSAGES = 200;

/** Sends open chats an author's latest messages again, because the name beside them is changing. */
export async function redrawMessagesBy(tx: Tx, userId: string): Promise<void> {
  const recent = await tx.db
    .selectFrom('messages')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(RECENT_MESSAGES)
    .execute();
  for (const { id } of recent) tx.announce({ kind: 'message', id });
}
