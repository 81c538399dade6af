import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Crowd } from '../support/crowd';
import { command } from '../support/instance';
import type { Engine } from '../support/lab';
import type { Scenario } from '../support/scenario';

const KILL_DURING_START_EVERY = 5;

/** kill -9 under mixed writes, again and again. */
export const kills =
  (engine: Engine): Scenario =>
  async ({ lab, size, random }) => {
    const city = await lab.city(engine);
    const server = await lab.serve(city.store, { FAULTS_SHORT_LIVED: '1' });
    const crowd = new Crowd(city, [server]);
    await crowd.openLines(size.lines);
    crowd.start({ workers: 16 });

    let startMs = 1000;
    for (let round = 0; round < size.kills; round += 1) {
      await crowd.progress(random.between(10, 60));
      // Without this, a kill would always come just after a commit.
      await sleep(random.between(0, 40));
      await server.kill();
      if (round % KILL_DURING_START_EVERY === 1) {
        server.launch();
        await sleep((startMs * random.between(40, 100)) / 100);
        await server.kill();
      }
      const before = performance.now();
      await server.start();
      startMs = performance.now() - before;
      if (round % 10 === 9) console.log(`      ${round + 1} kills on ${engine}`);
    }

    // Taken under load. A restore checks every key and reference, so it also shows any corruption.
    const file = join(lab.folder, `${engine}.backup`);
    const copy = await lab.emptyPostgres();
    for (const [store, name] of [
      [city.store, 'backup'],
      [copy, 'restore'],
    ] as const) {
      const { code, stderr } = await command(store, name, file);
      assert.equal(code, 0, stderr);
    }

    await crowd.stop();
    await server.stop();
    await crowd.verify();
    assert(crowd.setbacks.cut > 0, 'No kill caught a write under way');
    return `${size.kills} rounds, ${crowd.count} writes acknowledged, ${crowd.setbacks.cut} tries cut off, ${crowd.replays} of them already committed; none lost or doubled`;
  };
