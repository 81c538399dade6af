import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR, MINUTE } from '../../core/time/durations';
import { parseConfig } from '../config';
import { Listener } from '../testing/client';
import { useCity } from '../testing/testCity';
import { AddressLimits } from './addressLimits';

const city = useCity({
  IP_REQUESTS_PER_MINUTE: '10',
  IP_CODES_PER_HOUR: '2',
  IP_SOCKETS: '2',
});

function from(address: string, path: string, body?: object) {
  return fetch(city.server.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'x-forwarded-for': address, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
}

function connectFrom(address: string): Promise<Listener | null> {
  const socket = io(city.server.url, {
    transports: ['websocket'],
    extraHeaders: { 'x-forwarded-for': address },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  return new Promise((resolve) =>
    socket
      .on('connect', () => resolve(new Listener(socket)))
      .on('connect_error', () => resolve(null)),
  );
}

it("refuses one address's requests past the limit, until the next minute", async () => {
  const statuses = [];
  for (let count = 0; count < 10; count += 1)
    statuses.push((await from('192.0.2.1', '/config')).status);
  expect(statuses).toEqual(Array(10).fill(200));

  const refused = await from('192.0.2.1', '/places?q=a');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
  expect((await from('192.0.2.2', '/config')).status).toBe(200);
  city.clock.advance(MINUTE);
  expect((await from('192.0.2.1', '/config')).status).toBe(200);
});

it('limits the codes sent for one address, and remembers the count over a restart', async () => {
  const ask = async (address: string) =>
    (await from(address, '/auth/code', { email: `${randomUUID()}@example.com` })).status;
  const statuses = await Promise.all([1, 2, 3].map(() => ask('192.0.2.3')));
  expect([statuses.sort(), city.mailer.codes.size]).toEqual([[204, 204, 429], 2]);

  await city.restart();
  expect([await ask('192.0.2.3'), await ask('192.0.2.4')]).toEqual([429, 204]);
  await city.pass(HOUR);
  expect(await city.context.db.selectFrom('codeRequests').selectAll().execute()).toEqual([]);
  expect(await ask('192.0.2.3')).toBe(204);
});

it("limits one address's sockets, and frees a place when one closes", async () => {
  const [first, second] = [await connectFrom('192.0.2.5'), await connectFrom('192.0.2.5')];
  expect([first && second, await connectFrom('192.0.2.5')]).toEqual([expect.any(Listener), null]);
  expect(await connectFrom('192.0.2.6')).not.toBeNull();
  first!.socket.close();
  const retry = () => (city.clock.advance(MINUTE), connectFrom('192.0.2.5'));
  await expect.poll(retry, { timeout: 20_000 }).not.toBeNull();
});

it("counts a socket's events as requests", async () => {
  const listener = await connectFrom('192.0.2.7');
  const answers = [];
  for (let count = 0; count < 10; count += 1)
    answers.push(await listener!.send('watch', { bbox: [0, 0, 1, 1] }));
  expect(answers.map(({ code }) => code)).toEqual([...Array(9).fill(undefined), 'RATE_LIMITED']);
});

it('by default lets 1,000 phones at one address open the app, reconnect twice and sign in', async () => {
  const limits = new AddressLimits({ ...city.context, config: parseConfig({}) });
  const address = '192.0.2.8';
  const refusals = [];
  // The earlier sockets stay counted, as a dead one does until it misses a ping.
  for (let connection = 0; connection < 3 * 1000; connection += 1) {
    const socket = Object.assign(new EventEmitter(), { remoteAddress: address });
    if (!limits.admitSocket({ socket, headers: {} } as never)) refusals.push('socket');
    for (let call = 0; call < 15; call += 1) refusals.push(limits.countRequest(address));
  }
  expect(refusals.filter(Boolean)).toEqual([]);
  for (let phone = 0; phone < 1000; phone += 1) await limits.countCodeRequest(address);
});
