import type { PushMessage, PushService, Notifier } from '../../types/platformPush';

const TEST_MESSAGE: PushMessage = {
  id: 'test',
  channel: 'saved',
  title: 'Notifications are on',
  body: 'This is how you will hear about your saved lines.',
};

export function createPush(notifier: Notifier): PushService {
  const { permission, requestPermission, openSettings, cancel, scheduledIds } = notifier;
  const messageListeners = new Set<(message: PushMessage) => void>();
  const openListeners = new Set<(path: string) => void>();
  /** A tap that came before the navigation was listening. */
  let waitingPath: string | undefined;

  function open(path: string): void {
    waitingPath = openListeners.size === 0 ? path : undefined;
    openListeners.forEach((listener) => listener(path));
  }

  async function openWaiting(): Promise<void> {
    const launchPath = await notifier.launchPath().catch(() => undefined);
    const path = waitingPath ?? launchPath;
    if (path) open(path);
  }

  async function show(message: PushMessage): Promise<void> {
    messageListeners.forEach((listener) => listener(message));
    if ((await permission(message.channel)) === 'granted') await notifier.display(message);
  }

  notifier.onTap(open);

  return {
    permission,
    requestPermission,
    openSettings,
    cancel,
    scheduledIds,
    show,
    showTest: () => show(TEST_MESSAGE),
    register: (token) => (token ? notifier.prepare() : notifier.clear()),
    async schedule(message, at) {
      await cancel(message.id);
      if (at > Date.now()) await notifier.displayAt(message, at);
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      void openWaiting();
      return () => openListeners.delete(listener);
    },
  };
}
