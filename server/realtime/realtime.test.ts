import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { LIMITS } from '../../core/contract/limits';
import { openRawSocket, textFrame } from '../testing/rawSocket';
import { useCity } from '../testing/testCity';

const city = useCity({ LOG_LEVEL: 'silent' });
const box = { bbox: [0, 0, 1, 1] };

it('answers an event that it does not know', async () => {
  const listener = await city.guest.listen();
  for (const event of ['wach', 'error'])
    expect((await listener.send(event, box)).code).toBe('NOT_FOUND');
});

it('closes a socket that sends too much at once', async () => {
  const listener = await city.guest.listen();
  await expect(listener.send('watch', 'x'.repeat(LIMITS.bodyBytes))).rejects.toThrow(
    'disconnected',
  );
});

it('queues only so many events behind a slow one', async () => {
  const listener = await (await city.person()).listen();
  await listener.caughtUp();
  let release!: (viewer: null) => void;
  vi.spyOn(city.context.sessions, 'viewerForHash').mockReturnValueOnce(
    new Promise((resolve) => (release = resolve)),
  );

  const slow = listener.send('flag', {
    targetType: 'line',
    targetId: crypto.randomUUID(),
    reason: 'spam',
  });
  const queued = Array.from({ length: 199 }, () => listener.send('watch', box));
  expect((await listener.send('watch', box)).code).toBe('RATE_LIMITED');
  release(null);
  await slow;
  expect(await Promise.all(queued)).toEqual(Array(199).fill({ ok: true }));
  expect(await listener.send('watch', box)).toEqual({ ok: true });
});

it('drops a client that asks and never reads', async () => {
  const socket = await openRawSocket(city.server.url);
  // Each is acknowledged with some 100 bytes. The system's buffers take a few megabytes first.
  const burst = Buffer.concat(Array(1000).fill(textFrame('421["watch"]')));
  for (let sent = 0; sent < 300 && !socket.destroyed; sent += 1) {
    await new Promise((resolve) => socket.write(burst, resolve));
    await nextTurn();
  }
  expect(socket.destroyed).toBe(true);
});

it('shows nothing as live while it is behind', async () => {
  const { changes } = city.context;
  const listener = await city.guest.listen();
  let catchUp!: () => void;
  const reloading = new Promise<void>((resolve) => (catchUp = resolve));
  changes.onResync(() => reloading);

  changes.fallBehind(new Error('A change was missed'));
  // This reason makes the client reconnect by itself.
  expect((await once(listener.socket as never, 'disconnect'))[0]).toBe('transport close');
  await expect(city.guest.listen()).rejects.toThrow();
  for (const path of ['/lines?bbox=0,0,1,1', '/health'])
    expect((await city.guest.get(path)).status).toBe(503);

  catchUp();
  await expect.poll(() => changes.isInStep, { timeout: 20_000 }).toBe(true);
  expect(await (await city.guest.listen()).send('watch', box)).toEqual({ ok: true });
});
