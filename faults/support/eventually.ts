import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../core/time/durations';

const PATIENCE = 30 * SECOND;

/** Repeats `check` until it stops throwing. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = performance.now() + PATIENCE;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
