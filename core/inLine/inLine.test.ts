import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { REPORT_COOLDOWN } from '../rules/reporting';
import { MINUTE } from '../time/durations';
import { addCount, countedPace, type HeadCount } from './headCounts';
import { minutesPerPerson } from './linePace';
import { isPromptOpen, planAfterAsk, planAfterReport, planOnJoining } from './prompts';
import { timeLeft } from './timeLeft';

type Count = [minute: number, ahead: number];
const counted = (...counts: Count[]) =>
  counts.reduce<HeadCount[]>(
    (held, [minute, ahead]) => addCount(held, { at: minute * MINUTE, ahead }),
    [],
  );
const leftAt = (minute: number, headlineMin: number | null, ...counts: Count[]) =>
  timeLeft({ startedAt: 0, headlineMin, counts: counted(...counts) }, minute * MINUTE);

describe('time left', () => {
  it('starts from the headline, and admits when the clock has passed it', () => {
    expect(leftAt(0, 30)).toMatchObject({ basis: 'headline', likelyAt: 30 * MINUTE });
    expect([30, 31, 59].map((minute) => leftAt(minute, 30)?.progress)).toEqual([
      'on_time',
      'slow',
      'overtaken',
    ]);
  });

  it('goes by the pace alone when the headline is missing or has run out', () => {
    expect(leftAt(10, null, [0, 40])).toBeNull();
    for (const headlineMin of [null, 10])
      expect(leftAt(70, headlineMin, [60, 40], [70, 30])).toMatchObject({
        basis: 'pace',
        likelyAt: 100 * MINUTE,
        progress: 'on_time',
      });
  });

  it('takes no pace from a line that has not moved', () => {
    expect(leftAt(10, 30, [0, 40], [10, 40])).toEqual(leftAt(10, 30));
  });

  it('is an ordered range from now on, whatever is counted', () => {
    const counts = fc.array(fc.tuple(fc.nat(600), fc.nat(2000)));
    const property = fc.property(fc.nat(600), counts, fc.nat(60), (headlineMin, given, later) => {
      const inOrder = [...given].sort(([a], [b]) => a - b);
      const minute = (inOrder.at(-1)?.[0] ?? 0) + later;
      const { earliestAt, likelyAt, latestAt } = leftAt(minute, headlineMin, ...inOrder)!;
      expect(earliestAt).toBeGreaterThanOrEqual(minute * MINUTE);
      expect(likelyAt).toBeGreaterThanOrEqual(earliestAt);
      expect(latestAt).toBeGreaterThanOrEqual(likelyAt);
      expect(latestAt).toBeLessThan(Infinity);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('reads a quick second count as a correction, and a higher one as a fresh start', () => {
  expect(counted([0, 40], [0.5, 38])).toEqual([{ at: 0, ahead: 38 }]);
  expect(countedPace(counted([0, 40], [5, 50]))).toBeNull();
  expect(countedPace(counted([0, 40], [5, 50], [10, 45], [15, 30]))).toBe(2);
});

describe('prompts', () => {
  it('come when the cooldown ends, and at once for an ask that can be answered', () => {
    const reported = planOnJoining(-2 * MINUTE, 0);
    expect(planAfterAsk(reported, MINUTE, MINUTE).times).toEqual([8 * MINUTE]);
    const asked = planAfterAsk(planOnJoining(null, 0), MINUTE, MINUTE);
    expect(asked.times).toEqual([MINUTE]);
    expect(isPromptOpen(asked, MINUTE)).toBe(true);
    expect(planAfterAsk(asked, MINUTE, 20 * MINUTE)).toBe(asked);
    expect(isPromptOpen(planAfterReport(asked, 2 * MINUTE), 3 * MINUTE)).toBe(false);
  });

  it('number three at most, a cooldown apart, and none that was given is forgotten', () => {
    const property = fc.property(
      fc.array(fc.tuple(fc.nat(15), fc.boolean()), { size: 'medium' }),
      (steps) => {
        let [plan, now] = [planOnJoining(null, 0), 0];
        for (const [minutes, isAsk] of steps) {
          now += minutes * MINUTE;
          const given = plan.times.filter((at) => at <= now);
          plan = isAsk ? planAfterAsk(plan, now, now) : planAfterReport(plan, now);
          expect(plan.times.slice(0, given.length)).toEqual(given);
        }
        expect(plan.times.length).toBeLessThanOrEqual(3);
        for (const [index, at] of plan.times.slice(1).entries())
          expect(at - plan.times[index]!).toBeGreaterThanOrEqual(REPORT_COOLDOWN);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['three people who agree', 'abc', [20, 30, 30], 0.5],
  ['one wild count', 'abc', [30, 30, 600], 0.5],
  ['one person alone', 'aaa', [30, 30, 30], null],
  ['people who disagree', 'abc', [5, 30, 120], null],
])("a line's pace from %s", (_name, people, waits, pace) => {
  const reports = waits.map((waitMin, index) => ({
    personId: people[index]!,
    waitMin,
    peopleCount: 60,
  }));
  expect(minutesPerPerson(reports)).toBe(pace);
});
