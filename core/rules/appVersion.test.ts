import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isOlderVersion } from './appVersion';

it('orders versions by their numbers, not their spelling', () => {
  const versions = fc.array(fc.nat(12), { minLength: 3, maxLength: 3 });
  const rank = (parts: number[]) => parts.reduce((sum, part) => sum * 100 + part);
  fc.assert(
    fc.property(
      versions,
      versions,
      (a, b) => isOlderVersion(a.join('.'), b.join('.')) === rank(a) < rank(b),
    ),
    { seed: 1 },
  );
  expect(isOlderVersion('1.2.3', '1.2.3')).toBe(false);
});
