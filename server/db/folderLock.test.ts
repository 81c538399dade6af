import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { CliProcess } from '../testing/cliProcess';
import { scratchFolder } from '../testing/scratchFolder';
import { connectToHolder, lockFolder } from './folderLock';

const IN_USE = 'Another process is using the data folder';

it('holds while its process is frozen, and is free after kill -9', async () => {
  const folder = scratchFolder();
  const script = `require('./server/db/folderLock.ts').lockFolder(process.argv[1]).then(() => console.log('held'))`;
  const holder = new CliProcess([folder], {
    program: [process.execPath, '--require=tsx/cjs', '-e', script],
  });
  onTestFinished(() => void holder.stop('SIGKILL'));
  await holder.read(/(held)/);

  holder.child.kill('SIGSTOP');
  await expect(lockFolder(folder)).rejects.toThrow(IN_USE);
  await holder.stop('SIGKILL');
  await (await lockFolder(folder)).release();
  expect(readdirSync(folder)).toEqual([]);
});

it('works in a folder whose path is too long for a socket, for its owner alone', async () => {
  const folder = join(scratchFolder(), 'long-'.repeat(45));
  mkdirSync(folder);
  const lock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(IN_USE);
  expect(readdirSync(folder).map((name) => statSync(join(folder, name)).mode & 0o777)).toEqual([
    0o600,
  ]);
  await lock.release();
  expect(await connectToHolder(folder)).toBeNull();
});

it('never goes to two that start together', async () => {
  const folder = scratchFolder();
  for (let round = 0; round < 20; round += 1) {
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
    const locks = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    expect(locks.length).toBeLessThanOrEqual(1);
    await locks[0]?.release();
  }
});
