import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../time/durations';
import { estimateWait, pruneWaits, type Wait } from './estimate';
import { waitBand } from './waitBand';

const NOW = 100 * HOUR;
const SEED = { seed: 11 };
const ago = (...waits: [age: number, waitMin: number][]): Wait[] =>
  waits.map(([age, waitMin]) => [NOW - age, waitMin]);

const histories = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 4 * HOUR }),
      fc.integer({ min: 0, max: 120 }).map((n) => n * 5),
    ),
    { maxLength: 12 },
  )
  .map((waits) => ago(...waits.sort((a, b) => b[0] - a[0])));
const delays = fc.integer({ min: 0, max: 4 * HOUR });

describe('the estimate', () => {
  it.each([
    [[20, 40, 90], 40],
    [[20, 25], 23],
    [[0], 0],
    [[100, 5, 20], 20],
  ])('of %j is %i', (minutes, expected) => {
    expect(
      estimateWait(
        minutes.map((wait) => [NOW, wait]),
        NOW,
      )?.minutes,
    ).toBe(expected);
  });

  it('counts a report that is exactly an hour old as fresh', () => {
    expect(estimateWait(ago([HOUR, 10]), NOW)).toMatchObject({ rough: false });
    expect(estimateWait(ago([HOUR + 1, 10]), NOW)).toMatchObject({ rough: true });
  });

  it('falls back to the newest three reports of the last three hours', () => {
    const waits = ago(
      [170 * MINUTE, 600],
      [150 * MINUTE, 10],
      [120 * MINUTE, 20],
      [90 * MINUTE, 60],
    );
    expect(estimateWait(waits, NOW)).toMatchObject({
      minutes: 20,
      rough: true,
      reportCount: 3,
      trend: null,
    });
    expect(estimateWait(ago([3 * HOUR, 10]), NOW)?.minutes).toBe(10);
    expect(estimateWait(ago([3 * HOUR + 1, 10]), NOW)).toBeNull();
  });

  it.each([
    [[10], null],
    [[10, 30], 'rising'],
    [[40, 45, 20, 20], 'falling'],
    [[30, 35, 30], 'steady'],
    [[20, 40, 10], 'steady'],
    [[40, 10, 50], 'steady'],
  ])('reads %j as %s', (minutes, trend) => {
    expect(
      estimateWait(
        minutes.map((wait) => [NOW, wait]),
        NOW,
      )?.trend,
    ).toBe(trend);
  });

  it('has at least half its reports on each side', () => {
    fc.assert(
      fc.property(histories, (waits) => {
        const estimate = estimateWait(waits, NOW);
        fc.pre(estimate !== null);
        const basis = waits.slice(-estimate.reportCount).map(([, wait]) => wait);
        expect(basis.filter((wait) => wait <= estimate.minutes).length * 2).toBeGreaterThanOrEqual(
          basis.length,
        );
        expect(basis.filter((wait) => wait >= estimate.minutes).length * 2).toBeGreaterThanOrEqual(
          basis.length,
        );
      }),
      SEED,
    );
  });

  it('holds until the moment it names, and changes then', () => {
    fc.assert(
      fc.property(histories, (waits) => {
        const estimate = estimateWait(waits, NOW);
        fc.pre(estimate !== null);
        expect(estimateWait(waits, estimate.changesAt - 1)).toEqual(estimate);
        expect(estimateWait(waits, estimate.changesAt)).not.toEqual(estimate);
      }),
      SEED,
    );
  });

  it('is never changed by pruning, then or later', () => {
    fc.assert(
      fc.property(histories, delays, (waits, delay) => {
        expect(estimateWait(pruneWaits(waits, NOW), NOW + delay)).toEqual(
          estimateWait(waits, NOW + delay),
        );
      }),
      { ...SEED, numRuns: 500 },
    );
  });
});

it('bands 15 and 45 minutes as medium', () => {
  expect([0, 14, 15, 45, 46].map(waitBand)).toEqual(['short', 'short', 'medium', 'medium', 'long']);
});
