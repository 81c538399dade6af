import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { GroupCommit } from './groupCommit';

/** A queue whose transactions stay open until the test ends them. */
function heldQueue(lanes: number) {
  const open: { items: number[]; commit(): void }[] = [];
  const queue = new GroupCommit<number, number>(
    (items) => new Promise((resolve) => open.push({ items, commit: () => resolve(items) })),
    lanes,
  );
  const answers: Promise<number>[] = [];
  const submit = async (count: number) => {
    for (let n = 0; n < count; n += 1) answers.push(queue.submit(answers.length));
    await nextTurn();
    await nextTurn();
  };
  return { open, answers, submit, sizes: () => open.map(({ items }) => items.length) };
}

it('opens a second transaction only for a sizeable group, and never a third', async () => {
  const { open, answers, submit, sizes } = heldQueue(2);
  await submit(1);
  await submit(3);
  expect(sizes()).toEqual([1]);
  await submit(15);
  await submit(20);
  expect(sizes()).toEqual([1, 18]);

  open[1]!.commit();
  await submit(0);
  await submit(2);
  expect(sizes()).toEqual([1, 18, 20]);

  open[0]!.commit();
  open[2]!.commit();
  await submit(0);
  expect(sizes()).toEqual([1, 18, 20, 2]);
  open[3]!.commit();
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
