import type { Unsubscribe } from '../../types/platform';

/** The parts of the Navigation API that are used here. TypeScript does not describe it yet. */
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
}

const handlers: (() => void)[] = [];

// Where the API is missing, or the browser lets no page hold Back, it leaves the screen as usual.
(window as { navigation?: EventTarget }).navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
  const latest = handlers.at(-1);
  if (!latest || navigationType !== 'traverse' || !userInitiated || !cancelable) return;
  event.preventDefault();
  latest();
});

/** Gives the browser's Back to `handler` instead of the navigation. */
export function takeBackButton(handler: () => void): Unsubscribe {
  handlers.push(handler);
  return () => void handlers.splice(handlers.lastIndexOf(handler), 1);
}
