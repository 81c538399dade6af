import type { User, UserEdit } from '../../../core/contract/account';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { OperatorError } from '../../operatorError';
import type { Viewer } from '../../records/people/viewer';
import { refreshLinesReportedBy } from '../../records/lines/refreshReported';
import { requoteMentions } from '../../records/notifications/mentions';
import { redrawMessagesBy } from '../../records/people/redrawMessages';
import { loadUser, nameColumns } from '../../records/people/users';

export function editAccount(context: AppContext, viewer: Viewer, edit: UserEdit): Promise<User> {
  const { displayName, homeArea, ...settings } = edit;
  return transact(context, async (tx) => {
    if (Object.keys(edit).length === 0) return loadUser(tx.db, viewer.id);
    await tx.db
      .updateTable('users')
      .set({
        ...settings,
        ...(displayName && nameColumns(displayName)),
        homeArea: homeArea && JSON.stringify(homeArea),
      })
      .where('id', '=', viewer.id)
      .execute();
    if (displayName && displayName !== viewer.displayName) {
      await refreshLinesReportedBy(context, tx, viewer.id);
      await redrawMessagesBy(tx, viewer.id);
      await requoteMentions(tx, { authorId: viewer.id });
    }
    announceAccountChange(tx, viewer.id);
    return loadUser(tx.db, viewer.id);
  });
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
    announceAccountChange(tx, id);
  });
}

/** Reaches both the sessions that every instance remembers and the user's open screens. */
export function announceAccountChange(tx: Tx, userId: string): void {
  tx.announce({ kind: 'account', userId });
  tx.announce({ kind: 'own', userId, resource: 'me' });
}
