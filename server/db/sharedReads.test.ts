import { expect, it } from 'vitest';
import { SharedReads } from './sharedReads';

it('reads once for those who ask together, and apart for another key', async () => {
  const reads = new SharedReads<number>();
  let count = 0;
  const ask = (key: string) => reads.get(key, async () => (count += 1));
  expect(await Promise.all(['a', 'a', 'b', 'a'].map(ask))).toEqual([1, 1, 2, 1]);
});

it('never answers with a read that began before the question', async () => {
  const reads = new SharedReads<string>();
  let later: Promise<string> | undefined;
  const first = reads.get('a', async () => {
    later = reads.get('a', async () => 'after the write');
    return 'before the write';
  });
  expect([await first, await later]).toEqual(['before the write', 'after the write']);
});
