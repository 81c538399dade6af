import { randomUUID } from 'node:crypto';
import { Server } from 'socket.io';
import { expect, it } from 'vitest';
import { ok } from '../testing/client';
import { useCity } from '../testing/testCity';
import { FanOut, SOCKETS_PER_TURN } from './fanOut';

const city = useCity();

it('gives others a turn between parts, keeps its order, and outlives a failure', async () => {
  const fanOut = new FanOut(new Server());
  const crowd = Array.from({ length: SOCKETS_PER_TURN + 1 }, (_, n) => `${n}`);
  const log: string[] = [];
  setImmediate(() => log.push('other work'));
  const outcomes = await Promise.allSettled([
    fanOut.send(crowd, () => log.push('first')),
    fanOut.send([], () => log.push('nobody')),
    fanOut.send(['1'], () => expect.unreachable()),
    fanOut.send(['1'], () => log.push('last')),
  ]);
  expect(log).toEqual(['first', 'other work', 'first', 'last']);
  expect(outcomes.map(({ status }) => status).indexOf('rejected')).toBe(2);
});

it('brings a message, its removal and an event to each of a crowd once', async () => {
  const [line, author] = [await city.line(), await city.person()];
  const crowd = await Promise.all(
    Array.from({ length: SOCKETS_PER_TURN + 10 }, async () => {
      const listener = await city.guest.listen();
      await listener.send('join line', { lineId: line.id });
      return listener;
    }),
  );
  const id = randomUUID();
  await (await author.listen()).send('message', { id, lineId: line.id, text: 'Hi' });
  await Promise.all([ok(author.delete(`/messages/${id}`)), city.event()]);

  await Promise.all(crowd.map((listener) => listener.caughtUp()));
  const counts = crowd.map((listener) =>
    (['message', 'removed', 'event'] as const).map((name) => listener.received(name).length).join(),
  );
  expect(new Set(counts)).toEqual(new Set(['1,1,1']));
});
