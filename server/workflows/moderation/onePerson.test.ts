import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { KEPT_FOR } from '../../../core/rules/retention';
import { DAY, MINUTE } from '../../../core/time/durations';
import { review, say, target } from '../../testing/actions';
import { ADDRESSES, FLAGGED_LINE, restoreAliasedCity } from '../../testing/aliasedCity';
import { ok, type Client } from '../../testing/client';
import { useCity, type Person } from '../../testing/testCity';

const city = useCity();
const act = async (action: string, item: object, fields = {}) =>
  (await city.moderator()).post('/moderation', { action, ...item, ...fields });
const flag = (by: Client, item: object) => by.post('/flags', { ...item, reason: 'spam' });
const moderatorGets = async (path: string) => ok((await city.moderator()).get(path));
const standing = (item) => moderatorGets(`/moderation/item?${new URLSearchParams(item)}`);
const queued = async ({ targetId }, view = 'pending') =>
  (await moderatorGets(`/moderation?view=${view}`)).items.find(
    (item) => item.targetId === targetId,
  );
const suspended = async () => (await moderatorGets('/suspensions')).suspensions;

const alias = ({ email }: Person) => city.signUp(email.replace('@', `+${randomUUID()}@`));
async function comeBack(person: Person) {
  await ok(person.delete('/me'));
  return city.signUp(person.email);
}

// It comes first, while the city is still empty.
it('regroups the accounts, flags, reports and suspensions of the first release', async () => {
  await restoreAliasedCity(city);
  const [pat, kim] = [city.as(ADDRESSES[0]!), city.as(ADDRESSES[5]!)];
  expect(await city.read({ id: FLAGGED_LINE })).toMatchObject({
    status: 'active',
    reportCount: 3,
    reporterCount: 2,
  });
  expect(await queued({ targetId: FLAGGED_LINE })).toMatchObject({
    count: 1,
    hidden: false,
    excerpt: 'Bagel window · Deli',
  });
  const accounts = [pat, await city.signUp('pat@gmail.com'), kim];
  const users = await Promise.all(accounts.map((account) => ok(account.get('/me'))));
  expect(users.map((user) => user.suspended)).toEqual([true, true, false]);
  const [listed] = await suspended();
  expect(listed.since).toBeNull();
  await ok((await city.moderator()).delete(`/suspensions/${listed.id}`));

  await ok(kim.delete('/me'));
  const reports = await city.context.db.selectFrom('reports').selectAll().execute();
  expect(JSON.stringify(reports)).not.toContain(users[2].id);
});

describe.each([
  ['an alias', alias],
  ['signing up again', comeBack],
])('%s', (_, again) => {
  it('gives no second flag, nor one after a dismissal', async () => {
    const [item, first] = [target('line', await city.line()), await city.person()];
    await ok(flag(first, item));
    const second = await again(first);
    await ok(flag(second, item));
    expect(await queued(item)).toMatchObject({ count: 1 });
    await ok(act('restore', item));
    expect(await ok(flag(await again(second), item))).toMatchObject({ alreadyDecided: true });
  });

  it('gives no new cooldown and no second "ended" vote', async () => {
    const [line, first] = [await city.line(), await city.person()];
    await ok(city.report(line, { ended: true }, first));
    const second = await again(first);
    expect((await city.report(line, { ended: true }, second)).status).toBe(429);
    city.clock.advance(10 * MINUTE);
    expect((await ok(city.report(line, { ended: true }, second))).status).toBe('active');
  });

  it('gives no new daily quota', async () => {
    const first = await city.person();
    for (let count = 0; count < 5; count += 1) await city.line({}, first);
    expect((await (await again(first)).post('/lines', city.newLine())).status).toBe(429);
  });

  it('lifts no suspension, which a moderator can find and lift', async () => {
    const first = await city.person();
    await ok(act('suspend', target('line', await city.line({}, first))));
    const second = await again(first);
    expect((await second.post('/events', city.newEvent())).status).toBe(403);

    const [listed] = await suspended();
    expect(listed.names).toContain((await ok(second.get('/me'))).displayName);
    await ok((await city.moderator()).delete(`/suspensions/${listed.id}`));
    expect((await second.post('/events', city.newEvent())).status).toBe(201);
    expect(await suspended()).toEqual([]);
  });

  it('does not get a hidden review past the queue', async () => {
    const [line, first] = [await city.line(), await city.person()];
    await ok(city.report(line, { waitMin: 5 }, first));
    await ok(act('hide', target('review', await ok(review(first, line)))));
    const second = await again(first);
    city.clock.advance(10 * MINUTE);
    await ok(city.report(line, { waitMin: 5 }, second));
    expect(await ok(review(second, line))).toMatchObject({ hidden: true });
  });
});

it('returns a hidden review to the queue when it is deleted and posted again, after a merge too', async () => {
  const [line, into] = [await city.line(), await city.line()];
  const author = await city.reporter(line);
  const first = await ok(review(author, line));
  await ok(act('hide', target('review', first)));
  await ok(author.delete(`/reviews/${first.id}`));
  await ok(act('merge', target('line', line), { intoId: into.id }));

  const second = target('review', await ok(review(author, into)));
  expect(await queued(second)).toMatchObject({ cause: 'reposted', hidden: true });
  expect((await city.read(into)).ratingCount).toBe(0);
  await ok(act('restore', second));
  await ok(author.delete(`/reviews/${second.targetId}`));
  expect(await ok(review(author, into))).toMatchObject({ hidden: false });
});

it("counts an alias's item as one's own, and keeps a flag while any account is left", async () => {
  const first = await city.person();
  const [second, item] = [await alias(first), target('line', await city.line())];
  expect((await flag(second, target('line', await city.line({}, first)))).status).toBe(403);
  await ok(flag(first, item));
  await ok(first.delete('/me'));
  expect(await queued(item)).toMatchObject({ count: 1 });
});

it('takes 30 flags a day from a person, however many are sent at once', async () => {
  const [line, items] = [await city.line(), [] as object[]];
  while (items.length < 32) {
    const author = await city.person();
    for (let count = 0; count < 8; count += 1)
      items.push(target('message', await say(author, line, 'Hello')));
  }
  const first = await city.person();
  const accounts = [first, await alias(first)];
  const answers = await Promise.all(items.map((item, index) => flag(accounts[index % 2]!, item)));
  const refused = items.filter((_, index) => answers[index]!.status === 429);
  expect(refused).toHaveLength(2);
  expect(
    (
      await flag(
        first,
        items.find((item) => !refused.includes(item))!,
      )
    ).status,
  ).toBe(200);

  const taken = items.find((item) => !refused.includes(item))!;
  await ok(act('undo', taken, { flagId: (await standing(taken)).flags[0].id }));
  expect((await flag(first, refused[0]!)).status).toBe(429);
  city.clock.advance(DAY);
  expect((await flag(first, refused[0]!)).status).toBe(201);
});

it("undoes all of a person's flags and reports in one action", async () => {
  const [flagged, reported, lone] = [
    await city.line(),
    await city.line({ waitMin: 10 }),
    await city.line(),
  ];
  const first = await city.person();
  await ok(city.report(reported, { waitMin: 600 }, first));
  const prankster = await comeBack(first);
  await ok(city.report(reported, { ended: true }));
  city.clock.advance(10 * MINUTE);
  const ended = await ok(city.report(reported, { ended: true }, await alias(prankster)));
  const item = target('line', flagged);
  for (let count = 0; count < 4; count += 1) await ok(flag(await city.person(), item));
  for (const line of [flagged, lone]) await ok(flag(prankster, target('line', line)));
  expect([ended.status, await city.pinsAround(flagged)]).toEqual(['ended', []]);

  const { flags } = await standing(item);
  expect(flags.map(({ otherFlags }) => otherFlags)).toEqual([1, 0, 0, 0, 0]);
  await ok(act('undo', item, { flagId: flags[0].id }));

  expect(await city.pinsAround(flagged)).toHaveLength(1);
  expect([
    await queued(item),
    await queued(item, 'hidden'),
    await queued(target('line', lone)),
  ]).toMatchObject([{ count: 4, hidden: false }, undefined, undefined]);
  expect(await city.read(reported)).toMatchObject({ status: 'active', estimateMin: 10 });
  expect(await queued(target('report', ended.reports[0]), 'hidden')).toBeDefined();
  expect(await ok(flag(prankster, item))).toMatchObject({ alreadyDecided: true });
  await ok(act('suspend', item, { flagId: flags[0].id }));
  expect((await ok(prankster.get('/me'))).suspended).toBe(true);
});

it("neither suspends nor undoes a moderator's alias", async () => {
  const item = target('line', await city.line({}, await alias(await city.moderator())));
  expect([(await act('suspend', item)).status, (await act('undo', item)).status]).toEqual([
    403, 403,
  ]);
});

it('forgets a deleted mailbox once no limit needs it, unless it is suspended', async () => {
  const [leaver, banned] = [await city.person(), await city.person()];
  const line = await city.line({ waitMin: 10 }, leaver);
  // The latest suspension is listed first, and those of earlier tests would tie with this one.
  await city.pass(MINUTE);
  await ok(act('suspend', target('line', await city.line({}, banned))));
  const hashCount = async () =>
    (await city.context.db.selectFrom('signInHashes').selectAll().execute()).length;
  await city.pass(2 * DAY);
  for (const person of [leaver, banned]) await ok(person.delete('/me'));
  const before = await hashCount();
  await city.pass(KEPT_FOR.formerPerson);
  expect(await hashCount()).toBe(before);
  await city.pass(MINUTE);
  expect(await hashCount()).toBe(before - 1);

  expect((await suspended())[0].names).toEqual([]);
  expect((await ok((await city.signUp(banned.email)).get('/me'))).suspended).toBe(true);
  const report = target('report', line.reports[0]!);
  expect((await standing(report)).actions).toEqual(['hide', 'undo']);
  await ok(act('undo', report));
  expect(await queued(report, 'hidden')).toBeDefined();
});
