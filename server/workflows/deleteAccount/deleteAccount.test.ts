import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { plan, review, save, say, target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { northOf, useCity } from '../../testing/testCity';

const city = useCity();

async function wholeDatabase(): Promise<string> {
  const { db } = city.context;
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(
      tables.map(
        async ({ name }) => (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
      ),
    ),
  );
}

it('leaves nothing that names or places the person, and keeps what others rely on', async () => {
  const [leaver, other] = [await city.person('Leaving Soon'), await city.person('Staying')];
  const [own, line] = [await city.line({}, leaver), await city.line({}, other)];
  const [stood, home] = [northOf(line, 77.7), northOf(line, 888.8)];
  await ok(city.report(line, { waitMin: 50, ...stood }, leaver));
  await ok(leaver.patch('/me', { homeArea: home }));
  const event = await city.event({}, leaver);
  const theirs = await say(other, line, 'Hello');
  await say(leaver, line, 'Hello Staying');
  for (const write of [
    review(leaver, line),
    save(leaver, line),
    plan(leaver, [target('line', line)]),
    leaver.post('/flags', { ...target('line', line), reason: 'spam' }),
    leaver.post('/blocks', target('message', theirs)),
  ]) {
    await ok(write);
  }
  const [device, chat] = [await leaver.listen(), await other.listen()];
  await chat.send('join line', { lineId: line.id });

  expect((await leaver.delete('/me')).status).toBe(204);

  const stored = await wholeDatabase();
  expect(stored).toContain(other.email);
  for (const trace of [leaver.id, leaver.email, 'Leaving Soon', `${stood.lat}`, `${home.lat}`])
    expect(stored).not.toContain(trace);
  expect((await leaver.get('/me')).status).toBe(401);
  await expect.poll(() => device.socket.connected).toBe(false);
  expect((await chat.caughtUp()).received('message')).toMatchObject([
    { text: 'Hello Staying', authorName: 'Former user' },
  ]);
  expect(await city.read(line)).toMatchObject({
    estimateMin: 40,
    ratingCount: 0,
    reports: [{ authorName: 'Former user' }, { authorName: 'Staying' }],
  });
  expect([(await city.read(own)).status, (await other.get(`/events/${event.id}`)).status]).toEqual([
    'active',
    200,
  ]);
  expect((await ok((await city.moderator()).get('/moderation'))).items).toEqual([]);
});

it('deletes the messages too, when asked', async () => {
  const [line, leaver] = [await city.line(), await city.person()];
  await say(leaver, line, 'Goodbye');
  await ok(leaver.delete('/me?messages=delete'));
  expect((await ok(city.guest.get(`/lines/${line.id}/messages`))).messages).toEqual([]);
});
