import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NewestFew } from './newestFew';

it('picks what a stable sort would put first', () => {
  // An age is negative when another instance's clock is ahead.
  const ages = fc.array(fc.integer({ min: -5, max: 40 }), { size: 'large' });
  fc.assert(
    fc.property(ages, fc.integer({ min: 1, max: 8 }), (all, limit) => {
      const freshest = new NewestFew<number>(limit);
      all.forEach((age, index) => freshest.offer(index, age));
      const sorted = [...all.keys()].sort((a, b) => all[a] - all[b]);
      expect([freshest.take(), freshest.offered]).toEqual([sorted.slice(0, limit), all.length]);
    }),
    { seed: 1 },
  );
});
