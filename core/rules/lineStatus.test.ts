import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, HOUR } from '../time/durations';
import { lineStatus, needsRestart, statusChangesAt } from './lineStatus';

const silent = { lastReportAt: 0, endedAt: null };

it.each([
  [2 * HOUR, 'active'],
  [2 * HOUR + 1, 'stale'],
  [8 * HOUR - 1, 'stale'],
  [8 * HOUR, 'ended'],
])('a line silent for %i ms is %s', (silence, status) => {
  expect(lineStatus(silent, silence)).toBe(status);
});

it('reopens for exactly a day after ending, by silence or by people', () => {
  expect([0, 1].map((extra) => needsRestart(silent, 8 * HOUR + DAY + extra))).toEqual([
    false,
    true,
  ]);
  expect(
    [0, 1].map((extra) => needsRestart({ lastReportAt: 0, endedAt: HOUR }, HOUR + DAY + extra)),
  ).toEqual([false, true]);
});

it('keeps its status until the moment it names', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 8 * HOUR - 1 }), (now) => {
      const changesAt = statusChangesAt(silent, now)!;
      expect(lineStatus(silent, changesAt - 1)).toBe(lineStatus(silent, now));
      expect(lineStatus(silent, changesAt)).not.toBe(lineStatus(silent, now));
    }),
    { seed: 3 },
  );
});
