// Installs the package as an operator would, into empty folders outside the checkout, and uses it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { name, version } from '../package.json';
import { Client, ok } from '../server/testing/client';
import { CliProcess, runCli, type CliOptions } from '../server/testing/cliProcess';

const scratch = mkdtempSync(join(tmpdir(), 'nlt-install-'));
const home = join(scratch, 'home');

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function install(source: string): CliOptions {
  const cwd = mkdtempSync(join(scratch, 'site-'));
  npm(cwd, 'install', '--prefix', cwd, '--prefer-offline', '--no-audit', '--no-fund', source);
  const lock = JSON.parse(readFileSync(join(cwd, 'package-lock.json'), 'utf8')) as {
    packages: object;
  };
  const installed = Object.keys(lock.packages).filter((path) => path.includes('node_modules/'));
  assert.deepEqual(
    installed.filter((path) => path.includes('react')),
    [],
  );
  console.log(
    `Installed ${installed.length} packages from ${source.split(':')[0]}, none of them React Native.`,
  );
  return { program: [join(cwd, 'node_modules/.bin', name)], cwd, env: { HOME: home } };
}

async function serving<T>(
  site: CliOptions,
  use: (url: string, server: CliProcess) => Promise<T>,
): Promise<T> {
  assert.equal((await runCli(['--version'], site)).stdout, `${version}\n`);
  assert.match((await runCli(['--help'], site)).stdout, /^ {2}serve /m);
  const server = new CliProcess(['serve', '--port', '0'], site);
  try {
    const url = await server.url();
    const page = await (await fetch(url)).text();
    const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
    for (const path of [script, '/app/sw.js', '/health', '/docs', '/openapi.json'])
      assert.equal((await fetch(url + path)).status, 200, path);
    assert((await ok(new Client(() => url).get('/places?q=pizza'))).places.length > 0);
    return await use(url, server);
  } finally {
    assert.equal(await server.stop(), 0, server.stderr);
  }
}

async function signIn(url: string, server: CliProcess): Promise<string> {
  const [guest, email] = [new Client(() => url), 'operator@example.com'];
  await ok(guest.post('/auth/code', { email }));
  const code = await server.read(/code for \S+: (\d+)/);
  return (await ok(guest.post('/auth/verify', { email, code }))).token;
}

try {
  mkdirSync(home);
  // dist/ is already built, and other checks may be using it. The git install below does build.
  npm('.', 'pack', '--ignore-scripts', '--pack-destination', scratch);
  const packed = install(`file:${join(scratch, `${name}-${version}.tgz`)}`);
  const token = await serving(packed, signIn);
  assert(existsSync(join(home, `.${name}`)), 'The default data folder is not in the home folder');

  // An upgrade: the first installation goes, and another takes over its data.
  rmSync(packed.cwd ?? '', { recursive: true });
  const cloned = install(`git+${pathToFileURL(process.cwd())}`);
  await serving(cloned, (url) => ok(new Client(() => url, token).get('/me')));
  console.log('Both serve the API and the browser app, and the data survived the change.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
