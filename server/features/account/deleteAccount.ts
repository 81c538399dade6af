import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import type { Viewer } from '../auth/viewer';
import { anonymizeMessages, removeMessages } from '../chat/writeMessages';
import { withdrawFlags } from '../moderation/cases';
import { lockUser } from '../receipts/receipts';
import { anonymizeReports } from '../reports/reviseReports';
import { deleteReviewsBy } from '../reviews/writeReviews';

/** Reports and messages stay as "Former user"; lines and events stay with no owner. */
export function deleteAccount(
  context: AppContext,
  { id: userId }: Viewer,
  messages: 'keep' | 'delete',
): Promise<void> {
  return transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    // From here on, a write by this user waits and then fails its foreign key.
    const user = await tx.db
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;

    await deleteReviewsBy(context, tx, userId);
    await anonymizeReports(context, tx, userId);
    await (messages === 'delete' ? removeMessages(tx, { userId }) : anonymizeMessages(tx, userId));
    await withdrawFlags(tx.db, userId);
    await tx.db
      .updateTable('lines')
      .set({ changedBy: null })
      .where('changedBy', '=', userId)
      .execute();
    await tx.db.deleteFrom('signInCodes').where('email', '=', user.email).execute();
    // Sessions, saves, itineraries, notifications, flags and blocks go with the row.
    await tx.db.deleteFrom('users').where('id', '=', userId).execute();
    tx.announce({ kind: 'account', userId });
  });
}
