import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { GroupCommit } from './groupCommit';

it('gathers the writes that arrive during a commit into the next one', async () => {
  const open: { items: number[]; commit(): void }[] = [];
  const queue = new GroupCommit<number, number>(
    (items) => new Promise((resolve) => open.push({ items, commit: () => resolve(items) })),
  );
  const answers: Promise<number>[] = [];
  const sizesAfter = async (count: number) => {
    for (let n = 0; n < count; n += 1) answers.push(queue.submit(answers.length));
    await nextTurn();
    await nextTurn();
    return open.map(({ items }) => items.length);
  };

  expect(await sizesAfter(2)).toEqual([2]);
  expect(await sizesAfter(230)).toEqual([2]);
  open[0]!.commit();
  expect(await sizesAfter(0)).toEqual([2, 200]);
  open[1]!.commit();
  expect(await sizesAfter(1)).toEqual([2, 200, 31]);
  open[2]!.commit();
  expect(await Promise.all(answers)).toEqual(answers.map((_, n) => n));
});

it('fails only the write that the database rejects', async () => {
  const fault = Object.assign(new Error('duplicate key'), { code: '23505' });
  const queue = new GroupCommit<number, number>(async (items) => {
    if (items.includes(2)) throw fault;
    return items;
  });
  const answers = [1, 2, 3].map((item) => queue.submit(item).catch((error) => error));
  expect(await Promise.all(answers)).toEqual([1, fault, 3]);
});
