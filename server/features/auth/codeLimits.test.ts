import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { hasTryLeft, nextSendAt, type TriedCode } from './codeLimits';

/** Guesses at one address for some days, resting for each of `pauses` in turn after a code. */
function attack(days: number, pauses: number[]) {
  let codes: TriedCode[] = [];
  let [guesses, longestWait, turn] = [0, 0, 0];
  for (let now = 0; now < days * DAY; now += MINUTE) {
    codes = codes.filter(({ createdAt }) => createdAt > now - DAY);
    longestWait = Math.max(longestWait, nextSendAt(codes) - now);
    if (nextSendAt(codes) > now) continue;
    codes.unshift({ createdAt: now, tries: 0 });
    for (; hasTryLeft(codes); guesses += 1) codes[0]!.tries += 1;
    now += pauses[turn++ % pauses.length]! * MINUTE;
  }
  return { guesses, longestWait };
}

it('gives a tireless guesser 48 tries on the first day, and 25 a day after it', () => {
  expect([attack(1, [0]).guesses, attack(31, [0]).guesses]).toEqual([48, 48 + 30 * 25]);
});

it('gives no rhythm more, and never makes the owner wait over an hour', () => {
  const pause = fc.oneof({ arbitrary: fc.constant(0), weight: 8 }, fc.nat(24 * 60));
  fc.assert(
    fc.property(fc.array(pause, { minLength: 1, maxLength: 40 }), (pauses) => {
      const { guesses, longestWait } = attack(10, pauses);
      expect(guesses).toBeLessThanOrEqual(10 * 25 + 24);
      expect(longestWait).toBeLessThanOrEqual(HOUR);
    }),
    { seed: 1, numRuns: 30 },
  );
});
