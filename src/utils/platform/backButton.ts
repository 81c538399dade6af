import { BackHandler, Platform } from 'react-native';
import type { Unsubscribe } from '../../types/platform';

/** Gives Android's Back to `handler` instead of the navigation. iOS has no such key. */
export function takeBackButton(handler: () => void): Unsubscribe | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
