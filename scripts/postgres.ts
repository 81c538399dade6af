import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { canInstallFromDebian, findOnPath, installFromDebian, isRoot } from './programs';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  dataDir: string;
  /** `immediate` is a crash: the next start replays the log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its data. */
  remove(): Promise<void>;
}

/** A throwaway PostgreSQL on a free loopback port, for tests and benchmarks. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = findPrograms() ?? installPrograms();
  const dataDir = mkdtempSync(join(tmpdir(), 'nlt-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(dataDir, user.uid, user.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', dataDir, ...args], {
      ...user,
      cwd: dataDir,
    });
  };

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: dataDir,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const postgres: Postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    start: () =>
      run('pg_ctl', 'start', '--wait', '--log', join(dataDir, 'log'), '--options', options),
    stop: (mode = 'fast') => run('pg_ctl', 'stop', '--wait', '--mode', mode),
    async remove() {
      if (existsSync(join(dataDir, 'postmaster.pid'))) await postgres.stop('immediate');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await postgres.start();
  return postgres;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const initdb =
    findOnPath('initdb') ??
    versions.map((version) => join(DEBIAN_HOME, version, 'bin/initdb')).findLast(existsSync);
  return initdb && dirname(initdb);
}

function installPrograms(): string {
  if (canInstallFromDebian()) installFromDebian('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('Install PostgreSQL 15 or later, with initdb on the PATH.');
  return programs;
}

function idOfNobody(flag: '-u' | '-g'): number {
  return Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
}
