import { expect, it } from 'vitest';
import type { Pin } from '../contract/lines';
import { HOUR, MINUTE, toIso } from '../time/durations';
import { agePin, isOlderPin } from './pinAge';

const pin = {
  status: 'active',
  estimateMin: 5,
  rough: false,
  lastReportAt: toIso(0),
  estimateAt: toIso(0),
  validUntil: toIso(HOUR + 1),
  version: 2,
} as Pin;

it.each([
  [-HOUR, { status: 'stale', estimateMin: null }],
  [61 * MINUTE, { status: 'active', estimateMin: 5, rough: true }],
  [125 * MINUTE, { status: 'stale', estimateMin: 5, rough: true }],
  [181 * MINUTE, { status: 'stale', estimateMin: null }],
  [8 * HOUR, { status: 'ended', estimateMin: null }],
])('a cached pin after %i ms reads %j', (age, expected) => {
  expect(agePin(pin, age)).toMatchObject(expected);
});

it('keeps a doubt as long as its wait, and a claim that the line has ended until it has', () => {
  const disputed = { ...pin, headlineMin: 0, doubt: 'changed', otherMin: 60 } as Pin;
  expect(agePin(disputed, 3 * HOUR)).toMatchObject({
    headlineMin: 0,
    doubt: 'changed',
    otherMin: 60,
  });
  expect(agePin(disputed, 3 * HOUR + 1)).toMatchObject({
    headlineMin: null,
    doubt: null,
    otherMin: null,
  });

  const soldOut = { ...pin, doubt: 'maybe_ended', otherMin: 5, endedReason: 'sold_out' } as Pin;
  expect(agePin(soldOut, 4 * HOUR)).toMatchObject({ doubt: 'maybe_ended', otherMin: null });
  expect(agePin(soldOut, 8 * HOUR)).toMatchObject({ doubt: null, endedReason: 'sold_out' });
});

it('returns the same pin while it is true, so nothing redraws', () => {
  expect(agePin(pin, HOUR)).toBe(pin);
});

it('orders pins by write, then by the clock', () => {
  const later = { ...pin, validUntil: toIso(2 * HOUR) };
  const ended = { ...pin, validUntil: null };
  expect(isOlderPin({ ...later, version: 1 }, pin)).toBe(true);
  expect([isOlderPin(pin, later), isOlderPin(later, ended)]).toEqual([true, true]);
  expect([isOlderPin(later, pin), isOlderPin(ended, later), isOlderPin(pin, pin)]).toEqual([
    false,
    false,
    false,
  ]);
});
