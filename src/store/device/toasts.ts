import { useSyncExternalStore } from 'react';

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

// Kept outside Redux, because a toast's action is a function.
let current: Toast | null = null;
let shown = 0;
const listeners = new Set<() => void>();

function publish(toast: Toast | null): void {
  current = toast;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Replaces whatever toast is showing. */
export function showToast(message: string, action?: Toast['action']): void {
  publish({ id: ++shown, message, action });
}

export const dismissToast = (): void => publish(null);

export const useToast = (): Toast | null => useSyncExternalStore(subscribe, () => current);
