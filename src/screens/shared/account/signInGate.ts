import { StackActions } from '@react-navigation/native';
import { showToast } from '../../../store/device/toasts';
import type { AppThunk } from '../../../store/store';
import { navigationRef } from '../navigationRef';

const isOpen = (): boolean =>
  navigationRef.getRootState()?.routes.some(({ name }) => name === 'SignIn') ?? false;

let lastVisit = 0;

/**
 * Opens Sign-in and resolves once it has left the stack, so that whatever resumes can navigate.
 * Only one action waits: the answer is false when a later one has taken its place.
 */
export function visitSignIn(reason?: string): Promise<boolean> {
  const visit = ++lastVisit;
  return new Promise((resolve) => {
    let seen = isOpen();
    const stop = navigationRef.addListener('state', () => {
      if (isOpen()) {
        seen = true;
      } else if (seen) {
        stop();
        resolve(visit === lastVisit);
      }
    });
    if (!seen) navigationRef.dispatch(StackActions.push('SignIn', { reason }));
  });
}

export const isSignedIn = (): AppThunk<boolean> => (_dispatch, getState) =>
  getState().session.user !== null;

/**
 * Visits Sign-in, and resolves true if the action that waits for it should now go on. It never
 * goes on as another account than the one whose session ended.
 */
export function signInFirst(reason?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { ownerId } = getState().session;
    if (!(await visitSignIn(reason)) || !dispatch(isSignedIn())) return false;
    const isAnotherAccount = ownerId !== null && ownerId !== getState().session.ownerId;
    if (isAnotherAccount) showToast('This is another account, so nothing was sent');
    return !isAnotherAccount;
  };
}
