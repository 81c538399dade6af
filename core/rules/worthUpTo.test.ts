import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adjustTally, EMPTY_TALLY, ratingTotals, type Rating } from './reviewTally';

const vote = (worthIt: boolean) => (actualWaitMin: number) => ({
  stars: 3,
  worthIt,
  actualWaitMin,
  reportedFromLine: true,
  isRepeat: false,
});
const votes = (yes: number[], no: number[]) => [...yes.map(vote(true)), ...no.map(vote(false))];
const limitOf = (ratings: Rating[]) =>
  ratingTotals(adjustTally(EMPTY_TALLY, ratings, [])).worthUpToMin;

it.each([
  ['yes turns to no', [10, 25, 40], [60, 75], 40],
  ['there are four reviewers', [10, 25, 40], [60], null],
  ['the next step is free', [10, 25, 36], [41, 75], 40],
  ['someone said no at the next step', [10, 25, 36], [40, 75], 35],
  ['nobody says no', [10, 15, 20, 25, 34], [], 30],
  ['nobody says yes', [], [5, 10, 20, 30, 40], null],
  ['only one says yes', [5], [10, 20, 30, 40], null],
  ['one grumbles early and one is patient', [15, 20, 30, 40, 120], [5, 50, 60, 70], 40],
  ['one claims ten hours', [10, 10, 15, 20, 600], [], 50],
  ['opinion is split at one wait', [30, 30, 30], [30, 30], null],
  ['only the long waits say yes', [60, 70], [5, 10, 15], null],
  ['only no wait at all is worth it', [0, 0, 0], [5, 10], null],
])('when %s', (_, yes, no, limit) => {
  expect(limitOf(votes(yes, no))).toBe(limit);
});

describe('for any reviews', () => {
  const runs = { seed: 20, numRuns: 1000 };
  const waitBetween = (min: number, max: number) => fc.integer({ min, max });
  const rating = fc.record({
    stars: fc.integer({ min: 1, max: 5 }),
    worthIt: fc.constantFrom(true, true, false),
    actualWaitMin: fc.oneof(waitBetween(0, 90), waitBetween(0, 600)),
    reportedFromLine: fc.constant(true),
    isRepeat: fc.constant(false),
  });
  const ratings = fc.array(rating, { maxLength: 30, size: 'max' });

  it('a limit lies within the waits that they had, and rests on two who say yes', () => {
    fc.assert(
      fc.property(ratings, (all) => {
        const limit = limitOf(all);
        fc.pre(limit !== null);
        expect(all.length).toBeGreaterThanOrEqual(5);
        expect(limit! % 5).toBe(0);
        expect(limit).toBeLessThanOrEqual(Math.max(...all.map((each) => each.actualWaitMin)));
        const nearOrPast = all.filter((each) => each.worthIt && each.actualWaitMin > limit! - 35);
        expect(nearOrPast.length).toBeGreaterThanOrEqual(2);
      }),
      runs,
    );
  });

  it('those by people never seen at the line change nothing', () => {
    fc.assert(
      fc.property(ratings, ratings, (seen, others) => {
        const unseen = others.map((each) => ({ ...each, reportedFromLine: false }));
        expect(limitOf([...unseen, ...seen])).toBe(limitOf(seen));
      }),
      runs,
    );
  });

  it('a no that becomes a yes never lowers the limit', () => {
    fc.assert(
      fc.property(ratings, waitBetween(0, 120), (all, wait) => {
        const [before, after] = [false, true].map((said) => limitOf([...all, vote(said)(wait)]));
        fc.pre(before !== null && after !== null);
        expect(after).toBeGreaterThanOrEqual(before!);
      }),
      runs,
    );
  });

  it('a clean turn is found to within a step, and short of every no', () => {
    const waits = (min: number, max: number, minLength: number) =>
      fc.array(waitBetween(min, max), { minLength });
    fc.assert(
      fc.property(waitBetween(35, 400), waits(0, 30, 3), waits(1, 200, 2), (turn, under, over) => {
        const [yes, no] = [under.map((gap) => turn - gap), over.map((gap) => turn + gap)];
        const limit = limitOf(votes(yes, no))!;
        expect(Math.abs(limit - Math.max(...yes))).toBeLessThan(5);
        expect(limit).toBeLessThan(Math.min(...no));
      }),
      runs,
    );
  });

  it('adding some and taking them away again leaves the tally as it was', () => {
    fc.assert(
      fc.property(ratings, ratings, (kept, passing) => {
        const all = adjustTally(EMPTY_TALLY, [...passing, ...kept], []);
        expect(adjustTally(all, [], passing)).toEqual(adjustTally(EMPTY_TALLY, kept, []));
      }),
      runs,
    );
  });
});
