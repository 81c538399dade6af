import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../time/durations';
import { wordStart } from './placeAlerts';
import { decideAlert, hasMoved, stillHolds, wordAlert } from './savedAlerts';

type Step =
  | number
  | null
  | 'ended'
  | { wait: number; after?: number; forecastMin?: number; doubt?: 'disagree' };

function readingsOf(steps: Step[]) {
  let at = 0;
  return steps.map((step) => {
    const {
      wait = null,
      after = MINUTE,
      forecastMin = null,
      doubt = null,
    } = typeof step === 'number' ? { wait: step } : step === 'ended' ? {} : (step ?? {});
    at += after;
    const estimateAt = wait === null ? null : at;
    return { ended: step === 'ended', headlineMin: wait, estimateAt, forecastMin, doubt };
  });
}

/** The decision at each step after the first, which is the moment of saving. */
function decisionsFor(steps: Step[], alertUnderMin: number | null) {
  const readings = readingsOf(steps);
  const baselineMin = readings[0].headlineMin;
  let memory = { baselineMin, limitMet: (baselineMin ?? Infinity) < (alertUnderMin ?? 0) };
  return readings.slice(1).map((after, index) => {
    const [was, before] = [memory, readings[index]];
    const { alert, ...remembered } = decideAlert({ ...was, alertUnderMin }, before, after);
    memory = remembered;
    return { kind: alert?.kind ?? null, was, remembered, before, after };
  });
}

const alertsFor = (steps: Step[], alertUnderMin: number | null = null) =>
  decisionsFor(steps, alertUnderMin).map(({ kind }) => kind);

it('adds up a slow drift', () => {
  expect(alertsFor([30, 40, 49, 50, 60])).toEqual([null, null, 'wait_changed', null]);
});

it('notices a jump across the baseline', () => {
  expect(alertsFor([30, 45, 20])).toEqual([null, 'wait_changed']);
});

it('says nothing of a gap in reports, or of the first estimate after it', () => {
  expect(alertsFor([60, null, 5, 25])).toEqual([null, null, 'wait_changed']);
  expect(alertsFor([60, { wait: 5, after: 3 * HOUR + 1 }])).toEqual([null]);
});

it("alerts once for each ending, and on the morning's first short wait", () => {
  expect(alertsFor([10, 'ended', 'ended', 10, 'ended'], 15)).toEqual([
    'line_ended',
    null,
    'wait_under',
    'line_ended',
  ]);
});

it('fires once for a wait that hovers at the limit, and again only after it was 5 over', () => {
  expect(alertsFor([18, 13, 15, 13, 19, 10, 20, 10], 15)).toEqual([
    'wait_under',
    null,
    null,
    null,
    null,
    null,
    'wait_under',
  ]);
});

it('fires again for a line that went stale in between', () => {
  const waits = [
    { wait: 5, after: 2 * HOUR },
    { wait: 5, after: 2 * HOUR + 1 },
  ];
  expect(alertsFor([5, ...waits], 15)).toEqual([null, 'wait_under']);
});

it('holds "under" back while the forecast or the other reports dispute it', () => {
  const steps: Step[] = [
    20,
    { wait: 10, forecastMin: 20 },
    { wait: 10, doubt: 'disagree' },
    { wait: 10, forecastMin: 19 },
  ];
  expect(alertsFor(steps, 15)).toEqual([null, null, 'wait_under']);
});

it('has no news of a line that has not moved, except for a limit above the wait that is not yet met', () => {
  const reading = fc.record({
    wait: fc.constantFrom(5, 15, 20, 45),
    after: fc.constantFrom(MINUTE, 150 * MINUTE, 4 * HOUR),
    forecastMin: fc.constantFrom(5, 45),
  });
  const step = fc.oneof(reading, reading, fc.constantFrom(null, 'ended' as const));
  fc.assert(
    fc.property(fc.array(step, { minLength: 2 }), fc.constantFrom(null, 15, 20), (steps, limit) => {
      for (const { kind, was, remembered, before, after } of decisionsFor(steps, limit)) {
        const isWaiting = !was.limitMet && (limit ?? 0) > (after.headlineMin ?? Infinity);
        if (!hasMoved(before, after) && !isWaiting) expect([kind, remembered]).toEqual([null, was]);
      }
    }),
    { seed: 21, numRuns: 500 },
  );
});

it('still holds when the wait has gone further, and not when it came back or is rough', () => {
  const holds = (alert, headlineMin, rough = false) => stillHolds(alert, { headlineMin, rough });
  const under = { kind: 'wait_under', againstMin: 15, waitMin: 10 };
  const down = { kind: 'wait_changed', againstMin: 60, waitMin: 30 };
  expect([holds(under, 0), holds(under, 14), holds(down, 5), holds(down, 40)]).not.toContain(false);
  expect([
    holds(under, 15),
    holds(under, 10, true),
    holds(under, null),
    holds(down, 45),
    holds(down, 90),
  ]).not.toContain(true);
});

it('words a long wait in hours, as the screens do', () => {
  const pin = (headlineMin: number) => ({
    headlineMin,
    doubt: null,
    otherMin: null,
    endedReason: null,
    reportCount: 2,
    rough: false,
  });
  const changed = (againstMin: number, wait: number) =>
    wordAlert({ kind: 'wait_changed', againstMin }, pin(wait));
  expect(changed(30, 60)).toBe('The wait is up to 60 min, from 30');
  expect(changed(90, 180)).toBe('The wait is up to 3 h, from 90 min');
  expect(changed(135, 90)).toBe('The wait is down to 90 min, from 2 h 15 min');
  expect(wordStart({ ...pin(180), placeName: 'Lucali' })).toMatch(/The wait is 3 h$/);
});
