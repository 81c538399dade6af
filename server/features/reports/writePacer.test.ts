import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { MANY_REPORTS, WritePacer } from './writePacer';

const pauseEnds = vi.hoisted(() => [] as (() => void)[]);
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<object>()),
  setTimeout: () => new Promise<void>((resolve) => pauseEnds.push(resolve)),
}));

it("lets a busy line's first report through, and those that follow it together", async () => {
  const pacer = new WritePacer();
  const written: string[] = [];
  async function report(id: string, earlier: number) {
    const recentReports = Array(earlier).fill([0, 0, 30]);
    void pacer.waitForTurn({ id, recentReports }).then(() => written.push(id));
    await nextTurn();
  }

  for (let n = 0; n < 3; n += 1) await report('busy', MANY_REPORTS);
  for (let n = 0; n < 2; n += 1) await report('quiet', MANY_REPORTS - 1);
  expect(written.splice(0)).toEqual(['busy', 'quiet', 'quiet']);

  pauseEnds.shift()!();
  await nextTurn();
  await report('busy', MANY_REPORTS);
  expect(written).toEqual(['busy', 'busy']);
});
