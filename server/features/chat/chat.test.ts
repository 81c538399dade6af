import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LATEST_MESSAGES, messageSchema } from '../../../core/contract/chat';
import { MINUTE } from '../../../core/time/durations';
import { plan, review, say, target } from '../../testing/actions';
import { ok, type Answer, type Client } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

async function join(person: Client, line: { id: string }) {
  const listener = await person.listen();
  await listener.send('join line', { lineId: line.id });
  return listener;
}

const history = (line: { id: string }, query = '', as: Client = city.guest) =>
  ok(as.get(`/lines/${line.id}/messages${query}`));

it('gives the end of the chat to whoever joins, without what they may not see', async () => {
  const [line, reader, pest] = [await city.line(), await city.person(), await city.person()];
  for (let count = 0; count < LATEST_MESSAGES; count += 1) await say(reader, line, `Tip ${count}`);
  const [hidden, blocked] = [await say(pest, line, 'Buy my spot'), await say(pest, line, 'Hey')];
  const moderator = await city.moderator();
  await ok(moderator.post('/moderation', { action: 'hide', ...target('message', hidden) }));
  await ok(reader.post('/blocks', target('message', blocked)));

  const latest = async (person: Client) =>
    (await (await person.listen()).send('join line', { lineId: line.id, since: 0 })).messages;
  const newest = async (person: Client, count: number) =>
    (await history(line, '', person)).messages.reverse().slice(0, count);
  expect(await latest(city.guest)).toEqual(await newest(city.guest, LATEST_MESSAGES));
  expect(await latest(reader)).toEqual(await newest(reader, LATEST_MESSAGES - 1));
});

it('gives a later joiner the chat as it has changed since the last', async () => {
  const [line, author] = [await city.line(), await city.person()];
  const latest = async () =>
    (await (await city.guest.listen()).send('join line', { lineId: line.id, since: 0 })).messages;
  expect(await latest()).toEqual([]);
  const { id } = await say(author, line, 'Cash only');
  expect(await latest()).toMatchObject([{ text: 'Cash only' }]);
  await ok(author.patch(`/messages/${id}`, { text: 'Cards too' }));
  expect(await latest()).toMatchObject([{ text: 'Cards too' }]);
  await ok(author.patch('/me', { displayName: 'Late Bialy' }));
  expect(await latest()).toMatchObject([{ authorName: 'Late Bialy' }]);
  await ok(author.delete(`/messages/${id}`));
  expect(await latest()).toEqual([]);
});

it('delivers a message, its edit and its deletion to that chat alone', async () => {
  const [line, author] = [await city.line(), await city.person('Early Knish')];
  const [own, guest, elsewhere] = [
    await join(author, line),
    await join(city.guest, line),
    await join(city.guest, await city.line()),
  ];

  const sent = await say(author, line, ' Moving fast now ');
  expect(messageSchema.parse(sent)).toEqual(sent);
  expect(sent).toMatchObject({ text: 'Moving fast now', authorName: 'Early Knish', mine: true });
  const edited = await ok(author.patch(`/messages/${sent.id}`, { text: 'Slow again' }));
  await ok(author.delete(`/messages/${sent.id}`));

  expect((await own.caughtUp()).received('message')).toEqual([sent, edited]);
  expect((await guest.caughtUp()).received('message')).toEqual(
    [sent, edited].map((message) => ({ ...message, mine: false })),
  );
  expect(guest.received('removed')).toEqual([target('message', sent)]);
  expect((await elsewhere.caughtUp()).received('message')).toEqual([]);
});

it('keeps one copy after any retry, and none after a deletion', async () => {
  const [line, author, id] = [await city.line(), await city.person(), randomUUID()];
  const [first, second] = await Promise.all([
    say(author, line, 'Hello', id),
    say(author, line, 'Hello', id),
  ]);
  await city.restart();
  expect([second, await say(author, line, 'Hello', id)]).toEqual([first, first]);
  expect((await say(author, line, 'Goodbye', id)).code).toBe('CONFLICT');
  expect((await history(line)).messages).toHaveLength(1);

  await ok(author.delete(`/messages/${id}`));
  expect((await say(author, line, 'Hello', id)).code).toBe('NOT_FOUND');
  expect((await history(line)).messages).toEqual([]);
});

it('takes ten messages a minute across all lines, in the order sent', async () => {
  const [lines, author] = [[await city.line(), await city.line()], await city.person()];
  const listener = await author.listen();
  const answers = await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      listener.send('message', {
        id: randomUUID(),
        lineId: lines[index % 2]!.id,
        text: `${index}`,
      }),
    ),
  );
  expect(answers.at(-1)).toMatchObject({ code: 'RATE_LIMITED', retryAfterSec: 60 });
  expect((await history(lines[0]!)).messages.map(({ text }) => text)).toEqual([
    '0',
    '2',
    '4',
    '6',
    '8',
  ]);
  expect((await say(author, lines[0]!, '0', answers[0].id)).id).toBe(answers[0].id);
  city.clock.advance(MINUTE);
  expect((await say(author, lines[0]!, 'Again')).text).toBe('Again');
});

it.each(['', '\u200b', 'x'.repeat(501)])('refuses the text %j', async (text) => {
  expect(Object.keys((await say(await city.person(), await city.line(), text)).fields)).toEqual([
    'text',
  ]);
});

it('pages back from the latest, and forward from any message', async () => {
  const [line, author] = [await city.line(), await city.person()];
  const listener = await author.listen();
  const ids: string[] = [];
  for (let index = 0; index < 55; index += 1) {
    city.clock.advance(MINUTE);
    ids.push(
      (await listener.send('message', { id: randomUUID(), lineId: line.id, text: `${index}` })).id,
    );
  }
  const page = async (query: string) => {
    const { messages, hasMore } = await history(line, query);
    return [messages.map(({ id }) => id), hasMore];
  };
  expect(await page('')).toEqual([ids.slice(5), true]);
  expect(await page(`?before=${ids[5]}`)).toEqual([ids.slice(0, 5), false]);
  expect(await page(`?after=${ids[1]}`)).toEqual([ids.slice(2, 52), true]);
  expect(await page(`?after=${ids[54]}`)).toEqual([[], false]);
});

it('notifies someone who is named, if they have posted there and want to know', async () => {
  const line = await city.line();
  const [author, named, stranger, quiet] = await Promise.all(
    ['Author', 'Zoë Q', 'Stranger', 'Quiet'].map((name) => city.person(name)),
  );
  for (const person of [named!, quiet!]) await say(person, line, 'Here');
  await ok(quiet!.patch('/me', { notifyReplies: false }));
  await say(author!, line, '@ZOË q, Stranger, Quiet, Author: how long?');

  expect(await city.inbox(named!)).toMatchObject([
    {
      kind: 'mention',
      targetId: line.id,
      text: 'Author: @ZOË q, Stranger, Quiet, Author: how long?',
    },
  ]);
  for (const person of [author, stranger, quiet]) expect(await city.inbox(person!)).toEqual([]);
});

it('mentions someone who only reported or reviewed', async () => {
  const line = await city.line();
  const [reporter, reviewer] = [await city.reporter(line, 'Rita'), await city.person('Vera')];
  await ok(plan(reviewer, [{ ...target('line', line), checkedIn: true }]));
  await ok(review(reviewer, line));
  await say(await city.person(), line, 'Rita, Vera: was it worth it?');
  for (const person of [reporter, reviewer])
    expect(await city.inbox(person)).toMatchObject([{ kind: 'mention' }]);
});

type Scene = { author: Client; reader: Client; path: string; item: object };
it.each<[string, (scene: Scene) => Promise<Answer>, string[]]>([
  ['reworded', ({ author, path }) => author.patch(path, { text: 'Bye Ines' }), ['Abe: Bye Ines']],
  ['renamed', ({ author }) => author.patch('/me', { displayName: 'Al' }), ['Al: Hi Ines']],
  ['edited away', ({ author, path }) => author.patch(path, { text: 'Hi all' }), []],
  ['deleted', ({ author, path }) => author.delete(path), []],
  ['blocked', ({ reader, item }) => reader.post('/blocks', item), []],
  [
    'hidden',
    async ({ item }) => (await city.moderator()).post('/moderation', { action: 'hide', ...item }),
    [],
  ],
  ['left by its author', ({ author }) => author.delete('/me'), []],
  ['erased with its author', ({ author }) => author.delete('/me?messages=delete'), []],
])('a mention follows a message that is %s, on an open screen too', async (_, change, texts) => {
  const line = await city.line();
  const [author, reader] = [await city.person('Abe'), await city.reporter(line, 'Ines')];
  const message = await say(author, line, 'Hi Ines');
  const device = await reader.listen();
  await ok(
    change({ author, reader, path: `/messages/${message.id}`, item: target('message', message) }),
  );
  expect(await ok(reader.get('/notifications'))).toMatchObject({
    notifications: texts.map((text) => ({ text })),
    unreadCount: texts.length,
  });
  expect((await device.caughtUp()).received('changed')).toContain('notifications');
});

it('shows a new display name in chats and review lists that are open', async () => {
  const [line, author] = [await city.line(), await city.person('Before')];
  const { id } = await say(author, line, 'Hello');
  await ok(city.report(line, { waitMin: 5 }, author));
  await ok(review(author, line));
  const listener = await join(city.guest, line);
  await ok(author.patch('/me', { displayName: 'After' }));
  await expect.poll(() => listener.received('review')).toMatchObject([{ authorName: 'After' }]);
  expect((await listener.caughtUp()).received('message')).toMatchObject([
    { id, authorName: 'After' },
  ]);
});

it("hides a blocked person's words, but not their wait, until they are unblocked", async () => {
  const [line, reader, pest] = [
    await city.line(),
    await city.person('Reader'),
    await city.person('Pest'),
  ];
  await say(reader, line, 'Hi');
  await city.report(line, { waitMin: 60, note: 'Rude' }, pest);
  await ok(review(pest, line));
  const listener = await join(reader, line);
  const first = await say(pest, line, 'Rude');

  const block = await ok(reader.post('/blocks', target('message', first)));
  expect(await ok(reader.get('/blocks'))).toEqual({
    blocks: [{ id: block.id, displayName: 'Pest' }],
  });
  await say(pest, line, 'Rude to Reader');
  expect((await listener.caughtUp()).received('message')).toHaveLength(1);
  expect((await history(line, '', reader)).messages).toMatchObject([{ text: 'Hi' }]);
  expect(await city.read(line, reader)).toMatchObject({
    estimateMin: 45,
    reports: [{ note: null }, {}],
  });
  expect([
    (await ok(reader.get(`/lines/${line.id}/reviews`))).reviews,
    await city.inbox(reader),
  ]).toEqual([[], []]);

  await ok(reader.delete(`/blocks/${block.id}`));
  expect((await history(line, '', reader)).messages).toHaveLength(3);
});

it('holds no message against its author that was stamped while the clock ran ahead', async () => {
  const [line, ada] = [await city.line(), await city.person()];
  city.clock.advance(60 * MINUTE);
  for (let sent = 0; sent < 10; sent++) await say(ada, line, 'Early');
  city.clock.advance(-60 * MINUTE);
  expect(await say(ada, line, 'On time')).toMatchObject({ text: 'On time' });
});
