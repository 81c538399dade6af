import type { User, UserEdit } from '../../../core/contract/account';
import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import { OperatorError } from '../../operatorError';
import type { Viewer } from '../auth/viewer';
import { refreshLinesReportedBy } from '../reports/reviseReports';
import { loadUser } from './users';

export function editAccount(context: AppContext, viewer: Viewer, edit: UserEdit): Promise<User> {
  const { homeArea, ...settings } = edit;
  return transact(context, async (tx) => {
    if (Object.keys(edit).length === 0) return loadUser(tx.db, viewer.id);
    await tx.db
      .updateTable('users')
      .set({ ...settings, homeArea: homeArea && JSON.stringify(homeArea) })
      .where('id', '=', viewer.id)
      .execute();
    if (edit.displayName !== undefined) {
      tx.announce({ kind: 'account', userId: viewer.id });
      await refreshLinesReportedBy(context, tx, viewer.id);
    }
    tx.announce({ kind: 'own', userId: viewer.id, resource: 'me' });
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
    tx.announce({ kind: 'account', userId: id });
    tx.announce({ kind: 'own', userId: id, resource: 'me' });
  });
}
