import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import { forgetChangesBy } from '../../records/lines/lineWrites';
import type { Viewer } from '../../records/people/viewer';
import { eraseAsksBy } from '../../features/asks/eraseAsks';
import { withdrawAsks } from '../../features/asks/reviseAsks';
import { anonymizeMessages, removeMessages } from '../../features/chat/writeMessages';
import { dropFlags, withdrawFlags } from '../../records/cases/cases';
import { lockUser } from '../../records/people/lockUser';
import { noteIfLeft } from '../../records/people/people';
import { anonymizeReports } from '../../features/reports/reviseReports';
import { deleteReviewsBy } from '../../features/reviews/writeReviews';

/** Reports and messages stay as "Former user"; lines and events stay with no owner. */
export async function deleteAccount(
  context: AppContext,
  { id: userId }: Pick<Viewer, 'id'>,
  messages: 'keep' | 'delete',
): Promise<void> {
  const sealedRefreshToken = await transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    // From here on, a write by this user waits and then fails its foreign key.
    const user = await tx.db
      .selectFrom('users')
      .select(['email', 'personId'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return null;
    const identity = await tx.db
      .deleteFrom('identities')
      .where('userId', '=', userId)
      .returning('sealedRefreshToken')
      .executeTakeFirst();

    await deleteReviewsBy(context, tx, userId);
    await anonymizeReports(context, tx, userId);
    await withdrawAsks(tx, { userId });
    await eraseAsksBy(tx.db, userId);
    await (messages === 'delete' ? removeMessages(tx, { userId }) : anonymizeMessages(tx, userId));
    // A case about the display name goes by the user's id.
    await dropFlags(tx.db, [{ id: userId }]);
    await forgetChangesBy(tx, userId);
    await tx.db.deleteFrom('signInCodes').where('email', '=', user.email).execute();
    // Sessions, saves, itineraries, notifications and blocks go with the row.
    await tx.db.deleteFrom('users').where('id', '=', userId).execute();
    if (await noteIfLeft(tx.db, user.personId, context.clock.now()))
      await withdrawFlags(tx.db, user.personId);
    tx.announce({ kind: 'account', userId });
    return identity?.sealedRefreshToken;
  });
  // After the commit, so that nothing Apple does can keep an account alive.
  if (sealedRefreshToken) await context.providers.apple?.revoke(sealedRefreshToken);
}
