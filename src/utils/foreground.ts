import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** iOS is `inactive` under a system prompt, which still counts as the foreground. */
export const isForeground = (): boolean => AppState.currentState !== 'background';

export function onForegroundChange(listener: (foreground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}

export const nextForeground = (): Promise<void> =>
  new Promise((resolve) => {
    const stop = onForegroundChange((foreground) => {
      if (!foreground) return;
      stop();
      resolve();
    });
  });

export const useForeground = (): boolean => useSyncExternalStore(onForegroundChange, isForeground);
