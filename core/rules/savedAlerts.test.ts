import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decideAlert } from './savedAlerts';

type Step = number | null | 'ended';

/** The alert, if any, at each step after the first, which is the moment of saving. */
function alertsFor(steps: Step[], alertUnderMin: number | null = null) {
  const readings = steps.map((step) => ({
    ended: step === 'ended',
    estimateMin: step === 'ended' ? null : step,
  }));
  let baselineMin = readings[0]!.estimateMin;
  return readings.slice(1).map((after, index) => {
    const decision = decideAlert({ baselineMin, alertUnderMin }, readings[index]!, after);
    baselineMin = decision.baselineMin;
    return decision.alert?.kind ?? null;
  });
}

it('adds up a slow drift', () => {
  expect(alertsFor([30, 40, 49, 50, 60])).toEqual([null, null, 'wait_changed', null]);
});

it('notices a jump across the baseline', () => {
  expect(alertsFor([30, 45, 20])).toEqual([null, 'wait_changed']);
});

it('says nothing of a gap in reports, or of the first estimate after it', () => {
  expect(alertsFor([60, null, 5, 25])).toEqual([null, null, 'wait_changed']);
});

it("alerts once for each ending, and on the morning's first short wait", () => {
  expect(alertsFor([10, 'ended', 'ended', 10, 'ended'], 15)).toEqual([
    'line_ended',
    null,
    'wait_under',
    'line_ended',
  ]);
});

it('fires "under" exactly when the wait comes below the limit', () => {
  const step = fc.oneof(fc.integer({ min: 0, max: 60 }), fc.constantFrom(null, 'ended' as const));
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 2 }),
      fc.integer({ min: 1, max: 60 }),
      (steps, limit) => {
        const isUnder = steps.map((wait) => typeof wait === 'number' && wait < limit);
        const crossings = isUnder.slice(1).map((under, index) => under && !isUnder[index]);
        expect(alertsFor(steps, limit).map((kind) => kind === 'wait_under')).toEqual(crossings);
      },
    ),
    { seed: 21 },
  );
});
