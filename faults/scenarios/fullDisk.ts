import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ok } from '../../server/testing/client';
import { Crowd } from '../support/crowd';
import { eventually } from '../support/eventually';
import { command } from '../support/instance';
import type { Lab } from '../support/lab';
import type { Scenario } from '../support/scenario';

const DISK_MB = 160;

/** Every write to a file fails at once, with no warning: the worst that a disk can do. */
export const failingWrites: Scenario = async ({ lab, size }) => {
  const city = await lab.embeddedCity();
  const server = await lab.serve(city.store);
  const crowd = new Crowd(city, [server]);
  await crowd.openLines(size.lines);
  crowd.start({ workers: 4 });
  await crowd.progress(50);

  execFileSync('prlimit', ['--pid', `${server.process.child.pid}`, '--fsize=1000000']);
  assert.equal(await server.process.exited, 1);
  assert.match(server.process.stderr, /The database stopped, .*File too large\.\n$/);

  await server.start();
  await crowd.progress(50);
  await crowd.stop();
  await server.stop();
  await crowd.verify();
  return `the server exited with one sentence; all ${crowd.count} writes are there after a restart`;
};

/** Another program fills the disk to the last byte, and later makes room. */
export const fullDisk: Scenario = async ({ lab, size }) => {
  const disk = await mountSmallDisk(lab);
  try {
    const city = await lab.embeddedCity(disk.path);
    const server = await lab.serve(city.store);
    const crowd = new Crowd(city, [server]);
    await crowd.openLines(size.lines);
    crowd.start({ workers: 4, pause: 20 });
    await crowd.progress(50);

    const filler = join(disk.path, 'filler');
    await writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20)).catch(() => {});
    await eventually(() => assert.match(server.process.stderr, /has under \d+ MB free/));
    await crowd.until(() => crowd.setbacks.refused > 20);
    await ok(server.guest.get('/lines?bbox=-74,40.6,-73.9,40.8'));
    const backup = await command(city.store, 'backup', join(disk.path, 'backup'));
    assert.match(backup.stderr, /^The backup could not be written .*no space left.*\n$/i);

    await rm(filler);
    await crowd.progress(50);
    await crowd.stop();
    await server.stop();
    await crowd.verify();
    return `${crowd.setbacks.refused} tries told 503 while the map stayed up; writes resumed by themselves, all ${crowd.count} intact`;
  } finally {
    await lab.killServers();
    disk.unmount();
  }
};

/** A tmpfs in a mount namespace of its own, which ends with the process that holds it. */
async function mountSmallDisk(lab: Lab): Promise<{ path: string; unmount(): void }> {
  const mountPoint = await mkdtemp(join(lab.folder, 'disk-'));
  const script = `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$0" && echo && read _`;
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, mountPoint]);
  await Promise.race([once(holder.stdout, 'data'), once(holder, 'exit')]);
  assert.equal(holder.exitCode, null, 'This needs Linux user namespaces, to mount a tmpfs');

  const path = `/proc/${holder.pid}/root${mountPoint}`;
  const { blocks, bsize } = await statfs(path);
  assert.equal(blocks * bsize, DISK_MB * 2 ** 20, 'Only the small disk may be filled');
  return { path, unmount: () => void holder.stdin.end() };
}
