import assert from 'node:assert/strict';
import { Crowd } from '../support/crowd';
import { command } from '../support/instance';
import type { Scenario } from '../support/scenario';

/** Servers started on an embedded folder that is being written to. */
export const secondProcess: Scenario = async ({ lab, size }) => {
  const city = await lab.embeddedCity();
  const server = await lab.serve(city.store);
  const crowd = new Crowd(city, [server]);
  await crowd.openLines(size.lines);
  crowd.start({ workers: 2, pause: 40 });

  const intruders = await Promise.all(
    [1, 2].map(() => command(city.store, 'serve', '--port', '0')),
  );
  for (const { code, stderr } of intruders) {
    assert.equal(code, 1);
    assert.equal(stderr, `Another process is using the data folder ${city.store.DATA_DIR}.\n`);
  }

  await crowd.stop();
  await server.stop();
  await crowd.verify();
  assert.deepEqual(crowd.setbacks, { refused: 0, cut: 0 });
  return `${intruders.length} refused; ${crowd.count} writes undisturbed`;
};
