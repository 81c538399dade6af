import * as z from 'zod';
import { knownPart, UNKNOWN } from './knownValues';

const kind = z.enum(['old']);
const item = z.object({ kind, mood: kind.nullable().optional() });
const page = z.object({ items: z.array(item), counts: z.partialRecord(kind, z.int()) });

test('an unknown value costs its item, its key, or only itself if it may be null', () => {
  const answer = {
    items: [{ kind: 'new' }, { kind: 'old', mood: 'new' }, { kind: 'old', extra: 1 }],
    counts: { old: 1, new: 2 },
  };
  expect(page.parse(knownPart(page, answer))).toEqual({
    items: [{ kind: 'old', mood: null }, { kind: 'old' }],
    counts: { old: 1 },
  });
});

test('a part that is unknown is not passed off as absent', () => {
  const saves = z.array(z.object({ line: item.optional() }));
  expect(knownPart(saves, [{ line: { kind: 'new' } }, {}])).toEqual([{}]);
});

test('a union keeps the variants that it knows', () => {
  const variants = z.array(
    z.discriminatedUnion('kind', [item, z.object({ kind: z.literal('b') })]),
  );
  expect(knownPart(variants, [{ kind: 'b' }, { kind: 'new' }])).toEqual([{ kind: 'b' }]);
});

test('with nothing smaller to lose, the whole answer is unknown', () => {
  expect(knownPart(item, { kind: 'new' })).toBe(UNKNOWN);
});

test('other faults are left for the schema to refuse', () => {
  const answer = { items: [{ kind: 7 }], counts: {} };
  expect(page.safeParse(knownPart(page, answer)).success).toBe(false);
});
