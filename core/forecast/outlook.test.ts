import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { learnHabits } from './habits';
import { outlookFor } from './outlook';
import { at, forecastOf, said, SATURDAY, weeksOf } from './testing/sampleReports';
import { dayStart } from './wallClock';

const check = <T>(property: fc.IProperty<T>) => fc.assert(property, { seed: 10, numRuns: 40 });
const anyWait = fc.integer({ min: 0, max: 120 }).map((steps) => steps * 5);
const whileOpen = fc.integer({ min: at(0, 9), max: at(0, 13) });
const crowd = fc.constantFrom(20, 60, 120);
const anyReports = fc
  .array(
    fc.record({
      minute: fc.integer({ min: at(-15, 0), max: at(2, 0) }),
      waitMin: anyWait,
      reporter: fc.nat(6),
    }),
    { minLength: 200, maxLength: 400 },
  )
  .map((reports) => reports.sort((a, b) => a.minute - b.minute));

describe('what a line has taught', () => {
  test('its busy hours come back the next day', () => {
    const reports = weeksOf((_, hour) => (hour < 13 ? 60 : 15));
    expect(forecastOf(reports, at(0, 7), at(0, 10))!.waitMin).toBeCloseTo(60, -1);
    expect(forecastOf(reports, at(0, 7), at(0, 16))!.waitMin).toBeCloseTo(15, -1);
  });

  test('its busy weekday comes back the next week', () => {
    const friday = at(4, 20);
    const reports = weeksOf((day) => (day === SATURDAY ? 70 : 15), { weeks: 6, until: friday });
    expect(forecastOf(reports, friday, at(SATURDAY, 11))!.waitMin).toBeGreaterThan(55);
    expect(forecastOf(reports, at(3, 20), at(4, 11))!.waitMin).toBeCloseTo(15, -1);
  });

  test('a busy day raises the next hours, and less the next day', () => {
    const reports = [
      ...weeksOf(() => 30),
      ...[9, 9.3, 9.6, 10, 10.3].map((hour) => said(at(0, hour), 70)),
    ];
    const [soon, tomorrow] = [at(0, 11), at(1, 11)].map((t) =>
      forecastOf(reports, at(0, 10.5), t)!,
    );
    expect(soon.waitMin).toBeGreaterThan(55);
    expect(tomorrow.waitMin).toBeLessThan(soon.waitMin - 10);
  });
});

describe('lies', () => {
  test('one wild report at any time moves the forecast by 5 minutes at most', () => {
    const wild = fc.oneof(fc.constant(0), fc.integer({ min: 180, max: 600 }));
    check(
      fc.property(whileOpen, crowd, wild, (now, everyMin, lie) => {
        const reports = [...weeksOf(() => 60, { everyMin, until: now }), said(now, lie)];
        expect(Math.abs(forecastOf(reports, now)!.waitMin - 60)).toBeLessThanOrEqual(5);
      }),
    );
  });

  test('a history with a lie in every eighth report still teaches the honest wait', () => {
    check(
      fc.property(fc.array(anyWait, { minLength: 1 }), (lies) => {
        const reports = weeksOf(() => 40).map((report, index) =>
          index % 8 === 3 ? { ...report, waitMin: lies[index % lies.length] } : report,
        );
        expect(Math.abs(forecastOf(reports, at(0, 12))!.waitMin - 40)).toBeLessThanOrEqual(6);
        for (const { waitMin } of learnHabits(reports, at(0, 4)).usual) expect(waitMin).toBe(40);
      }),
    );
  });

  test('reporting every ten minutes counts as the last of those reports alone', () => {
    check(
      fc.property(whileOpen, fc.array(anyWait, { minLength: 2, maxLength: 18 }), (start, waits) => {
        const history = weeksOf(() => 60, { until: start });
        const repeats = waits.map((wait, index) => said(start + 10 * index, wait, 'pest'));
        const last = repeats.at(-1)!;
        expect(forecastOf([...history, ...repeats], last.minute)).toEqual(
          forecastOf([...history, last], last.minute),
        );
      }),
    );
  });

  test('one person who reports 0 all day for weeks is outweighed by a few a day', () => {
    const pest = weeksOf(() => 0, { everyMin: 10, until: at(0, 16) });
    const reports = [
      ...weeksOf(() => 60, { everyMin: 120, until: at(0, 16) }),
      ...pest.map((report) => ({ ...report, reporter: 'pest' })),
    ].sort((a, b) => a.minute - b.minute);
    expect(forecastOf(reports, at(0, 16))!.waitMin).toBeGreaterThanOrEqual(55);
    const usualWaits = learnHabits(reports, at(0, 4)).usual.map(({ waitMin }) => waitMin);
    expect(new Set(usualWaits)).toEqual(new Set([60]));
  });

  test('after weeks at 60, four people who say 0 bring it to 15 or less', () => {
    const gaps = fc.array(fc.integer({ min: 0, max: 45 }), { minLength: 4, maxLength: 4 });
    check(
      fc.property(whileOpen, crowd, gaps, fc.nat(15), (start, everyMin, waits, askedAfter) => {
        let minute = start;
        const zeros = waits.map((gap) => said((minute += gap), 0));
        const reports = [...weeksOf(() => 60, { everyMin, until: start }), ...zeros];
        expect(forecastOf(reports, minute + askedAfter)!.waitMin).toBeLessThanOrEqual(15);
      }),
    );
  });
});

describe('silence', () => {
  test('it speaks only at the hours, and on the weekdays, at which the line runs', () => {
    const reports = weeksOf((day) => (day < SATURDAY ? 30 : null));
    const outlook = outlookFor(learnHabits(reports, at(0, 4)), reports, at(0, 5));
    for (let day = 0; day < 7; day++) {
      for (let hour = 5; hour < 24; hour += 0.25) {
        const runs = day < SATURDAY && hour >= 8.5 && hour <= 17.5;
        expect(outlook(at(day, hour)) !== null, `day ${day} at ${hour}`).toBe(runs);
      }
    }
  });

  test('a crowd counts for ten reports each half hour, and every hour stays known', () => {
    const { usual } = learnHabits(
      weeksOf(() => 30, { weeks: 2, everyMin: 1 }),
      at(0, 4),
    );
    expect(usual.filter(({ reportCount }) => reportCount === 2 * 20)).toHaveLength(7 * 8);
  });

  test('a report just before closing does not extend the hours', () => {
    const reports = weeksOf(() => 30, { until: at(0, 17.1) });
    expect(forecastOf(reports, at(0, 17.1), at(0, 17.75))).toBeNull();
  });

  test.each([
    ['no reports', []],
    ['one day of reports', weeksOf((day) => (day === 0 ? 30 : null), { weeks: 1 })],
    ["one person's weeks", weeksOf(() => 30).map((report) => ({ ...report, reporter: 'owner' }))],
    ['a run that stopped five weeks ago', weeksOf(() => 30, { weeks: 8, until: at(-35, 0) })],
    ['two people today', [said(at(0, 11.5), 30), said(at(0, 12), 30)]],
  ])('%s is too little', (_, reports) => {
    expect(forecastOf(reports, at(0, 12))).toBeNull();
    expect(learnHabits(reports, at(0, 4)).usual).toEqual([]);
  });

  test('three people at a new line are enough for the next hour only', () => {
    const reports = [11.5, 11.75, 12].map((hour) => said(at(0, hour), 20));
    expect(forecastOf(reports, at(0, 12), at(0, 12.9))!.waitMin).toBeCloseTo(20, -1);
    expect(forecastOf(reports, at(0, 12), at(0, 13))).toBeNull();
  });

  test('a line that people ended is silent until it next opens', () => {
    const lunchAndTea = (_: number, hour: number) => (hour <= 12 || hour >= 15 ? 30 : null);
    const reports = weeksOf(lunchAndTea, { until: at(0, 10) });
    const outlook = outlookFor(learnHabits(reports, at(0, 4)), reports, at(0, 10), at(0, 10));
    const speaks = [at(0, 10), at(0, 12), at(0, 15), at(1, 10)].map((t) => outlook(t) !== null);
    expect(speaks).toEqual([false, false, true, true]);
  });
});

describe('any reports at all', () => {
  test('changing later reports never changes an earlier forecast', () => {
    check(
      fc.property(anyReports, anyReports, whileOpen, fc.nat(1440), (one, other, now, ahead) => {
        const changed = [
          ...one.filter((report) => report.minute <= now),
          ...other.filter((report) => report.minute > now),
        ];
        expect(forecastOf(changed, now, now + ahead)).toEqual(forecastOf(one, now, now + ahead));
      }),
    );
  });

  test('ranges are in order and within the limits, also from habits stored as JSON', () => {
    check(
      fc.property(anyReports, whileOpen, (reports, now) => {
        const habits = JSON.parse(JSON.stringify(learnHabits(reports, dayStart(now))));
        const outlook = outlookFor(habits, reports, now);
        expect(outlook(now)).toEqual(forecastOf(reports, now));
        const ahead = Array.from(
          { length: 24 },
          (_, hour) => outlook(now + 60 * hour) ?? [],
        ).flat();
        expect(ahead).not.toEqual([]);
        for (const { lowMin, waitMin, highMin } of [...ahead, ...habits.usual]) {
          expect(0 <= lowMin && lowMin <= waitMin && waitMin <= highMin && highMin <= 600).toBe(
            true,
          );
        }
      }),
    );
  });
});
