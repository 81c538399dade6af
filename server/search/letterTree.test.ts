import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LetterTree } from './letterTree';

const LETTERS = ['a', 'b', 'c'];
const words = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 6 });

function everySlip(word: string) {
  return [...word, ''].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const added = LETTERS.map((other) => before + other + letter + after);
    if (!letter) return added;
    const swapped = after ? [before + after[0] + letter + after.slice(1)] : [];
    return [
      before + after,
      ...swapped,
      ...added,
      ...LETTERS.map((other) => before + other + after),
    ];
  });
}

it('gives exactly the slips that begin a known word', () => {
  fc.assert(
    fc.property(fc.array(words, { minLength: 1, maxLength: 40 }), words, (known, typed) => {
      const expected = everySlip(typed).filter((slip) => known.some((w) => w.startsWith(slip)));
      expect(new Set(new LetterTree(known).oneSlipFrom(typed))).toEqual(new Set(expected));
    }),
    { seed: 2027, numRuns: 300 },
  );
});
