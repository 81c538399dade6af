import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../time/durations';
import { estimateWait, type Wait } from './estimate';
import { deriveLineState, STATE_SPAN, waitsOf, type PastReport } from './lineState';

const START = 100 * HOUR;
const ORIGIN = { createdAt: START, endedByHandAt: null };
const SEED = { seed: 17, numRuns: 300 };

type Said = [minute: number, personId: string, said: number | 'ended'];

function reportsOf(...all: Said[]): PastReport[] {
  return all.map(([minute, personId, said]) => ({
    personId,
    createdAt: START + minute * MINUTE,
    waitMin: said === 'ended' ? null : said,
    ended: said === 'ended',
    endedReason: null,
    hidden: false,
    withdrawn: false,
  }));
}

const stateOf = (reports: PastReport[], origin = ORIGIN) =>
  deriveLineState(origin, reports, START + 1000 * HOUR);

const histories = (said: fc.Arbitrary<Said[2]>) =>
  fc
    .array(fc.tuple(fc.integer({ min: 0, max: 600 }), fc.constantFrom(...'abcd'), said), {
      minLength: 1,
      maxLength: 25,
    })
    .map((all) => reportsOf(...all.toSorted((a, b) => a[0] - b[0])));
const waits = fc.integer({ min: 0, max: 24 }).map((steps) => steps * 5);
const anyReports = histories(fc.oneof(waits, waits, fc.constant('ended' as const)));

it.each<[string, Said[], number | null]>([
  [
    'two people',
    [
      [0, 'a', 'ended'],
      [5, 'c', 20],
      [30, 'b', 'ended'],
    ],
    30,
  ],
  [
    'one person twice',
    [
      [0, 'a', 'ended'],
      [10, 'a', 'ended'],
    ],
    null,
  ],
  [
    'a voter who then gave a wait',
    [
      [0, 'a', 'ended'],
      [10, 'a', 5],
      [12, 'b', 'ended'],
    ],
    null,
  ],
])('says when "ended" from %s ends the line', (_, said, minute) => {
  expect(stateOf(reportsOf(...said)).endedAt).toBe(minute && START + minute * MINUTE);
});

it('forgets the waits from before an ending, by votes or by hand', () => {
  const voted = reportsOf([0, 'a', 90], [1, 'b', 'ended'], [2, 'c', 'ended'], [3, 'd', 5]);
  const byHand = { createdAt: START, endedByHandAt: START + MINUTE };
  const comeback = { endedAt: null, recentReports: [[START + 3 * MINUTE, 0, 5]] };
  expect(stateOf(voted)).toMatchObject(comeback);
  expect(stateOf(reportsOf([0, 'a', 90], [3, 'd', 5]), byHand)).toMatchObject(comeback);
  expect(stateOf(reportsOf([1, 'a', 90]), byHand).endedAt).toBe(byHand.endedByHandAt);
});

it('keeps every wait that the estimate will ever need', () => {
  fc.assert(
    fc.property(histories(waits), fc.integer({ min: 0, max: 4 * HOUR }), (reports, delay) => {
      const { lastReportAt, recentReports } = stateOf(reports);
      const all = reports.map(({ createdAt, waitMin }): Wait => [createdAt, waitMin!]);
      const now = lastReportAt + delay;
      expect(estimateWait(waitsOf(recentReports), now)).toEqual(estimateWait(all, now));
    }),
    SEED,
  );
});

it('is, once a report is withdrawn, as if it had never been made', () => {
  fc.assert(
    fc.property(anyReports, fc.nat(), (reports, pick) => {
      const index = pick % reports.length;
      const withdrawn = reports.with(index, { ...reports[index]!, hidden: true, withdrawn: true });
      expect(stateOf(withdrawn)).toEqual(stateOf(reports.toSpliced(index, 1)));
    }),
    SEED,
  );
});

it('keeps the same waits without the reports from before its span', () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const state = stateOf(reports);
      const inSpan = reports.filter(
        ({ createdAt }) => state.lastReportAt - createdAt <= STATE_SPAN,
      );
      expect(waitsOf(stateOf(inSpan).recentReports)).toEqual(waitsOf(state.recentReports));
    }),
    SEED,
  );
});
