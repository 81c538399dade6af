import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import type { Forecast } from '../../../core/contract/forecast';
import type { Line } from '../../../core/contract/lines';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../../core/time/durations';
import { insertionOf } from '../../db/sql';
import { transact } from '../../db/transact';
import * as history from '../../records/forecasts/readHistory';
import { updateLine } from '../../records/lines/lineWrites';
import { save } from '../../testing/actions';
import { ok } from '../../testing/client';
import { useCity, type Person } from '../../testing/testCity';
import { toReportRow } from '../../records/lines/reportRows';

const city = useCity();
const FRIDAY = Date.parse('2027-01-15T00:00:00-05:00');
const SATURDAY_AT_TEN = toIso(FRIDAY + DAY + 10 * HOUR);
let regulars: Person[];
let moderator: Person;

beforeAll(async () => {
  regulars = await Promise.all(Array.from({ length: 12 }, () => city.person()));
  moderator = await city.moderator();
});

function regular(turn: number) {
  const { id } = regulars[turn % regulars.length];
  return { id, personId: id };
}

/** A line with three weeks of half-hourly reports from 09:00 to 17:00. It is now Friday at 10:00. */
async function lineWithHistory(waitAt: (hour: number) => number, ended = false): Promise<Line> {
  city.clock.set(FRIDAY + 10 * HOUR);
  const line = await city.line({ waitMin: waitAt(10) });
  const reports = [];
  for (let day = -21; day < 0; day++) {
    for (let hour = 9; hour < 17; hour += 0.5) {
      const filing = { lineId: line.id, createdAt: FRIDAY + day * DAY + hour * HOUR, version: 0 };
      const report = { waitMin: waitAt(hour), ended, lat: line.lat, lon: line.lon };
      reports.push(toReportRow(report, regular(reports.length), filing));
    }
  }
  await insertionOf('reports', reports).execute(city.context.db);
  await transact(city.context, (tx) =>
    updateLine(city.context, tx, line.id, { historyVersion: 2 }),
  );
  return line;
}

const forecast = (line: { id: string }): Promise<Forecast> =>
  ok(city.guest.get(`/lines/${line.id}/forecast`));
const usualAt = async (line: Line, weekday: number, hour: number) =>
  (await forecast(line)).usual.find((one) => one.weekday === weekday && one.hour === hour);
const moderate = (action: string, targetType: string, targetId: string, intoId?: string) =>
  ok(moderator.post('/moderation', { action, targetType, targetId, intoId }));

describe('GET /lines/:id/forecast', () => {
  test('a guest gets now and each half hour of the known hours, advice and usual waits', async () => {
    const line = await lineWithHistory((hour) => (hour < 14 ? 60 : 10));
    const { points, advice, usual } = await forecast(line);

    const hours = points.map((point) => (Date.parse(point.at) - FRIDAY) / HOUR);
    const today = Array.from({ length: 15 }, (_, index) => 10 + index / 2);
    expect(hours).toEqual([...today, 32.5, 33, 33.5, 34]);
    expect(points[0].waitMin).toBeCloseTo(60, -1);
    expect(advice?.text).toMatch(/^Usually shorter after 2(:30)? pm: \d+ to \d+ min$/);
    expect(usual).toHaveLength(7 * 8);
    expect(usual).toContainEqual({
      weekday: 6,
      hour: 15,
      waitMin: 10,
      lowMin: 10,
      highMin: 10,
      reportCount: 6,
    });
  });

  test('a new line, and a history of "ended" reports, give nothing', async () => {
    for (const line of [await city.line(), await lineWithHistory(() => 30, true)]) {
      expect(await forecast(line)).toMatchObject({
        points: [],
        advice: null,
        sellOut: null,
        usual: [],
      });
    }
  });

  test('four people who say 0 are believed at once, and one who repeats it is not', async () => {
    const line = await lineWithHistory(() => 60);
    const pest = await city.person();
    for (let repeat = 0; repeat < 6; repeat++) {
      city.clock.advance(10 * MINUTE);
      await ok(city.report(line, { waitMin: 0 }, pest));
    }
    expect((await forecast(line)).points[0].waitMin).toBeGreaterThanOrEqual(55);

    for (let other = 0; other < 3; other++) await ok(city.report(line, { waitMin: 0 }));
    expect((await forecast(line)).points[0].waitMin).toBeLessThanOrEqual(15);
  });

  test('a line that ends and comes back is forecast as if that day had begun again', async () => {
    const [returned, twin] = [await lineWithHistory(() => 10), await lineWithHistory(() => 10)];
    for (let person = 0; person < 5; person++) await ok(city.report(returned, { waitMin: 90 }));
    for (const line of [returned, twin]) {
      for (const report of [{ ended: true }, { ended: true }, { waitMin: 5 }])
        await ok(city.report(line, report));
    }
    expect(await forecast(returned)).toEqual(await forecast(twin));
  });

  test('it says when a line usually sells out, from the third day that it did', async () => {
    const line = await city.line();
    const sellOuts = [];
    for (let day = 1; day <= 4; day++) {
      city.clock.set(FRIDAY + day * DAY + 11 * HOUR);
      await ok(city.report(line, { waitMin: 40, restart: true }));
      sellOuts.push((await forecast(line)).sellOut?.text);
      city.clock.advance(30 * MINUTE);
      for (const person of regulars.slice(0, 2))
        await ok(city.report(line, { ended: true, endedReason: 'sold_out' }, person));
    }
    expect(sellOuts).toEqual([
      undefined,
      undefined,
      undefined,
      'Usually sells out by 11:30 am. Join by 10:50 am',
    ]);
  });

  test('a line that a moderator ends is silent until tomorrow', async () => {
    const line = await lineWithHistory(() => 30);
    await moderate('end', 'line', line.id);
    const { points } = await forecast(line);
    expect(points[0].at).toBe(toIso(FRIDAY + DAY + 8.5 * HOUR));
  });

  test("today's reports join the usual waits the next day", async () => {
    const line = await lineWithHistory(() => 30);
    expect((await usualAt(line, 5, 10))?.reportCount).toBe(6);
    city.clock.advance(DAY);
    expect((await usualAt(line, 5, 10))?.reportCount).toBe(7);
  });

  test('a correction shows at once, even across the turn of the day', async () => {
    const [corrected, twin] = [await lineWithHistory(() => 30), await lineWithHistory(() => 30)];
    const [author, id] = [await city.person(), randomUUID()];
    city.clock.set(FRIDAY + DAY + 4 * HOUR - MINUTE);
    await ok(city.report(corrected, { id, waitMin: 20 }, author));
    await ok(city.report(twin, { waitMin: 45 }, author));
    city.clock.advance(MINUTE);
    expect(await forecast(corrected)).not.toEqual(await forecast(twin));

    await ok(author.patch(`/reports/${id}`, { waitMin: 45 }));
    expect(await forecast(corrected)).toEqual(await forecast(twin));
  });

  test('hiding and restoring an old report shows at once', async () => {
    const line = await lineWithHistory(() => 30);
    const id = randomUUID();
    await ok(city.report(line, { id, waitMin: 30 }));
    city.clock.advance(2 * DAY);
    expect((await usualAt(line, 5, 10))?.reportCount).toBe(8);
    await moderate('hide', 'report', id);
    expect((await usualAt(line, 5, 10))?.reportCount).toBe(7);
    await moderate('restore', 'report', id);
    expect((await usualAt(line, 5, 10))?.reportCount).toBe(8);
  });

  test('after a merge both ids answer with the joint history', async () => {
    const [source, target] = [await lineWithHistory(() => 30), await city.line()];
    expect((await forecast(target)).usual).toEqual([]);
    const { usual } = await forecast(source);
    await moderate('merge', 'line', source.id, target.id);
    expect((await forecast(target)).usual).toEqual(usual);
    expect(await forecast(source)).toEqual(await forecast(target));
  });

  test('a long history is merged and read whole, also where reports share a moment', async () => {
    city.clock.set(FRIDAY + 10 * HOUR);
    const [source, target] = [await city.line(), await city.line()];
    const reports = Array.from({ length: 7 * 8 * 3 * 7 }, (_, n) => {
      const hour = Math.floor(n / 7);
      const createdAt = FRIDAY - (1 + Math.floor(hour / 8)) * DAY + (9.5 + (hour % 8)) * HOUR;
      const filing = { lineId: source.id, createdAt, version: 0 };
      return toReportRow({ waitMin: 30, lat: source.lat, lon: source.lon }, regular(n), filing);
    });
    await insertionOf('reports', reports).execute(city.context.db);
    await moderate('merge', 'line', source.id, target.id);
    const { usual } = await forecast(target);
    expect(usual.map(({ reportCount }) => reportCount)).toEqual(Array(7 * 8).fill(3 * 7));
  });

  test('hidden, deleted and unknown lines are not found', async () => {
    const owner = await city.person();
    const [hidden, deleted] = [await city.line({}, owner), await city.line({}, owner)];
    await forecast(deleted);
    await moderate('hide', 'line', hidden.id);
    await ok(owner.delete(`/lines/${deleted.id}`));
    for (const id of [hidden.id, deleted.id, randomUUID()]) {
      expect((await city.guest.get(`/lines/${id}/forecast`)).status).toBe(404);
    }
    expect((await owner.get(`/lines/${hidden.id}/forecast`)).status).toBe(200);
  });
});

describe('a crowd that asks for one forecast', () => {
  /** How often the line's earlier days, and today alone, were read while `work` ran. */
  async function readsDuring(line: Line, work: () => Promise<unknown>) {
    const spy = vi.spyOn(history, 'readHistory');
    await work();
    const reads = spy.mock.calls
      .filter(([, lineId]) => lineId === line.id)
      .map(([, , { pages }]) => pages);
    spy.mockRestore();
    return {
      learning: reads.filter((pages) => !pages).length,
      today: reads.filter(Boolean).length,
    };
  }
  const askTogether = (line: Line) => Promise.all(Array.from({ length: 30 }, () => forecast(line)));

  test("shares one computation, and a correction of today's report needs no learning", async () => {
    const line = await lineWithHistory(() => 30);
    const [author, id] = [await city.person(), randomUUID()];
    await ok(city.report(line, { id, waitMin: 30 }, author));
    const before = await forecast(line);
    const reads = await readsDuring(line, async () => {
      await ok(author.patch(`/reports/${id}`, { waitMin: 40 }));
      expect(await askTogether(line)).not.toContainEqual(before);
    });
    expect(reads).toEqual({ learning: 0, today: 1 });
  });

  test('gets the last result while the first to ask learns the line again', async () => {
    const line = await lineWithHistory(() => 30);
    const { usual } = await forecast(line);
    const { readHistory } = history;
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const spy = vi.spyOn(history, 'readHistory').mockImplementation(async (db, lineId, span) => {
      if (lineId === line.id && !span.pages) await held;
      return readHistory(db, lineId, span);
    });
    const learnings = () =>
      spy.mock.calls.filter(([, lineId, { pages }]) => lineId === line.id && !pages);
    await transact(city.context, (tx) =>
      updateLine(city.context, tx, line.id, { historyVersion: 3 }),
    );

    const first = forecast(line);
    await expect.poll(learnings).toHaveLength(1);
    for (const answer of await askTogether(line)) expect(answer.usual).toEqual(usual);
    release();
    await first;
    expect(learnings()).toHaveLength(1);
    spy.mockRestore();
  });

  test('costs one computation a minute on a line with a report every second', async () => {
    const line = await lineWithHistory(() => 30);
    await Promise.all(Array.from({ length: 60 }, () => ok(city.report(line, { waitMin: 30 }))));
    await forecast(line);
    city.clock.advance(55 * SECOND);
    const reads = await readsDuring(line, async () => {
      for (let second = 0; second < 10; second++) {
        city.clock.advance(SECOND);
        await ok(city.report(line, { waitMin: 30 }));
        await forecast(line);
      }
    });
    expect(reads).toEqual({ learning: 0, today: 1 });
  });
});

describe('an unusual wait', () => {
  const UNUSUAL = { headlineMin: 200, doubt: 'unusual', otherMin: expect.closeTo(30, -1) };

  async function lineWithOneReportOf(waitMin: number, prepare = async (_: Line) => {}) {
    const line = await lineWithHistory(() => 30);
    await city.pass(61 * MINUTE);
    await prepare(line);
    await ok(city.report(line, { waitMin }));
    return line;
  }

  test('is marked on Line detail and in the first update that is pushed to it', async () => {
    const listener = await city.guest.listen();
    const line = await lineWithOneReportOf(200, ({ id }) =>
      listener.send('join line', { lineId: id }),
    );
    await expect
      .poll(() => listener.received('line').find(({ estimateMin }) => estimateMin === 200))
      .toMatchObject(UNUSUAL);
    expect(await city.read(line)).toMatchObject(UNUSUAL);
  });

  test('reaches the map with nobody looking, and goes once others agree', async () => {
    const line = await lineWithOneReportOf(200);
    await city.pass(SECOND);
    expect(await city.pinsAround(line)).toMatchObject([UNUSUAL]);
    for (let other = 0; other < 4; other++) await ok(city.report(line, { waitMin: 200 }));
    await city.pass(SECOND);
    expect(await city.pinsAround(line)).toMatchObject([{ headlineMin: 200, doubt: null }]);
  });

  test('holds an "under" alert back until the forecast agrees, and is named in a change', async () => {
    const saver = await city.person();
    const line = await lineWithOneReportOf(0, (saved) =>
      ok(save(saver, saved, { alertUnderMin: 15 })),
    );
    expect(await city.inbox(saver)).toMatchObject([
      {
        text: expect.stringMatching(
          /^The wait is down to 0 min, from 30. One report says 0; usually \d+ at/,
        ),
      },
    ]);
    for (let other = 0; other < 3; other++) await ok(city.report(line, { waitMin: 0 }));
    expect((await city.inbox(saver)).map(({ kind }) => kind)).toEqual([
      'wait_changed',
      'wait_under',
    ]);
  });

  test('is not claimed of a line with no history at this hour', async () => {
    const line = await lineWithHistory(() => 20, true);
    for (const waitMin of [40, 90]) await ok(city.report(line, { waitMin }));
    expect(await city.read(line)).toMatchObject({ headlineMin: 40, doubt: null });
  });
});

describe('GET /saved/usual', () => {
  async function saverOf(lines: Line[]): Promise<Person> {
    const saver = await city.person();
    for (const { id } of lines) {
      await ok(saver.put('/saved', { targetType: 'line', targetId: id, saved: true }));
    }
    return saver;
  }

  async function ranking(saver: Person, at = SATURDAY_AT_TEN) {
    const { items } = await ok(saver.get(`/saved/usual?at=${at}`));
    return items.map(({ lineId, usual }) => [lineId, usual?.waitMin ?? null]);
  }

  test('on Friday night, ended lines are ranked for Saturday', async () => {
    const slow = await lineWithHistory(() => 40);
    const early = await lineWithHistory((hour) => (hour < 12 ? 20 : 50));
    const fresh = await city.line();
    const saver = await saverOf([early, slow, fresh]);
    city.clock.set(FRIDAY + 22 * HOUR);
    expect((await city.read(slow)).status).toBe('ended');

    const morning = [
      [early.id, 20],
      [slow.id, 40],
      [fresh.id, null],
    ];
    expect(await ranking(saver), 'learned by the request').toEqual(morning);
    expect(await ranking(saver), 'stored').toEqual(morning);
    expect((await ranking(saver, toIso(FRIDAY + DAY + 15 * HOUR)))[0]).toEqual([slow.id, 40]);
    expect((await ranking(saver, toIso(FRIDAY + DAY + 3 * HOUR)))[0][1]).toBeNull();
    expect(await ranking(await city.person())).toEqual([]);
  });

  test('it follows a merge, and leaves a hidden line out', async () => {
    const [source, hidden] = [await lineWithHistory(() => 30), await lineWithHistory(() => 10)];
    const target = await city.line();
    const saver = await saverOf([hidden, target]);
    expect(await ranking(saver)).toContainEqual([target.id, null]);
    await moderate('merge', 'line', source.id, target.id);
    await moderate('hide', 'line', hidden.id);
    expect(await ranking(saver)).toEqual([[target.id, 30]]);
  });

  test('it uses what was learned days ago, until the job has learned today', async () => {
    const saver = await saverOf([await lineWithHistory(() => 30)]);
    const usualAtTen = async () =>
      (await ok(saver.get(`/saved/usual?at=${toIso(FRIDAY + 10 * HOUR)}`))).items[0].usual;
    const usual = { weekday: 5, hour: 10, waitMin: 30, lowMin: 30, highMin: 30, reportCount: 6 };
    expect(await usualAtTen()).toEqual(usual);
    city.clock.advance(DAY);
    expect(await usualAtTen()).toEqual(usual);
    await city.pass(MINUTE);
    expect(await usualAtTen()).toEqual({ ...usual, reportCount: 7 });
    city.clock.advance(5 * 7 * DAY);
    expect(await usualAtTen(), 'too old to use').toBeNull();
  });

  test('it refuses rather than learn for long, and goes on from there when asked again', async () => {
    const saver = await saverOf([await city.line(), await city.line()]);
    let time = city.clock.now();
    const slowClock = vi.spyOn(city.clock, 'now').mockImplementation(() => (time += 4 * SECOND));
    const ask = () => saver.get(`/saved/usual?at=${SATURDAY_AT_TEN}`);
    const [first, second] = [await ask(), await ask()];
    slowClock.mockRestore();
    expect(first).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('1 to go') },
    });
    expect(second.body.items).toHaveLength(2);
  });

  test('a job learns saved lines before anyone asks, and no others', async () => {
    const [saved, other] = [await lineWithHistory(() => 30), await lineWithHistory(() => 30)];
    await saverOf([saved]);
    await city.pass(DAY);
    const learned = await city.context.db
      .selectFrom('lineHabits')
      .select('lineId')
      .where('lineId', 'in', [saved.id, other.id])
      .where('learnedAt', '=', city.clock.now())
      .execute();
    expect(learned).toEqual([{ lineId: saved.id }]);
  });

  test('it needs a session and a time', async () => {
    expect((await city.guest.get(`/saved/usual?at=${SATURDAY_AT_TEN}`)).status).toBe(401);
    for (const query of ['', '?at=Saturday', '?at=2027-01-16T10:00:00']) {
      const { body } = await regulars[0].get(`/saved/usual${query}`);
      expect(body).toMatchObject({ code: 'VALIDATION', fields: { at: expect.any(String) } });
    }
  });
});
