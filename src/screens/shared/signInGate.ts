import { StackActions } from '@react-navigation/native';
import { navigationRef } from './navigationRef';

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
