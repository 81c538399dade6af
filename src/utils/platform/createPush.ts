import type { PushMessage, PushService, Notifier } from '../../types/platformPush';

const TEST_MESSAGE: PushMessage = {
  id: 'test',
  channel: 'saved',
  title: 'Notifications are on',
  body: 'This is how you will hear about your saved lines.',
};

export function createPush(notifier: Notifier): PushService {
  const { prepare, display, displayAt, clear, onTap, launchPath, ...controls } = notifier;
  const messageListeners = new Set<(message: PushMessage) => void>();
  const openListeners = new Set<(path: string) => void>();
  /** A tap that came before the navigation was listening. */
  let waitingPath: string | undefined;
  let hasOpened = false;

  function open(path: string): void {
    hasOpened = true;
    waitingPath = openListeners.size === 0 ? path : undefined;
    openListeners.forEach((listener) => listener(path));
  }

  async function openWaiting(): Promise<void> {
    const launchedWith = await launchPath().catch(() => undefined);
    // On Android the launch names only the message. The tap's own event also names the button.
    const path = hasOpened ? waitingPath : launchedWith;
    if (path) open(path);
  }

  async function show(message: PushMessage): Promise<void> {
    messageListeners.forEach((listener) => listener(message));
    if ((await controls.permission(message.channel)) === 'granted') await display(message);
  }

  onTap(open);

  return {
    ...controls,
    show,
    showTest: () => show(TEST_MESSAGE),
    register: (token) => (token ? prepare() : clear()),
    async schedule(message, at) {
      await controls.cancel(message.id);
      if (at > Date.now()) await displayAt(message, at);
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
