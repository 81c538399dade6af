import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE, toIso } from '../time/durations';
import { estimateWait } from './estimate';
import { areFar, areOff, checkAgainstForecast, endedReasonOf, headlineOf } from './headline';
import { describeDoubt, describeEnding } from './headlineWords';
import { type RecentReport, waitsOf } from './lineState';

const NOW = Date.parse('2027-01-15T11:20:00-05:00');
const SEED = { seed: 17, numRuns: 1000 };

/** "a20 b40 asold_out": who said what, oldest first and a minute apart. */
const said = (text: string): RecentReport[] =>
  text.split(' ').map((word, index, all) => {
    const what = word.slice(1);
    return [
      NOW - (all.length - index) * MINUTE,
      word.charCodeAt(0),
      /^\d/.test(what) ? +what : what,
    ];
  }) as RecentReport[];

function shown(reports: RecentReport[], now = NOW) {
  const estimate = estimateWait(waitsOf(reports), now);
  return {
    ...headlineOf(reports, estimate),
    endedReason: endedReasonOf(reports),
    estimateMin: estimate?.minutes ?? null,
    reportCount: estimate?.reportCount ?? 0,
    rough: estimate?.rough ?? false,
  };
}

describe('the headline', () => {
  it.each([
    ['a30', 30, null, null],
    ['a10 b40', 25, null, null],
    [
      'a20 b20 c600 c600 c600',
      20,
      'one_person',
      'Counting each person once gives 20 min; repeated reports make it 10 h',
    ],
    ['a60 b60 c60 d0 e0', 0, 'changed', 'Two people now say 0; it was 60'],
    ['a60 b60 c60 d0 d0', 60, null, null],
    ['a20 b20 c20 d35 e600', 35, 'changed', 'Two people now say 35; it was 20'],
    ['a10 b350', 10, 'disagree', 'Reports disagree: it may be 10 min or 5 h 50 min'],
    ['a350 b10', 10, 'disagree', 'Reports disagree: it may be 10 min or 5 h 50 min'],
    ['a0 b350', 0, 'disagree', 'Reports disagree: it may be 0 min or 5 h 50 min'],
    ['a90 b0', 90, 'disagree', 'Reports disagree: it may be 90 or 0'],
    ['a40 bsold_out', null, 'maybe_ended', 'One person says this has sold out; the wait was 40'],
    ['aended', null, 'maybe_ended', 'One person says this has ended; nobody has confirmed it'],
    ['a40 bclosed c40', 40, null, null],
  ])('of %s is %s, with the doubt %s', (reports, headlineMin, doubt, sentence) => {
    const line = shown(said(reports));
    expect([line.headlineMin, line.doubt, describeDoubt(line)]).toEqual([
      headlineMin,
      doubt,
      sentence,
    ]);
  });

  it('is 40 for 20, 40 and 90, whoever says them and in whatever order', () => {
    const orders = fc.shuffledSubarray([20, 40, 90], { minLength: 3 });
    fc.assert(
      fc.property(orders, fc.constantFrom('abc', 'aaa'), (waits, who) => {
        const reports = said(waits.map((wait, index) => who[index] + wait).join(' '));
        expect(shown(reports)).toMatchObject({ headlineMin: 40, doubt: null });
      }),
      { ...SEED, numRuns: 60 },
    );
  });

  it('is unusual when the forecast is off it and nothing else is in doubt', () => {
    const against = (reports: string, forecastMin: number | null) =>
      describeDoubt(checkAgainstForecast(shown(said(reports)), forecastMin));
    expect(against('a200', 30)).toBe('One report says 3 h 20 min; usually 30 min at this hour');
    expect(against('a41 b41', 30)).toBe('Reports say 41; usually 30 at this hour');
    expect([against('a40', 30), against('a200', null)]).toEqual([null, null]);
  });

  it('lets the forecast choose between two reports, but not side with one person against two', () => {
    const leadOf = (reports: string, forecastMin: number) =>
      checkAgainstForecast(shown(said(reports)), forecastMin).headlineMin;
    expect([leadOf('a90 b5', 80), leadOf('a90 b5', 20)]).toEqual([90, 5]);
    expect(leadOf('a20 b20 c60 c600', 600)).toBe(20);
  });

  it('gives no wait after a lone "ended" report, however long ago that was', () => {
    for (const later of [0, HOUR, 2 * HOUR, 4 * HOUR]) {
      expect(shown(said('a40 bended'), NOW + later)).toMatchObject({
        headlineMin: null,
        doubt: 'maybe_ended',
      });
    }
  });

  const waits = fc.integer({ min: 0, max: 120 }).map((steps) => 5 * steps);

  it("leaves the estimate the spec's median, and departs from it only with a doubt", () => {
    const report = fc.tuple(
      fc.integer({ min: NOW - 4 * HOUR, max: NOW }),
      fc.nat(3),
      fc.oneof({ arbitrary: waits, weight: 6 }, { arbitrary: fc.constant('ended'), weight: 1 }),
    );
    fc.assert(
      fc.property(fc.array(report, { maxLength: 12 }), (unordered) => {
        const reports = unordered.sort(([a], [b]) => a - b) as RecentReport[];
        const within = (age: number) =>
          reports
            .filter(([at, , what]) => what !== 'ended' && NOW - at <= age)
            .map(([, , what]) => +what);
        const basis = within(HOUR).length > 0 ? within(HOUR) : within(3 * HOUR).slice(-3);
        basis.sort((a, b) => a - b);
        const middle = (basis.length - 1) / 2;
        const median = Math.round((basis[Math.floor(middle)] + basis[Math.ceil(middle)]) / 2);

        const { estimateMin, headlineMin, doubt } = shown(reports);
        expect(estimateMin).toBe(basis.length > 0 ? median : null);
        if (doubt === null) expect(headlineMin).toBe(estimateMin);
      }),
      SEED,
    );
  });

  it('cannot be put far from all of two or more who agree by one person, however often they report', () => {
    const agreeing = fc
      .tuple(waits, fc.array(fc.nat(30), { minLength: 2, maxLength: 6 }))
      .map(([least, extras]) => extras.map((extra) => least + 5 * extra))
      .map((all) => all.map((wait) => (areOff(wait, Math.min(...all)) ? Math.min(...all) : wait)));
    const attacked = fc
      .tuple(agreeing, fc.array(waits, { minLength: 1, maxLength: 6 }))
      .chain(([honest, lies]) => {
        const reports = [
          ...honest.map((wait, index) => [NOW, index + 1, wait]),
          ...lies.map((lie) => [NOW, 0, lie]),
        ];
        return fc.tuple(
          fc.constant(honest),
          fc.shuffledSubarray(reports, { minLength: reports.length }),
        );
      });
    fc.assert(
      fc.property(attacked, ([honest, reports]) => {
        const { headlineMin } = shown(reports as RecentReport[]);
        expect(honest.every((wait) => areFar(wait, headlineMin!))).toBe(false);
      }),
      { ...SEED, numRuns: 5000 },
    );
  });
});

describe('an ending', () => {
  it.each([
    ['a30 bsold_out csold_out', 'sold_out'],
    ['a30 bsold_out cclosed', 'closed'],
    ['a30 bsold_out cended', 'sold_out'],
    ['asold_out b30 cended', null],
    ['aclosed b30', null],
  ])('after %s has the reason %s', (reports, reason) => {
    expect(endedReasonOf(said(reports))).toBe(reason);
  });

  it('is dated by the time today, and by the day after that', () => {
    const lastReportAt = toIso(NOW);
    expect([
      describeEnding({ endedReason: 'sold_out', lastReportAt }, NOW + 12 * HOUR),
      describeEnding({ endedReason: 'closed', lastReportAt }, NOW + 13 * HOUR),
      describeEnding({ endedReason: null, lastReportAt }, NOW),
    ]).toEqual(['Sold out at 11:20 am', 'Closed on Jan 15', 'Ended']);
  });
});
