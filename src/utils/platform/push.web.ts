import type { Permission } from '../../types/platform';
import type { PushMessage } from '../../types/platformPush';
import { createPush } from './createPush';
import workerUrl from './notificationWorker.web.js?url&no-inline';

// Missing on plain HTTP, and in Safari on iOS until the app is added to the home screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;
// No page lies in this scope, which keeps the worker clear of the one that serves the app offline.
const scope = new URL('notifications/', new URL(workerUrl, window.location.href)).href;
/** Browsers fire a longer timeout at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;
const timers = new Map<string, number>();

async function permission(): Promise<Permission> {
  if (!supported) return 'blocked';
  const states = { granted: 'granted', denied: 'blocked', default: 'undetermined' } as const;
  return states[Notification.permission];
}

// Chrome on Android shows notifications only through a service worker.
async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(workerUrl, { scope });
  const starting = registration.installing ?? registration.waiting;
  while (!registration.active && starting && starting.state !== 'redundant') {
    await new Promise((changed) =>
      starting.addEventListener('statechange', changed, { once: true }),
    );
  }
  return registration;
}

async function display({ id, title, body, path, silent }: PushMessage): Promise<void> {
  const data = { base: import.meta.env.BASE_URL, path };
  await (await activeWorker()).showNotification(title, { tag: id, body, silent, data });
}

async function displayAt(message: PushMessage, at: number): Promise<void> {
  const wake = async (): Promise<void> => {
    if (Date.now() < at) return displayAt(message, at);
    timers.delete(message.id);
    if ((await permission()) === 'granted') await display(message);
  };
  timers.set(message.id, window.setTimeout(wake, Math.min(at - Date.now(), LONGEST_TIMEOUT_MS)));
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** Closes the shown notification with this id, or all of them. */
async function close(id?: string): Promise<void> {
  if ((await permission()) !== 'granted') return;
  const registration = await navigator.serviceWorker.getRegistration(scope);
  (await registration?.getNotifications({ tag: id }))?.forEach((shown) => shown.close());
}

export const push = createPush({
  permission,
  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return permission();
  },
  openSettings: null,
  async prepare() {
    if ((await permission()) === 'granted') await activeWorker();
  },
  display,
  displayAt,
  cancel,
  scheduledIds: async () => [...timers.keys()],
  withdraw: (id) => cancel(id).then(() => close(id)),
  showOngoing: async () => undefined,
  async clear() {
    [...timers.keys()].forEach(cancel);
    await close();
  },
  onTap(listener) {
    navigator.serviceWorker?.addEventListener('message', ({ data }) => {
      if (data?.tappedPath) listener(data.tappedPath);
    });
  },
  // A tap that starts the app opens the path's own address.
  launchPath: async () => undefined,
});
