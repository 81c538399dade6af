import { HOUR, MINUTE, toIso } from '../../core/time/durations';
import { formatCounter } from './formatCounter';
import { formatDistance } from './formatDistance';
import { formatProse } from './formatProse';
import { formatAge, formatClock, formatDuration, formatSince, formatSpokenAge } from './formatTime';
import { formatRange } from './formatUsual';
import {
  formatEvidence,
  formatFreshness,
  formatShortDoubt,
  formatSpokenLine,
  formatWaitSpan,
} from './formatWait';

const now = Date.parse('2027-01-16T02:05:00Z');

test.each([
  [-5 * MINUTE, 'just now', 'just now'],
  [MINUTE - 1, 'just now', 'just now'],
  [MINUTE, '1 min ago', '1 minute ago'],
  [HOUR - 1, '59 min ago', '59 minutes ago'],
  [2 * HOUR + 5 * MINUTE, '2 h ago', '2 hours ago'],
  [49 * HOUR, '2 days ago', '2 days ago'],
])('an age of %i ms reads "%s"', (age, written, spoken) => {
  expect([formatAge(now - age, now), formatSpokenAge(now - age, now)]).toEqual([written, spoken]);
});

test('durations over an hour are split', () => {
  expect([0, 45, 120, 95].map(formatDuration)).toEqual(['0 min', '45 min', '2 h', '1 h 35 min']);
});

test("the clock is New York's", () => {
  expect(formatClock(now)).toBe('9:05 pm');
});

test.each([
  [0, '10 ft'],
  [40, '130 ft'],
  [300, '980 ft'],
  [304, '0.2 mi'],
  [1609, '1 mi'],
  [3_940_000, '2,448 mi'],
])('%i m is %s', (meters, text) => {
  expect(formatDistance(meters)).toBe(text);
});

test('the counter appears near the limit and counts an emoji once', () => {
  const counters = ['a', '🥐🥐🥐', 'abcdef'].map((text) => formatCounter(text, { max: 4 }));
  expect(counters).toEqual([undefined, '1 left', '2 over']);
});

describe('a line in words', () => {
  const reportedAt = toIso(now - 4 * MINUTE);
  const line = {
    title: 'Croissant drop',
    status: 'active' as const,
    headlineMin: 40,
    doubt: null,
    otherMin: null,
    endedReason: null,
    rough: false,
    reportCount: 3,
    estimateAt: reportedAt,
    lastReportAt: reportedAt,
  };

  test.each([
    [{}, 'medium wait, 40 minutes, updated 4 minutes ago', '3 reports · 4 min ago'],
    [{ headlineMin: 0 }, 'short wait, 0 minutes, updated 4 minutes ago', '3 reports · 4 min ago'],
    [
      { rough: true, reportCount: 1 },
      'medium wait, roughly 40 minutes, updated 4 minutes ago',
      'Rough guess from 1 report · 4 min ago',
    ],
    [{ status: 'stale' as const }, 'stale, last report 4 minutes ago', 'Last report 4 min ago'],
    [
      { headlineMin: null, estimateAt: null },
      'no recent reports, last report 4 minutes ago',
      'Last report 4 min ago',
    ],
  ])('%j', (change, spoken, evidence) => {
    expect(formatSpokenLine({ ...line, ...change }, now)).toBe(`Croissant drop, ${spoken}`);
    expect(formatEvidence({ ...line, ...change }, now)).toBe(evidence);
  });

  test.each([
    [{ rough: true }, null, 'Rough · 4 min ago'],
    [{ doubt: 'changed', otherMin: 180 }, 'Was 3 h', '4 min ago'],
    [{ doubt: 'changed', otherMin: 180, status: 'stale', rough: true }, null, '4 min ago'],
    [{ doubt: 'maybe_ended', endedReason: 'closed', status: 'stale' }, 'Closed?', '4 min ago'],
    [{ status: 'ended', endedReason: 'sold_out' }, null, `Sold out at ${formatClock(reportedAt)}`],
  ] as const)('in a row, %j', (change, doubt, freshness) => {
    expect(formatShortDoubt({ ...line, ...change })).toBe(doubt);
    expect(formatFreshness({ ...line, ...change }, now)).toBe(freshness);
  });
});

test.each([
  [[], null],
  [[45, 10, 20], '10–45 min'],
  [[119], '119 min'],
  [[5, 180], '5m–3h'],
  [[120, 130, 150], '2–2½ hr'],
])('waits of %j span %s', (waits, span) => {
  expect(formatWaitSpan(waits)).toBe(span);
});

test('a copy from an earlier New York day carries its date', () => {
  const fetchedAt = '2027-01-16T04:05:00.000Z';
  expect(formatSince(fetchedAt, Date.parse('2027-01-16T04:59:00Z'))).toBe('11:05 pm');
  expect(formatSince(fetchedAt, Date.parse('2027-01-16T05:00:00Z'))).toBe('Jan 15, 11:05 pm');
});

test.each([
  [10, 10, 'about 10 min'],
  [90, 115, '90 to 115 min'],
  [110, 135, '1 h 50 min to 2 h 15 min'],
  [120, 120, 'about 2 h'],
])('a usual wait of %d to %d minutes reads "%s"', (lowMin, highMin, words) => {
  expect(formatRange({ waitMin: lowMin, lowMin, highMin })).toBe(words);
});

test('a run of blank lines shows as one, and single breaks stay', () => {
  expect(formatProse('Long\n\n \n\r\n\nbut good\nGo early')).toBe('Long\n\nbut good\nGo early');
});
