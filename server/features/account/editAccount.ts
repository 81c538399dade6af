import type { User, UserEdit } from '../../../core/contract/account';
import { invalidFields } from '../../../core/contract/errors';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { OperatorError } from '../../operatorError';
import { screenWords } from '../../records/cases/screenWords';
import type { Viewer } from '../../records/people/viewer';
import { refreshReportsBy } from '../../records/lines/reportWrites';
import { requoteMentions } from '../../records/notifications/mentions';
import { redrawMessagesBy, redrawReviewsBy } from '../../records/people/redrawPosts';
import { announceAccountChange, loadUser, nameColumns } from '../../records/people/users';
import { posesAsAuthority } from '../../text/posing';

const POSING = 'That name could be mistaken for an official one. Choose another';

export function editAccount(context: AppContext, viewer: Viewer, edit: UserEdit): Promise<User> {
  const { displayName, homeArea, ...settings } = edit;
  return transact(context, async (tx) => {
    if (homeArea !== undefined || Object.keys(settings).length > 0) {
      await tx.db
        .updateTable('users')
        .set({ ...settings, homeArea: homeArea && JSON.stringify(homeArea) })
        .where('id', '=', viewer.id)
        .execute();
      announceAccountChange(tx, viewer.id);
    }
    if (displayName && displayName !== viewer.displayName) {
      if (posesAsAuthority(displayName)) throw invalidFields({ displayName: POSING });
      await rename(context, tx, viewer.id, displayName);
      await screenWords(
        tx.db,
        { targetType: 'name', targetId: viewer.id },
        edit,
        context.clock.now(),
      );
    }
    return loadUser(tx.db, viewer.id);
  });
}

export async function rename(
  context: AppContext,
  tx: Tx,
  userId: string,
  name: string,
): Promise<void> {
  await tx.db.updateTable('users').set(nameColumns(name)).where('id', '=', userId).execute();
  await requoteMentions(tx, { authorId: userId });
  await redrawBylines(context, tx, userId);
}

export function setRole(context: AppContext, email: string, role: User['role']): Promise<void> {
  return transact(context, async (tx) => {
    const { id } = await tx.db
      .updateTable('users')
      .set({ role })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new OperatorError(`${email} has no account: sign in with it first.`),
      );
    await redrawBylines(context, tx, id);
  });
}

/** A name and a moderator's badge stand beside all that the user wrote. */
async function redrawBylines(context: AppContext, tx: Tx, userId: string): Promise<void> {
  await refreshReportsBy(context, tx, userId);
  await redrawMessagesBy(tx, userId);
  await redrawReviewsBy(tx, userId);
  announceAccountChange(tx, userId);
}
