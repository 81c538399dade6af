import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { reviewPageSchema } from '../../../core/contract/reviews';
import { DAY, MINUTE } from '../../../core/time/durations';
import * as worthMigration from '../../db/migrations/0013-worth';
import { plan, review, target } from '../../testing/actions';
import { ok, type Client } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

async function readAll(reader: Client, path: string) {
  const reviews = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(reader.get(path + (cursor && `&cursor=${cursor}`)));
    expect(reviewPageSchema.parse(page).reviews.length).toBeLessThanOrEqual(50);
    reviews.push(...page.reviews);
    cursor = page.nextCursor;
  }
  return reviews;
}

describe('writing a review', () => {
  it('needs a report or a check-in, and has no deadline', async () => {
    const line = await city.line();
    const [reporter, visitor] = [await city.reporter(line), await city.person()];
    await city.pass(30 * DAY);
    const { id } = await ok(plan(visitor, [target('line', line)]));
    expect(await review(visitor, line)).toMatchObject({
      status: 403,
      body: { code: 'NOT_ELIGIBLE' },
    });
    expect((await city.read(line, visitor)).viewer.canReview).toBe(false);

    await ok(plan(visitor, [{ ...target('line', line), checkedIn: true }], { version: 1 }, id));
    expect(await review(visitor, line)).toMatchObject({
      status: 201,
      body: { reportedFromLine: false, editedAt: null },
    });
    expect(await review(reporter, line)).toMatchObject({
      status: 201,
      body: { reportedFromLine: true },
    });
  });

  it('is once for each person and line, and safe to retry', async () => {
    const line = await city.line();
    const person = await city.reporter(line);
    const id = randomUUID();
    const answers = await Promise.all([review(person, line, { id }), review(person, line, { id })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await review(person, line)).body.code).toBe('ALREADY_REVIEWED');
    expect(await city.read(line, person)).toMatchObject({
      ratingCount: 1,
      viewer: { review: { id } },
    });
  });

  it.each([
    { stars: 0 },
    { stars: 6 },
    { stars: 2.5 },
    { worthIt: undefined },
    { actualWaitMin: 601 },
    { actualWaitMin: -1 },
    { text: 'x'.repeat(1001) },
  ])('refuses %j beside its field', async (fields) => {
    const { body } = await review(await city.person(), { id: randomUUID() }, fields);
    expect(Object.keys(body.fields)).toEqual(Object.keys(fields));
  });

  it('is marked as edited only when something changed, and moves the pin at once', async () => {
    const line = await city.line();
    const person = await city.reporter(line);
    const listener = await city.guest.listen();
    await listener.send('join line', { lineId: line.id });
    const { id } = await ok(review(person, line, { text: 'Good' }));
    expect((await ok(person.patch(`/reviews/${id}`, { text: 'Good' }))).editedAt).toBeNull();
    expect(await ok(person.patch(`/reviews/${id}`, { worthIt: false }))).toMatchObject({
      text: 'Good',
      stars: 4,
      editedAt: expect.any(String),
    });
    await ok(person.delete(`/reviews/${id}`));
    await expect
      .poll(() => listener.received('line').map((pin) => [pin.ratingCount, pin.worthItCount]))
      .toEqual([
        [1, 1],
        [1, 0],
        [0, 0],
      ]);
    expect((await city.read(line)).ratingAvg).toBeNull();
  });
});

it('gives the verdict of those who waited at least as long as the wait is now', async () => {
  const line = await city.line();
  for (const [actualWaitMin, worthIt, stars] of [
    [10, true, 5],
    [30, true, 4],
    [45, false, 1],
    [60, true, 4],
  ]) {
    await ok(review(await city.reporter(line), line, { actualWaitMin, worthIt, stars }));
  }
  expect(await city.read(line)).toMatchObject({
    ratingAvg: 3.5,
    worthItCount: 3,
    verdict: {
      starCounts: [1, 0, 0, 2, 1],
      medianWaitMin: 38,
      atCurrentWait: { minWaitMin: 30, count: 3, worthItCount: 2 },
    },
  });
  city.clock.advance(125 * MINUTE);
  expect((await city.read(line)).verdict.atCurrentWait).toBeNull();
});

describe('the wait that a line is worth', () => {
  /** Four who were at the line: one short of a sentence. */
  async function nearlyJudgedLine() {
    const line = await city.line();
    for (const actualWaitMin of [10, 25, 60, 75]) {
      const worthIt = actualWaitMin < 60;
      await ok(review(await city.reporter(line), line, { actualWaitMin, worthIt }));
    }
    return line;
  }
  async function reviewFromAfar(line: { id: string }) {
    const visitor = await city.person();
    await ok(plan(visitor, [{ ...target('line', line), checkedIn: true }]));
    return { visitor, posted: await ok(review(visitor, line, { actualWaitMin: 40 })) };
  }
  async function standing(line: { id: string }, author: Client) {
    const { worthUpToMin, verdict, viewer } = await city.read(line, author);
    expect(verdict.worthUpToMin).toBe(worthUpToMin);
    return [worthUpToMin, viewer.review.reportedFromLine];
  }
  const moderate = async (action: string, item: object) =>
    ok((await city.moderator()).post('/moderation', { action, ...item }));

  it('comes with the fifth reviewer, to the map and to an open line', async () => {
    const line = await nearlyJudgedLine();
    const [fifth, listener] = [await city.reporter(line), await city.guest.listen()];
    await listener.send('join line', { lineId: line.id });
    const { id } = await ok(review(fifth, line, { actualWaitMin: 38 }));
    await expect
      .poll(() => listener.received('line').at(-1)?.verdict)
      .toMatchObject({
        worthUpToMin: 40,
        worthUpToVotes: {
          within: { count: 3, worthItCount: 3 },
          beyond: { count: 2, worthItCount: 0 },
        },
      });
    expect(await city.pinsAround(line)).toMatchObject([{ worthUpToMin: 40 }]);
    await ok(fifth.delete(`/reviews/${id}`));
    expect((await city.read(line)).verdict.worthUpToMin).toBeNull();
  });

  it('counts a reviewer only while a report shows that they were there', async () => {
    const line = await nearlyJudgedLine();
    const { visitor } = await reviewFromAfar(line);
    expect(await standing(line, visitor)).toEqual([null, false]);
    expect(await city.read(line)).toMatchObject({ ratingCount: 5, worthItCount: 3 });

    const report = { id: randomUUID(), waitMin: 30 };
    expect((await ok(city.report(line, report, visitor))).worthUpToMin).toBe(40);
    expect(await standing(line, visitor)).toEqual([40, true]);
    await moderate('hide', target('report', report));
    expect(await standing(line, visitor)).toEqual([null, false]);
    await moderate('restore', target('report', report));
    expect(await standing(line, visitor)).toEqual([40, true]);
    await ok(visitor.delete(`/reports/${report.id}`));
    expect(await standing(line, visitor)).toEqual([null, false]);
  });

  it('takes getting through as being there, which also allows a review', async () => {
    const line = await nearlyJudgedLine();
    const finish = (by: Client) =>
      ok(by.post(`/lines/${line.id}/finishes`, { waitedMin: 40, lat: line.lat, lon: line.lon }));
    const { visitor } = await reviewFromAfar(line);
    const { finishId } = await finish(visitor);
    expect(await standing(line, visitor)).toEqual([40, true]);
    await ok(visitor.delete(`/finishes/${finishId}`));
    expect(await standing(line, visitor)).toEqual([null, false]);

    const stranger = await city.person();
    await finish(stranger);
    await ok(review(stranger, line, { actualWaitMin: 45 }));
    expect(await standing(line, stranger)).toEqual([45, true]);
  });

  it('counts a reviewer who came while their review was hidden', async () => {
    const line = await nearlyJudgedLine();
    const { visitor, posted } = await reviewFromAfar(line);
    await moderate('hide', target('review', posted));
    await ok(city.report(line, { waitMin: 30 }, visitor));
    await moderate('restore', target('review', posted));
    expect(await standing(line, visitor)).toEqual([40, true]);
  });

  it('counts a reviewer whose report comes in with a merge', async () => {
    const line = await nearlyJudgedLine();
    const { visitor } = await reviewFromAfar(line);
    await moderate('merge', { ...target('line', await city.line({}, visitor)), intoId: line.id });
    expect(await standing(line, visitor)).toEqual([40, true]);
  });

  it("hears one person's accounts once, also when a merge brings them together", async () => {
    const [line, twin] = [await nearlyJudgedLine(), await city.line()];
    for (const [tag, reviewed] of [line, line, twin].entries()) {
      const alias = await city.signUp(`fan+${tag}@gmail.com`);
      city.clock.advance(10 * MINUTE);
      await ok(city.report(reviewed, { waitMin: 30 }, alias));
      await ok(review(alias, reviewed, { actualWaitMin: 30 + 10 * tag }));
    }
    expect(await city.read(line)).toMatchObject({ ratingCount: 6, worthUpToMin: 30 });
    await moderate('merge', { ...target('line', twin), intoId: line.id });
    expect(await city.read(line)).toMatchObject({ ratingCount: 7, worthUpToMin: 30 });
  });

  it("hears a person's second account once the first one's review has gone", async () => {
    const line = await nearlyJudgedLine();
    const aliases = [await city.signUp('twice@gmail.com'), await city.signUp('twice+b@gmail.com')];
    for (const [index, alias] of aliases.entries()) {
      city.clock.advance(10 * MINUTE);
      await ok(city.report(line, { waitMin: 30 }, alias));
      await ok(review(alias, line, { actualWaitMin: 30 + 10 * index }));
    }
    await ok(aliases[0]!.delete('/me'));
    expect(await city.read(line)).toMatchObject({ ratingCount: 5, worthUpToMin: 40 });
  });

  it('is worked out by the upgrade for reviews that were stored before it', async () => {
    const line = await nearlyJudgedLine();
    await reviewFromAfar(line);
    await ok(review(await city.reporter(line), line));
    await moderate('hide', target('review', await ok(review(await city.reporter(line), line))));
    const { db } = city.context;
    const stored = () =>
      db
        .selectFrom('reviews')
        .innerJoin('lines', 'lines.id', 'reviews.lineId')
        .innerJoin('reviewTallies', 'reviewTallies.lineId', 'lines.id')
        .select(['reviews.id', 'reportedFromLine', 'tally', 'worthUpToMin', 'leftOutReviewCount'])
        .orderBy('reviews.id')
        .execute();
    const counted = await stored();
    expect(counted).toContainEqual(
      expect.objectContaining({ worthUpToMin: 30, leftOutReviewCount: 1 }),
    );

    await sql`
      alter table reviews drop "reportedFromLine", drop "isRepeat";
      alter table lines drop "worthUpToMin", drop "leftOutReviewCount";
      update "reviewTallies" set tally = tally::jsonb - 'fromLine'
    `.execute(db);
    await db.transaction().execute((tx) => worthMigration.up(tx as never));
    expect(await stored()).toEqual(counted);
  });
});

it('keeps the aggregates equal to a recount after any writes, made together or in turn', async () => {
  const line = await city.line();
  const people = await Promise.all(Array.from({ length: 4 }, () => city.reporter(line)));
  const moderator = await city.moderator();
  const operation = fc.record({
    action: fc.constantFrom('create', 'create', 'edit', 'delete', 'hide', 'restore'),
    by: fc.constantFrom(0, 1, 2, 3),
    rating: fc.record({
      stars: fc.integer({ min: 1, max: 5 }),
      worthIt: fc.boolean(),
      actualWaitMin: fc.constantFrom(0, 25, 30, 600),
    }),
  });
  const stored = () =>
    city.context.db.selectFrom('reviews').selectAll().where('lineId', '=', line.id).execute();

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 1, maxLength: 6 }), async (operations) => {
      const existing = await stored();
      const answers = await Promise.all(
        operations.map(({ action, by, rating }) => {
          const person = people[by]!;
          const id = existing.find(({ userId }) => userId === person.id)?.id ?? randomUUID();
          if (action === 'create') return review(person, line, rating);
          if (action === 'edit') return person.patch(`/reviews/${id}`, rating);
          if (action === 'delete') return person.delete(`/reviews/${id}`);
          return moderator.post('/moderation', { action, ...target('review', { id }) });
        }),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);

      const visible = (await stored()).filter(({ hidden }) => !hidden);
      const waits = visible.map(({ actualWaitMin }) => actualWaitMin).sort((a, b) => a - b);
      const count = visible.length;
      expect(await city.read(line)).toMatchObject({
        ratingCount: count,
        worthItCount: visible.filter(({ worthIt }) => worthIt).length,
        ratingAvg: count ? visible.reduce((sum, { stars }) => sum + stars, 0) / count : null,
        verdict: {
          starCounts: [1, 2, 3, 4, 5].map((n) => visible.filter(({ stars }) => stars === n).length),
          medianWaitMin: count
            ? Math.ceil((waits[Math.floor((count - 1) / 2)]! + waits[Math.floor(count / 2)]!) / 2)
            : null,
        },
      });
    }),
    { seed: 4, numRuns: 40 },
  );
});

it('pages reviews in each order with none lost or repeated, own review first', async () => {
  const line = await city.line();
  const people = await Promise.all(Array.from({ length: 56 }, () => city.reporter(line)));
  for (const [index, person] of people.entries()) {
    city.clock.advance(index % 2);
    await ok(review(person, line, { stars: (index % 5) + 1, worthIt: index % 4 > 0 }));
  }
  const path = `/lines/${line.id}/reviews?sort=`;
  for (const [sort, key] of [
    ['newest', (r) => -Date.parse(r.createdAt)],
    ['highest', (r) => -r.stars],
    ['lowest', (r) => r.stars],
  ] as const) {
    const [own, ...others] = await readAll(people[7]!, path + sort);
    expect([own.mine, new Set([own, ...others].map(({ id }) => id)).size, others.length]).toEqual([
      true,
      56,
      55,
    ]);
    expect(others.map(key)).toEqual(others.map(key).sort((a, b) => a - b));
  }
  expect(
    (await readAll(people[7]!, `${path}newest&worthIt=false`)).map(({ worthIt }) => worthIt),
  ).toEqual(Array(14).fill(false));
  expect(await readAll(city.guest, `${path}newest`)).toHaveLength(56);
  expect((await city.guest.get(`${path}newest&cursor=WzFd`)).body.code).toBe('VALIDATION');
});

it('lists the lines someone waited in, unreviewed first, and their reviews', async () => {
  const person = await city.person();
  const lines = [];
  for (const title of ['First', 'Second', 'Third']) {
    lines.push(await city.line({ title }, person));
    city.clock.advance(MINUTE);
  }
  await ok(review(person, lines[2]!));
  await city.pass(2 * DAY);
  const { items } = await ok(person.get('/me/lines'));
  expect(items.map(({ line, reviewed }) => [line.title, line.status, reviewed])).toEqual([
    ['Second', 'ended', false],
    ['First', 'ended', false],
    ['Third', 'ended', true],
  ]);
  expect((await ok(person.get('/me/reviews'))).reviews).toMatchObject([
    { lineTitle: 'Third', mine: true },
  ]);
  expect((await ok(person.get('/me'))).counts).toEqual({ reports: 3, reviews: 1, lines: 3 });
});
