import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lineSchema } from '../../../core/contract/lines';
import { DAY, HOUR, MINUTE, toIso } from '../../../core/time/durations';
import { ok } from '../../testing/client';
import { northOf, useCity } from '../../testing/testCity';

const city = useCity();

describe('a report', () => {
  it('joins the median and comes back with the line', async () => {
    const line = await city.line({ waitMin: 20 });
    await city.report(line, { waitMin: 90 });
    const { status, body } = await city.report(
      line,
      { waitMin: 40, peopleCount: 25, note: ' <b>Slow</b> ' },
      await city.person('Early Knish'),
    );
    expect([status, lineSchema.parse(body)]).toEqual([201, body]);
    expect(body).toMatchObject({
      estimateMin: 40,
      reportCount: 3,
      reportCount1h: 3,
      reporterCount: 3,
      nextReportAt: toIso(city.clock.now() + 10 * MINUTE),
    });
    expect(body.reports).toMatchObject([
      { waitMin: 40, peopleCount: 25, note: '<b>Slow</b>', authorName: 'Early Knish', mine: true },
      { waitMin: 90, mine: false },
      { waitMin: 20, mine: false },
    ]);
  });

  it('must come from within 300 m', async () => {
    const line = await city.line();
    expect(await city.report(line, { waitMin: 5, ...northOf(line, 300.01) })).toMatchObject({
      status: 422,
      body: { code: 'TOO_FAR', message: 'You need to be near this line to report' },
    });
    expect((await city.report(line, { waitMin: 5, ...northOf(line, 299.99) })).status).toBe(201);
  });

  it.each([
    {},
    { waitMin: 7 },
    { waitMin: 605 },
    { waitMin: '5' },
    { waitMin: 5, peopleCount: 2001 },
    { waitMin: 5, note: 'x'.repeat(141) },
    { waitMin: 5, lat: 91 },
    { waitMin: 5, endedReason: 'sold_out' },
  ])('is refused as %j, with nothing written', async (fields) => {
    const line = await city.line();
    expect((await city.report(line, fields)).body.code).toBe('VALIDATION');
    expect((await city.read(line)).reports).toHaveLength(1);
  });

  it('is allowed every ten minutes, counted from creating the line and across a restart', async () => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    city.clock.advance(4 * MINUTE);
    await city.restart();
    const early = await city.report(line, { waitMin: 5 }, owner);
    expect([early.status, early.headers.get('retry-after'), early.body.message]).toEqual([
      429,
      '360',
      'You can report again in 6 min',
    ]);
    city.clock.advance(6 * MINUTE);
    expect(await ok(city.report(line, { waitMin: 5 }, owner))).toMatchObject({
      reportCount: 2,
      reporterCount: 1,
    });
  });

  it('is accepted once from one person, and always from a crowd, when all arrive together', async () => {
    const [line, eager] = [await city.line(), await city.person()];
    const crowd = await Promise.all(Array.from({ length: 20 }, () => city.person()));
    const answers = await Promise.all(
      [...crowd, ...crowd.map(() => eager)].map((by) => city.report(line, { waitMin: 10 }, by)),
    );
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(21);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(19);
    const before = await city.read(line);
    expect(before.reportCount).toBe(22);
    await city.restart();
    expect(await city.read(line)).toEqual(before);
  });

  it('is stored once however often its id is sent', async () => {
    const [line, person] = [await city.line(), await city.person()];
    const report = { id: randomUUID(), waitMin: 15 };
    const together = await Promise.all([1, 2, 3].map(() => city.report(line, report, person)));
    expect(together.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await city.report(line, { ...report, ...northOf(line, 900) }, person)).toMatchObject({
      status: 200,
      body: { reportCount: 2 },
    });
    expect((await city.report(line, { ...report, waitMin: 20 }, person)).body.code).toBe(
      'CONFLICT',
    );
    expect((await city.report(line, report)).body.code).toBe('CONFLICT');
  });

  it('is known as a repeat after its ten minutes too, and spoils none sent with it', async () => {
    const [line, person, other] = [await city.line(), await city.person(), await city.person()];
    const report = { id: randomUUID(), waitMin: 15 };
    await ok(city.report(line, report, person));
    city.clock.advance(11 * MINUTE);
    const answers = await Promise.all([
      city.report(line, report, person),
      city.report(line, { waitMin: 5 }, other),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([200, 201]);
    expect((await city.read(line)).reportCount).toBe(3);
  });

  it('is judged by the stored line, not by what the server last heard of it', async () => {
    const { db } = city.context;
    const [hidden, reported] = [await city.line(), await city.line({ waitMin: 10 })];
    const change = (id: string) =>
      db
        .updateTable('lines')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where('id', '=', id);
    await change(hidden.id).set({ hidden: true }).execute();
    await change(reported.id).set({ title: 'Renamed elsewhere' }).execute();

    const [refused, accepted] = await Promise.all(
      [hidden, reported].map((line) => city.report(line, { waitMin: 30 })),
    );
    expect(refused!.status).toBe(404);
    expect(accepted!.body).toMatchObject({ title: 'Renamed elsewhere', estimateMin: 20 });
    const stored = (id: string) =>
      db.selectFrom('reports').select('id').where('lineId', '=', id).execute();
    expect(await stored(hidden.id)).toHaveLength(1);
    expect(await stored(reported.id)).toHaveLength(2);
  });

  it('can be corrected for two minutes, and stays one report', async () => {
    const [line, person] = [await city.line({ waitMin: 10 }), await city.person()];
    const id = randomUUID();
    await city.report(line, { id, waitMin: 300 }, person);
    city.clock.advance(2 * MINUTE);
    expect(await ok(person.patch(`/reports/${id}`, { waitMin: 30 }))).toMatchObject({
      estimateMin: 20,
      reports: [{ waitMin: 30 }, { waitMin: 10 }],
    });
    city.clock.advance(1);
    expect((await person.patch(`/reports/${id}`, { waitMin: 35 })).status).toBe(403);
  });

  it('can have any field corrected, but must still say something', async () => {
    const [line, person] = [await city.line({ waitMin: 10 }), await city.person()];
    const id = randomUUID();
    const correct = (fields: object) => person.patch(`/reports/${id}`, fields);
    await ok(city.report(line, { id, ended: true, endedReason: 'closed', note: 'Oops' }, person));
    expect((await ok(correct({ endedReason: 'sold_out' }))).reports[0]).toMatchObject({
      endedReason: 'sold_out',
      note: 'Oops',
    });
    expect((await correct({ ended: false })).body.fields).toEqual({ waitMin: 'Choose a wait' });
    const corrected = await ok(correct({ ended: false, waitMin: 20, peopleCount: 9, note: null }));
    expect(corrected).toMatchObject({ estimateMin: 15, endedVotes: 0 });
    expect(corrected.reports[0]).toMatchObject({ endedReason: null, peopleCount: 9, note: null });
  });

  it('can be withdrawn for an hour, as if it had never been made', async () => {
    const [line, person] = [await city.line({ waitMin: 10 }), await city.person()];
    const [id, late] = [randomUUID(), randomUUID()];
    await ok(city.report(line, { id, waitMin: 300, note: 'Wrong line' }, person));
    city.clock.advance(HOUR);
    expect((await (await city.person()).delete(`/reports/${id}`)).status).toBe(403);
    const withdrawn = await ok(person.delete(`/reports/${id}`));
    expect(withdrawn).toMatchObject({
      estimateMin: 10,
      lastReportAt: line.lastReportAt,
      reports: [{ waitMin: 10 }],
    });
    expect(await ok(person.delete(`/reports/${id}`))).toEqual(withdrawn);
    expect((await city.read(line, person)).viewer.canReview).toBe(false);
    expect((await ok(person.get('/me'))).counts.reports).toBe(0);

    await ok(city.report(line, { id: late, waitMin: 5 }, person));
    city.clock.advance(HOUR + 1);
    expect((await person.delete(`/reports/${late}`)).status).toBe(403);
  });

  it('can be replaced at once after a withdrawal, but only once', async () => {
    const [line, person] = [await city.line(), await city.person()];
    for (const id of [randomUUID(), randomUUID()]) {
      await ok(city.report(line, { id, waitMin: 5 }, person));
      await ok(person.delete(`/reports/${id}`));
    }
    expect((await city.report(line, { waitMin: 5 }, person)).status).toBe(429);
  });

  it('shows a new display name at once', async () => {
    const owner = await city.person('Old Name');
    const line = await city.line({}, owner);
    await ok(owner.patch('/me', { displayName: 'New Name' }));
    expect((await city.read(line)).reports[0].authorName).toBe('New Name');
  });

  it('tells nobody who made it or where they stood, and forgets where after a day', async () => {
    const [line, person] = [await city.line(), await city.person()];
    const stood = northOf(line, 123.456);
    await city.report(line, { waitMin: 5, ...stood }, person);
    const published = JSON.stringify([await city.read(line), await city.pinsAround(line)]);
    for (const secret of [person.id, person.email, `${stood.lat}`])
      expect(published).not.toContain(secret);

    const stored = city.context.db
      .selectFrom('reports')
      .select(['lat', 'lon'])
      .where('userId', '=', person.id);
    await city.pass(DAY);
    expect(await stored.execute()).toEqual([stood]);
    await city.pass(1);
    expect(await stored.execute()).toEqual([{ lat: null, lon: null }]);
  });

  it("is thinned on a busy line, which still shows six hours' span", async () => {
    const line = await city.line();
    for (let minute = 0; minute < 400; minute += 2) {
      city.clock.advance(2 * MINUTE);
      await ok(city.report(line, { waitMin: 20 }));
    }
    const { reports, reportCount } = await city.read(line);
    const span = city.clock.now() - Date.parse(reports.at(-1).createdAt);
    expect(reportCount).toBe(31);
    expect(reports.length).toBeLessThan(110);
    expect([span > 6 * HOUR - 10 * MINUTE, span <= 6 * HOUR]).toEqual([true, true]);
  });
});

describe("a line's ending", () => {
  it('takes two people within 30 minutes, whatever is reported between them', async () => {
    const [line, first] = [await city.line(), await city.person()];
    expect(await ok(city.report(line, { ended: true, waitMin: 600 }, first))).toMatchObject({
      status: 'active',
      estimateMin: 30,
      endedVotes: 1,
    });
    city.clock.advance(10 * MINUTE);
    expect((await ok(city.report(line, { ended: true }, first))).status).toBe('active');
    await city.report(line, { waitMin: 30 });
    city.clock.advance(30 * MINUTE);
    expect(await ok(city.report(line, { ended: true }))).toMatchObject({
      status: 'ended',
      estimateMin: null,
      endedAt: toIso(city.clock.now()),
    });
    expect(await city.pinsAround(line)).toEqual([]);
    expect((await city.report(line, { ended: true })).body.code).toBe('LINE_ALREADY_ENDED');
  });

  it('is not brought on by two reports further apart', async () => {
    const line = await city.line();
    await city.report(line, { ended: true });
    city.clock.advance(30 * MINUTE + 1);
    expect((await ok(city.report(line, { ended: true }))).status).toBe('active');
  });

  it('is undone by a report, after which the old votes count for nothing', async () => {
    const line = await city.line();
    await city.report(line, { ended: true });
    await city.report(line, { ended: true });
    expect(await ok(city.report(line, { waitMin: 30 }))).toMatchObject({
      status: 'active',
      endedVotes: 0,
    });
    expect((await ok(city.report(line, { ended: true }))).status).toBe('active');
  });

  it('closes the book, which withdrawing the comeback opens again', async () => {
    const [owner, person, id] = [await city.person(), await city.person(), randomUUID()];
    const line = await city.line({ waitMin: 90 }, owner);
    const { endedAt } = await ok(owner.post(`/lines/${line.id}/end`));
    expect(await ok(city.report(line, { id, waitMin: 5 }, person))).toMatchObject({
      estimateMin: 5,
      reportCount: 1,
    });
    expect(await ok(person.delete(`/reports/${id}`))).toMatchObject({ status: 'ended', endedAt });
  });

  it.each(['withdrawn', 'hidden'])('is undone when a vote for it is %s', async (how) => {
    const [line, voter, id] = [await city.line(), await city.person(), randomUUID()];
    await ok(city.report(line, { ended: true }));
    await ok(city.report(line, { id, ended: true }, voter));
    city.clock.advance(20 * MINUTE);
    const hide = { action: 'hide', targetType: 'report', targetId: id };
    if (how === 'hidden') await ok((await city.moderator()).post('/moderation', hide));
    else await ok(voter.delete(`/reports/${id}`));
    expect(await city.pinsAround(line)).toMatchObject([{ status: 'active', estimateMin: 30 }]);
  });

  it("after a day needs a restart, which keeps the line and is one of the day's five", async () => {
    const [onTime, late] = [await city.line(), await city.line()];
    await city.pass(8 * HOUR + DAY);
    expect((await ok(city.report(onTime, { waitMin: 5 }))).status).toBe('active');
    city.clock.advance(1);
    expect((await city.read(late)).needsRestart).toBe(true);
    expect((await city.report(late, { waitMin: 5 })).body.code).toBe('LINE_CLOSED');

    const busy = await city.person();
    for (let made = 0; made < 5; made += 1) await city.line({}, busy);
    expect((await city.report(late, { waitMin: 5, restart: true }, busy)).status).toBe(429);
    expect(await ok(city.report(late, { waitMin: 5, restart: true }))).toMatchObject({
      id: late.id,
      status: 'active',
      estimateMin: 5,
      reportCount: 1,
    });
  });
});

describe('a clock that jumps a day ahead and is put right', () => {
  async function jumpAndReturn(meanwhile: () => Promise<unknown>) {
    await city.pass(DAY);
    await city.pass(2 * MINUTE);
    await meanwhile();
    await city.pass(-DAY);
  }

  it('brings the map back, at a version that phones will take', async () => {
    const line = await city.line();
    await jumpAndReturn(async () => expect(await city.pinsAround(line)).toEqual([]));
    const [pin] = await city.pinsAround(line);
    expect(pin).toMatchObject({ status: 'active', estimateMin: 30 });
    expect(pin.version).toBeGreaterThan(line.version);
  });

  it('leaves no report that looks fresh, now or when its time comes', async () => {
    const [quiet, busy, person] = [await city.line(), await city.line(), await city.person()];
    await jumpAndReturn(async () => {
      for (const line of [quiet, busy]) await ok(city.report(line, { waitMin: 90 }, person));
    });
    expect(await city.read(quiet)).toMatchObject({
      status: 'stale',
      estimateMin: null,
      reports: [{ waitMin: 30 }],
    });
    expect(await ok(city.report(busy, { waitMin: 10 }, person))).toMatchObject({
      estimateMin: 20,
      lastReportAt: toIso(city.clock.now()),
    });
    await city.pass(HOUR);
    await city.pass(DAY - HOUR);
    expect(await city.pinsAround(quiet)).toEqual([]);
  });
});
