import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { moderationPageSchema } from '../../../core/contract/moderation';
import type { TargetType } from '../../../core/contract/targets';
import { HOUR, MINUTE } from '../../../core/time/durations';
import * as namesMigration from '../../db/migrations/0005-names';
import { setRole } from '../../features/account/editAccount';
import { plan, review, save, savedItems, say, target } from '../../testing/actions';
import { ok, type Answer, type Client } from '../../testing/client';
import { boxAround, useCity, type Person } from '../../testing/testCity';

const city = useCity();
const act = async (action: string, item: object, fields = {}) =>
  (await city.moderator()).post('/moderation', { action, ...item, ...fields });
const flag = async (item: object, reason = 'spam', by?: Client) =>
  (by ?? (await city.person())).post('/flags', { ...item, reason });

async function queued({ targetId }: { targetId: string }, view = 'pending') {
  const page = await ok((await city.moderator()).get(`/moderation?view=${view}`));
  return moderationPageSchema.parse(page).items.find((item) => item.targetId === targetId);
}

describe('flags', () => {
  it('count once for each person, and never on their own item', async () => {
    const [owner, person] = [await city.person(), await city.person()];
    const item = target('line', await city.line({}, owner));
    const statuses = [
      await flag(item, 'wrong', person),
      await flag(item, 'spam', person),
      await flag(item, 'spam', owner),
    ].map(({ status }) => status);
    expect(statuses).toEqual([201, 200, 403]);
    expect(
      await (await (await city.person()).listen()).send('flag', { ...item, reason: 'wrong' }),
    ).toEqual({ ok: true });
    await flag(item, 'duplicate');
    expect(await queued(item)).toMatchObject({
      count: 3,
      reasons: ['wrong', 'duplicate'],
      reasonCounts: { wrong: 2, duplicate: 1 },
      excerpt: expect.stringMatching(/^Croissant drop · Corner Bakery · Near /),
    });
  });

  it('hide a line at five, until it is restored, and then need an edit to be raised again', async () => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    const item = target('line', line);
    const map = await city.guest.listen();
    await map.send('watch', { bbox: boxAround(line) });
    const people = await Promise.all(Array.from({ length: 5 }, () => city.person()));
    await Promise.all(people.slice(1).map((person) => flag(item, 'spam', person)));
    expect(await city.pinsAround(line)).toHaveLength(1);
    await flag(item, 'spam', people[0]);

    expect([
      await city.pinsAround(line),
      (await city.guest.get(`/lines/${line.id}`)).status,
      (await city.report(line, { waitMin: 5 })).status,
    ]).toEqual([[], 404, 404]);
    expect((await city.read(line, owner)).status).toBe('hidden');
    for (const view of ['pending', 'hidden'])
      expect(await queued(item, view)).toMatchObject({ hidden: true, count: 5 });
    await expect.poll(() => map.received('removed')).toEqual([item]);

    await ok(act('restore', item));
    await expect.poll(() => map.received('line')).toMatchObject([{ status: 'active' }]);
    expect(await flag(item, 'spam', people[0])).toMatchObject({
      status: 200,
      body: { alreadyDecided: true },
    });
    expect([await queued(item), await queued(item, 'hidden')]).toEqual([undefined, undefined]);
    await ok(owner.patch(`/lines/${line.id}`, { title: 'Buy followers' }));
    expect((await flag(item, 'spam', people[0])).status).toBe(201);
  });

  it('show a moderator each wording that was flagged, and the present one', async () => {
    const [line, author, reader] = [await city.line(), await city.person(), await city.person()];
    const item = target('message', await say(author, line, 'Rude'));
    const edit = (text: string) => ok(author.patch(`/messages/${item.targetId}`, { text }));
    await ok(flag(item, 'offensive', reader));
    expect(await queued(item)).toMatchObject({ excerpt: 'Rude', edits: [] });
    await edit('Ruder');
    expect(await ok(flag(item, 'offensive', reader))).toEqual({ ok: true });
    await edit('Lovely day');
    const shown = { count: 1, excerpt: 'Rude', edits: ['Ruder', 'Lovely day'] };
    expect(await queued(item)).toMatchObject(shown);
    await ok(act('hide', item));
    expect(await queued(item, 'hidden')).toMatchObject(shown);
  });

  it('leave the queue with the item', async () => {
    const [line, author] = [await city.line(), await city.person()];
    const item = target('message', await say(author, line, 'Spam'));
    await ok(flag(item));
    await ok(author.delete(`/messages/${item.targetId}`));
    expect([await queued(item), (await flag(item)).status]).toEqual([undefined, 404]);
  });
});

describe('hiding', () => {
  it('takes a report out of the estimate, and restoring puts it back', async () => {
    const line = await city.line({ waitMin: 10 });
    city.clock.advance(MINUTE);
    const item = target('report', (await ok(city.report(line, { waitMin: 600 }))).reports[0]);
    await ok(act('hide', item));
    expect(await city.read(line)).toMatchObject({
      estimateMin: 10,
      lastReportAt: line.lastReportAt,
      reports: [{ waitMin: 10 }],
    });
    expect(await queued(item, 'hidden')).toMatchObject({ excerpt: '600 min', lineId: line.id });
    await ok(act('restore', item));
    expect((await city.read(line)).estimateMin).toBe(305);
  });

  it('leaves a message, review or event for its author alone, and tells open screens', async () => {
    const line = await city.line();
    const author = await city.reporter(line);
    const event = await city.event({}, author);
    const items = [
      target('message', await say(author, line, 'Rude')),
      target('review', await ok(review(author, line))),
      target('event', event),
    ];
    const listener = await city.guest.listen();
    await listener.send('join line', { lineId: line.id });
    for (const item of items) await ok(act('hide', item));
    expect((await listener.caughtUp()).received('removed')).toEqual(items);

    const seenBy = async (reader: Client) => [
      (await ok(reader.get(`/lines/${line.id}/messages`))).messages,
      (await ok(reader.get(`/lines/${line.id}/reviews`))).reviews,
      (await reader.get(`/events/${event.id}`)).body,
    ];
    expect(await seenBy(city.guest)).toMatchObject([[], [], { code: 'NOT_FOUND' }]);
    expect(await seenBy(author)).toMatchObject([
      [{ hidden: true }],
      [{ hidden: true }],
      { status: 'hidden' },
    ]);
    expect((await city.read(line)).ratingCount).toBe(0);
  });
});

it('ends a line or a live event, and nothing else', async () => {
  const [line, event] = [await city.line(), await city.event()];
  expect((await act('end', target('event', event))).status).toBe(409);
  expect((await act('end', target('report', line.reports[0]!))).status).toBe(400);
  city.clock.advance(1.5 * HOUR);
  await ok(act('end', target('line', line)));
  await ok(act('end', target('event', event)));
  city.clock.advance(1);
  expect([
    (await city.read(line)).status,
    (await ok(city.guest.get(`/events/${event.id}`))).status,
  ]).toEqual(['ended', 'past']);
});

it('offers a moderator only the actions that would be accepted', async () => {
  const moderator = await city.moderator();
  const offered = async (item) =>
    (await ok(moderator.get(`/moderation/item?${new URLSearchParams(item)}`))).actions.join(' ');
  const line = target('line', await city.line());
  const upcoming = target('event', await city.event({}, moderator));
  expect([await offered(line), await offered(upcoming)]).toEqual([
    'hide merge end suspend undo',
    'hide',
  ]);
  await ok(act('end', line));
  await ok(flag(line));
  expect(await offered(line)).toBe('restore hide merge suspend undo');
  await ok(act('hide', line));
  await ok(act('suspend', line));
  expect(await offered(line)).toBe('restore merge reinstate undo');
});

it('suspends an author at once, on sockets that are already open too', async () => {
  const [line, author] = [await city.line(), await city.person()];
  const item = target('message', await say(author, line, 'Spam'));
  const listener = await author.listen();
  await ok(act('suspend', item));
  expect((await listener.send('flag', { ...target('line', line), reason: 'spam' })).message).toBe(
    'This account is suspended',
  );
  await ok(act('reinstate', item));
  expect((await city.report(line, { waitMin: 5 }, author)).status).toBe(201);
});

describe('a merge', () => {
  it('moves reports, chat, reviews, saves and stops, and recomputes the line', async () => {
    const [from, into] = [await city.line({ waitMin: 90 }), await city.line({ waitMin: 10 })];
    const [both, fan] = [await city.reporter(from), await city.person()];
    await city.report(into, { waitMin: 30 }, both);
    await say(both, from, 'Hello');
    await ok(review(both, into, { stars: 1 }));
    city.clock.advance(MINUTE);
    await ok(review(both, from, { stars: 5 }));
    await save(both, into, { note: 'Here' });
    await save(both, from, { note: 'There', alertUnderMin: 10 });
    await save(fan, from);
    const { id } = await ok(
      plan(both, [{ ...target('line', from), checkedIn: true }, target('line', into)]),
    );
    const device = await (await fan.listen()).caughtUp();

    await ok(act('merge', target('line', from), { intoId: into.id }));

    expect(await city.read(from)).toMatchObject({
      id: into.id,
      estimateMin: 30,
      reportCount: 4,
      ratingCount: 1,
      ratingAvg: 5,
    });
    expect(await city.pinsAround(from)).toEqual([]);
    expect((await ok(fan.get(`/lines/${into.id}/messages`))).messages).toMatchObject([
      { text: 'Hello' },
    ]);
    expect(await savedItems(both)).toMatchObject([
      { targetId: into.id, note: 'Here · There', alertUnderMin: 10 },
    ]);
    expect(await ok(both.get(`/itineraries/${id}`))).toMatchObject({
      version: 2,
      stops: [{ targetId: into.id, checkedIn: true }],
    });
    await expect
      .poll(() => device.received('removed'))
      .toEqual([{ ...target('line', from), intoId: into.id }]);

    expect((await ok(city.report({ ...into, id: from.id }, { waitMin: 30 }))).id).toBe(into.id);
    await expect
      .poll(() => device.received('line').at(-1))
      .toMatchObject({ id: into.id, reportCount: 5 });
    await ok(save(fan, from, { saved: false }));
    expect(await savedItems(fan)).toEqual([]);
  });

  it("keeps a person's other review, every alert, and a joined note that can be edited", async () => {
    const [from, into] = [await city.line(), await city.line()];
    const person = await city.reporter(from);
    await ok(city.report(into, { waitMin: 30 }, person));
    const earlier = await ok(review(person, into, { stars: 1, text: 'Earlier' }));
    city.clock.advance(MINUTE);
    await ok(review(person, from, { stars: 5, text: 'Later' }));
    await save(person, into, { note: 'a'.repeat(140), muted: true, alertUnderMin: 10 });
    await save(person, from, { note: 'b'.repeat(140), alertUnderMin: 20 });
    await ok(act('merge', target('line', from), { intoId: into.id }));

    expect((await ok(person.get('/me/reviews'))).reviews).toMatchObject([
      { text: 'Later', superseded: false },
      { text: 'Earlier', superseded: true, hidden: false, lineId: into.id },
    ]);
    for (const reader of [person, city.guest])
      expect((await ok(reader.get(`/lines/${into.id}/reviews`))).reviews).toMatchObject([
        { text: 'Later' },
      ]);
    expect((await act('restore', target('review', earlier))).status).toBe(404);
    await ok(person.delete(`/reviews/${earlier.id}`));
    expect(await city.read(into)).toMatchObject({ ratingCount: 1, ratingAvg: 5 });

    const [saved] = await savedItems(person);
    expect(saved).toMatchObject({ muted: false, alertUnderMin: 20 });
    const note = `${saved.note}, and more`;
    expect((await ok(save(person, into, { note }))).item.note).toHaveLength(293);
  });

  it('follows a chain, and refuses itself, a cycle and a hidden target', async () => {
    const [a, b, c, hidden] = [
      await city.line(),
      await city.line(),
      await city.line(),
      await city.line(),
    ];
    const merge = async (from, into) =>
      (await act('merge', target('line', from), { intoId: into.id })).status;
    await act('hide', target('line', hidden));
    expect([
      await merge(a, a),
      await merge(a, hidden),
      await merge(a, b),
      await merge(b, a),
      await merge(b, c),
      await merge(a, c),
    ]).toEqual([400, 404, 200, 400, 200, 404]);
    expect(await city.read(a)).toMatchObject({ id: c.id, reportCount: 3 });
  });
});

describe('the word filter', () => {
  const SLUR = 'f4ggot';
  const AMBIGUOUS = 'Cock & Bull';

  /** Posts the words in one field. It gives the answer's body, and what a case would be about. */
  type Post = (words: string, person: Person) => Promise<[Answer['body'], { id: string }?]>;
  const bodyOf = async (answer: Promise<Answer>): ReturnType<Post> => [(await answer).body];
  const ownReview = async (person: Person, fields: object) =>
    review(person, await city.line({}, person), fields);

  const writes: [TargetType, string, string, Post][] = [
    [
      'line',
      'new',
      'place.name',
      (name, person) => {
        const at = city.spot();
        return bodyOf(person.post('/lines', city.newLine({ place: { name, ...at } }, at)));
      },
    ],
    [
      'line',
      'edited',
      'description',
      async (description, person) =>
        bodyOf(person.patch(`/lines/${(await city.line({}, person)).id}`, { description })),
    ],
    [
      'report',
      'new',
      'note',
      async (note, person) => {
        const id = randomUUID();
        return [
          (await city.report(await city.line(), { id, waitMin: 5, note }, person)).body,
          { id },
        ];
      },
    ],
    [
      'report',
      'edited',
      'note',
      async (note, person) => {
        const [report] = (await city.line({}, person)).reports;
        return [(await person.patch(`/reports/${report!.id}`, { note })).body, report];
      },
    ],
    [
      'event',
      'new',
      'title',
      (title, person) => bodyOf(person.post('/events', city.newEvent({ title }))),
    ],
    [
      'event',
      'edited',
      'place.address',
      async (address, person) => {
        const { id } = await city.event({}, person);
        return bodyOf(
          person.patch(`/events/${id}`, { place: { name: 'The lot', address, ...city.spot() } }),
        );
      },
    ],
    [
      'message',
      'new',
      'text',
      async (text, person) => [await say(person, await city.line(), text)],
    ],
    [
      'message',
      'edited',
      'text',
      async (text, person) => {
        const { id } = await say(person, await city.line(), 'Hello');
        return bodyOf(person.patch(`/messages/${id}`, { text }));
      },
    ],
    ['review', 'new', 'text', (text, person) => bodyOf(ownReview(person, { text }))],
    [
      'review',
      'edited',
      'text',
      async (text, person) => {
        const { id } = await ok(ownReview(person, {}));
        return bodyOf(person.patch(`/reviews/${id}`, { text }));
      },
    ],
    [
      'name',
      'edited',
      'displayName',
      (displayName, person) => bodyOf(person.patch('/me', { displayName })),
    ],
  ];

  it.each(writes)('screens each %s, %s, by its %s', async (targetType, _, field, post) => {
    const [refusal] = await post(`You ${SLUR}`, await city.person());
    expect(refusal.fields).toEqual({ [field]: `“${SLUR}” is not allowed here` });

    const [body, item = body] = await post(AMBIGUOUS, await city.person());
    expect(await queued(target(targetType, item))).toMatchObject({
      targetType,
      cause: 'words',
      hidden: false,
      excerpt: expect.stringContaining(AMBIGUOUS),
    });
    await ok(act('restore', target(targetType, item)));
  });

  it('leaves no trace of a refused line, and does not judge a place picked from search', async () => {
    const [person, at] = [await city.person(), city.spot()];
    await person.post('/lines', city.newLine({ title: 'Shitty wait' }, at));
    expect(await city.pinsAround(at)).toEqual([]);

    const place = { id: randomUUID(), name: 'Shitty Pizza', address: '', kind: '', ...at };
    await city.context.db
      .insertInto('places')
      .values({ ...place, source: 'pin' })
      .execute();
    await ok(person.post('/lines', city.newLine({ place: undefined, placeId: place.id }, at)));
  });

  it('lets swearing into a chat, and takes a refused message again once it is reworded', async () => {
    const [line, person, id] = [await city.line(), await city.person(), randomUUID()];
    await say(person, line, SLUR, id);
    const message = await say(person, line, 'This fucking line', id);
    expect((await ok(city.guest.get(`/lines/${line.id}/messages`))).messages).toMatchObject([
      { id, text: 'This fucking line' },
    ]);
    expect(await queued(target('message', message))).toBeUndefined();
  });
});

describe('a display name', () => {
  it('cannot pose as staff', async () => {
    const { body } = await (await city.person()).patch('/me', { displayName: 'Mο\u200bderator' });
    expect(body.fields.displayName).toMatch(/mistaken for an official one/);
  });

  it('that posed before the rule is replaced by the upgrade, which also drops overrides', async () => {
    const [poser, honest] = [await city.person(), await city.person('علی\u200cرضا')];
    const line = await city.line({}, poser);
    const { db } = city.context;
    await db
      .updateTable('users')
      .set({ displayName: 'Admin' })
      .where('id', '=', poser.id)
      .execute();
    const place = JSON.stringify({ ...line.place, name: '\u202eyrekaB' });
    await db
      .updateTable('lines')
      .set({ title: 'Tea\u2067', place })
      .where('id', '=', line.id)
      .execute();

    await namesMigration.up(db as never);
    await city.restart();
    expect(await city.read(line)).toMatchObject({
      title: 'Tea',
      place: { name: 'yrekaB' },
      reports: [{ authorName: expect.stringMatching(/^New Yorker \d+$/) }],
    });
    expect((await ok(honest.get('/me'))).displayName).toBe('علی\u200cرضا');
  });

  it('is replaced when a moderator hides it, and leaves the queue', async () => {
    const person = await city.person('Big Dick');
    const item = target('name', person);
    await ok(act('hide', item));
    expect((await ok(person.get('/me'))).displayName).toMatch(/^\w+ \w+ \d+$/);
    expect([await queued(item), await queued(item, 'hidden')]).toEqual([undefined, undefined]);
  });
});

it("marks a moderator's words for as long as they have the role", async () => {
  const [line, moderator] = [await city.line(), await city.moderator()];
  await ok(city.report(line, { waitMin: 30, note: 'Keep the door clear' }, moderator));
  await ok(review(moderator, line));
  await say(moderator, line, 'Be kind');
  const marks = async () =>
    [
      ...(await city.read(line)).reports,
      (await ok(city.guest.get(`/lines/${line.id}/reviews`))).reviews[0],
      (await ok(city.guest.get(`/lines/${line.id}/messages`))).messages[0],
    ].map(({ authorIsModerator }) => authorIsModerator);

  expect(await marks()).toEqual([true, false, true, true]);
  await setRole(city.context, moderator.email, 'user');
  expect(await marks()).toEqual([false, false, false, false]);
});
