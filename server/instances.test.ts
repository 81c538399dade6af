import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MINUTE } from '../core/time/durations';
import { transact } from './db/transact';
import { storePlaces } from './features/places/placeStore';
import { ok, type Client } from './testing/client';
import { boxAround, TestCity } from './testing/testCity';
import { createTestDatabase, POSTGRES_URL } from './testing/testDatabase';

const soon = <T>(read: () => T) => expect.poll(read, { timeout: 20_000, interval: 10 });

describe.skipIf(!POSTGRES_URL)('two instances on one PostgreSQL', () => {
  const settings = { LOG_LEVEL: 'silent', TRUST_PROXY: 'loopback', IP_CODES_PER_HOUR: '3' };
  const [a, b] = [new TestCity(settings), new TestCity(settings)] as const;
  const onB = (person: Client) => b.as(person.token!);
  const save = (person: Client, line: { id: string }) =>
    ok(person.put('/saved', { targetType: 'line', targetId: line.id, saved: true }));

  // They start, and so migrate, at the same time.
  beforeAll(async () => {
    a.database = b.database = await createTestDatabase();
    b.clock = a.clock;
    await Promise.all([a.start(), b.start()]);
  });
  afterAll(async () => {
    await b.server.close();
    await a.stop();
  });

  it('share pins and chat', async () => {
    const [line, listener] = [await a.line({ waitMin: 10 }), await b.guest.listen()];
    await listener.send('watch', { bbox: boxAround(line) });
    await listener.send('join line', { lineId: line.id });
    await ok(a.report(line, { waitMin: 30 }));
    await (
      await (await a.person()).listen()
    ).send('message', { id: randomUUID(), lineId: line.id, text: 'Hi' });

    await soon(() => listener.received('line').at(-1)?.estimateMin).toBe(20);
    await soon(() => listener.received('message')).toMatchObject([{ text: 'Hi' }]);
    expect(await b.pinsAround(line)).toEqual(await a.pinsAround(line));
  });

  it('make one place of a name given on both at once, and tell its saver once of a start', async () => {
    const [at, fan] = [a.spot(), await a.person()];
    const where = { place: { name: 'Gecko Grill', ...at }, ...at };
    const [{ place }, other] = await Promise.all([
      a.line(where),
      b.line({ ...where, title: 'Tacos' }),
    ]);
    expect(other.place.id).toBe(place.id);
    for (const { guest } of [a, b])
      await soon(async () => (await guest.get(`/places/${place.id}`)).body.lines).toHaveLength(2);

    await ok(fan.put('/saved', { targetType: 'place', targetId: place.id, saved: true }));
    const { id } = await b.line({ ...where, title: 'Brunch' });
    await soon(() => a.context.liveMap.pin(id)).toBeDefined();
    await Promise.all([a.pass(0), b.pass(0)]);
    expect(await a.inbox(fan)).toMatchObject([{ kind: 'line_started', targetId: id }]);
  });

  it('follow a save made elsewhere, and alert its owner once', async () => {
    const [line, fan] = [await a.line({ waitMin: 10 }), await a.person()];
    const listener = await onB(fan).listen();
    await save(fan, line);
    await soon(() => listener.received('changed')).toContain('saved');
    await listener.caughtUp();
    await ok(a.report(line, { waitMin: 50 }));

    await soon(() => listener.received('line').at(-1)?.estimateMin).toBe(30);
    await soon(() => listener.received('notification')).toHaveLength(1);
    await Promise.all([a.pass(0), b.pass(0)]);
    expect(await a.inbox(fan)).toMatchObject([{ kind: 'wait_changed' }]);
  });

  it('join asks made on both at once, and answer each asker once though both get a report', async () => {
    const [line, ada, bo] = [await a.line(), await a.person(), await b.person()];
    const openOn = async (city: TestCity) =>
      (await ok(city.guest.get(`/asks?bbox=${boxAround(line).join()}`))).asks;
    await Promise.all([ada, bo].map((asker) => ok(asker.post('/asks', { lineId: line.id }))));
    for (const city of [a, b]) await soon(() => openOn(city)).toMatchObject([{ askerCount: 2 }]);

    await Promise.all([a, b].map((city) => ok(city.report(line, { waitMin: 30 }))));
    for (const city of [a, b]) await soon(() => openOn(city)).toEqual([]);
    for (const asker of [ada, bo])
      expect(await a.inbox(asker)).toMatchObject([{ kind: 'ask_answered' }]);
  });

  it('tell a polling phone of an alert, and of its sign-out, that the other stored', async () => {
    const [line, fan] = [await a.line({ waitMin: 10 }), await a.person()];
    await save(fan, line);
    const phone = b.as((await ok(onB(fan).post('/alerts/token'))).token);
    const poll = async () => (await phone.get('/alerts')).body;
    expect(await poll()).toMatchObject({ notifications: [] });
    await ok(a.report(line, { waitMin: 50 }));
    await soon(poll).toMatchObject({ notifications: [{ kind: 'wait_changed' }] });
    await ok(fan.post('/auth/logout'));
    await soon(poll).toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  it('announce a live event once, though both notice it', async () => {
    const [event, fan] = [await a.event(), await a.person()];
    await ok(fan.put('/saved', { targetType: 'event', targetId: event.id, saved: true }));
    await Promise.all([a.pass(61 * MINUTE), b.pass(0)]);
    expect(await a.inbox(fan)).toMatchObject([{ kind: 'event_live' }]);
  });

  it('share imported places', async () => {
    const place = { id: randomUUID(), name: 'Zebu Tea', address: '', kind: '', ...a.spot() };
    await transact(a.context, (tx) => storePlaces(tx, [place]));
    await soon(async () => (await ok(b.guest.get('/places?q=zebu'))).places).toEqual([place]);
  });

  it('share a sign-out', async () => {
    const person = await a.person();
    const listener = await onB(person).listen();
    await ok(person.post('/auth/logout'));
    await soon(() => listener.socket.connected).toBe(false);
    expect((await onB(person).get('/me')).status).toBe(401);
  });

  it('share a suspension', async () => {
    const author = await a.person();
    const line = await b.line({ ...a.newLine() }, onB(author));
    await ok(
      (await a.moderator()).post('/moderation', {
        action: 'suspend',
        targetType: 'line',
        targetId: line.id,
      }),
    );
    await soon(async () => (await b.report(line, { waitMin: 5 }, onB(author))).status).toBe(403);
  });

  it('hold each limit between them', async () => {
    const [line, person] = [await a.line(), await a.person()];
    const accepted = async (send: (client: Client) => Promise<{ status: number }>) => {
      const clients = Array.from({ length: 12 }, (_, index) => (index % 2 ? person : onB(person)));
      const statuses = (await Promise.all(clients.map(send))).map(({ status }) => status);
      return statuses.filter((status) => status !== 429);
    };
    expect(await accepted((client) => a.report(line, { waitMin: 5 }, client))).toEqual([201]);
    expect(await accepted((client) => client.post('/lines', a.newLine()))).toEqual(
      Array(5).fill(201),
    );
    expect(
      await accepted((client) =>
        client.post('/auth/code', { email: `${randomUUID()}@example.com` }),
      ),
    ).toEqual([204, 204, 204]);
  });

  it('count every report of a crowd that reaches both at once', async () => {
    const line = await a.line();
    const crowd = await Promise.all(Array.from({ length: 40 }, () => a.person()));
    await Promise.all(
      crowd.map((person, n) => ok(a.report(line, { waitMin: 5 }, n % 2 ? person : onB(person)))),
    );
    for (const instance of [a, b]) {
      const shown = { reportCount: 41, reporterCount: 41 };
      await soon(() => instance.read(line)).toMatchObject(shown);
    }
  });

  it('catch up on what they missed while their connections were cut', async () => {
    const [line, person] = [await a.line(), await a.person()];
    await ok(onB(person).get('/me'));
    const listener = await b.guest.listen();
    // Written with no announcement, like a change whose notice was lost.
    await sql`update lines set title = 'Missed', version = version + 1 where id = ${line.id}`.execute(
      a.context.db,
    );
    await sql`delete from sessions where "userId" = ${person.id}`.execute(a.context.db);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`.execute(
      a.context.db,
    );

    for (const instance of [a, b])
      await soon(() => instance.pinsAround(line)).toMatchObject([{ title: 'Missed' }]);
    await soon(() => listener.socket.connected).toBe(false);
    await soon(async () => (await onB(person).get('/me')).status).toBe(401);
  });
});
