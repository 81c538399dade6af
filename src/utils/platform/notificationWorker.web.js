/* global self */

// A tap brings an open copy of the app forward and tells it where to go, or else opens a new one.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});

async function open({ base, path = '' }) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = windows.find(({ url }) => new URL(url).pathname.startsWith(base));
  if (!app) return self.clients.openWindow(base + path);
  app.postMessage({ tappedPath: path });
  return app.focus();
}
