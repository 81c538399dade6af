// What each kind of work costs in processor time, for docs/scaling.md. Linux only.
import assert from 'node:assert/strict';
import type { IncomingMessage } from 'node:http';
import { postgresTime, processorTime } from '../scripts/processorTime';
import { systemClock } from '../server/adapters/clock';
import { parseConfig } from '../server/config';
import type { AppContext } from '../server/context';
import { AddressLimits } from '../server/http/addressLimits';
import { ok, type Listener } from '../server/testing/client';
import { Crowd } from './support/crowd';
import { Lab } from './support/lab';
import { message, report, type LineSpot } from './support/writes';

const [USERS, LINES, CALLS, AT_ONCE, WATCHERS] = [1000, 100, 1000, 8, 500];
const BOX = [-74, 40.6, -73.9, 40.8];

async function repeat(count: number, call: (index: number) => Promise<unknown>): Promise<void> {
  let next = 0;
  const work = async (): Promise<void> => {
    while (next < count) await call(next++);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

for (const TRUST_PROXY of ['', 'loopback']) {
  const context = {
    clock: systemClock,
    config: parseConfig({ TRUST_PROXY, IP_REQUESTS_PER_MINUTE: '1e9' }),
  };
  const limits = new AddressLimits(context as AppContext);
  const requests = Array.from({ length: 200_000 }, (_, index) => {
    const address = `10.0.${index % 100}.${index % 251}`;
    return TRUST_PROXY
      ? { socket: { remoteAddress: '127.0.0.1' }, headers: { 'x-forwarded-for': address } }
      : { socket: { remoteAddress: address }, headers: {} };
  });
  const before = process.cpuUsage();
  for (const request of requests)
    limits.countRequest(limits.addressOf(request as unknown as IncomingMessage));
  const cost = process.cpuUsage(before).user / requests.length;
  console.log(
    `Per-address limit, ${TRUST_PROXY ? 'behind a proxy' : 'direct'}: ${cost.toFixed(1)} µs`,
  );
}

const lab = await Lab.open(USERS);
try {
  const city = await lab.city('PostgreSQL');
  const server = await lab.serve(city.store);
  const crowd = new Crowd(city, [server]);
  await crowd.openLines(LINES);
  const times = (): number[] => [
    processorTime(server.process.child.pid ?? 0),
    postgresTime(lab.postgres),
  ];

  async function measure(name: string, count: number, work: () => Promise<unknown>): Promise<void> {
    const before = times();
    await work();
    const [node, database] = times().map((time, at) =>
      Math.round((1000 * (time - (before[at] ?? 0))) / count),
    );
    console.log(`${name}: ${node} µs in the server, ${database} µs in PostgreSQL`);
  }

  const lineAt = (index: number): LineSpot => crowd.lines[index % LINES] as LineSpot;
  let reports = USERS;
  const sendReport = async (): Promise<void> => {
    const [round, user] = [Math.floor(reports / USERS), reports++ % USERS];
    const { status } = await report(lineAt(round + user), 30).send(server.as(city.tokens[user]));
    assert.equal(status, 201);
  };
  const calls: Record<string, (index: number) => Promise<unknown>> = {
    Report: sendReport,
    'Map view of 100 pins, gzipped': () => ok(server.guest.get(`/lines?bbox=${BOX}`)),
    Search: (index) => ok(server.guest.get(`/places?q=${'pizza bagel'.slice(0, 2 + (index % 9))}`)),
    'Line detail, signed in': (index) =>
      ok(server.as(city.tokens[index]).get(`/lines/${lineAt(index).id}`)),
    'Connecting and sending a message': (index) =>
      message(lineAt(index)).send(server.as(city.tokens[index])),
  };
  for (const [name, call] of Object.entries(calls)) {
    // The first pass warms the compiler and the session cache.
    await repeat(CALLS, call);
    await measure(name, CALLS, () => repeat(CALLS, call));
  }

  const watchers: Listener[] = [];
  const { heapUsed } = await server.memory();
  await repeat(WATCHERS, async () => {
    const listener = await server.guest.listen();
    watchers.push(listener);
    await listener.send('watch', { bbox: BOX });
  });
  console.log(
    `Socket: ${Math.round(((await server.memory()).heapUsed - heapUsed) / WATCHERS / 1000)} kB of heap`,
  );
  await measure('Pin pushed to one socket', LINES * WATCHERS, async () => {
    for (let sent = 0; sent < LINES; sent += 1) await sendReport();
    await Promise.all(watchers.map((watcher) => watcher.caughtUp()));
  });
  for (const { socket } of watchers) socket.close();
} finally {
  await lab.close();
}
