// Installs, patches and builds whatever is missing or out of date. It runs before anything is installed,
// so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_FOLDERS = ['assets', 'core', 'patches', 'server', 'src', 'web'];
const INSTALLED_LOCK = 'node_modules/.package-lock.json';
// The installed lock counts, because packages that were just installed are not yet patched.
const SOURCE_FILES = ['App.tsx', 'package.json', 'package-lock.json', INSTALLED_LOCK];
const OUTPUTS = ['dist/server.mjs', 'dist/web/index.html'];

function npm(announcement, ...args) {
  console.log(announcement);
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled() {
  if (!existsSync(INSTALLED_LOCK)) return false;
  const [wanted, installed] = ['package-lock.json', INSTALLED_LOCK].map(
    (file) => JSON.parse(readFileSync(file, 'utf8')).packages,
  );
  return Object.entries(wanted).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' || optional || devOptional || installed[path]?.version === version,
  );
}

function isBuilt() {
  if (!OUTPUTS.every(existsSync)) return false;
  const builtAt = Math.min(...OUTPUTS.map((file) => statSync(file).mtimeMs));
  const sources = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
  );
  return [...SOURCE_FILES, ...sources].every((file) => statSync(file).mtimeMs <= builtAt);
}

if (!isInstalled()) {
  npm(
    'Installing packages…',
    'ci',
    '--include=dev',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  );
}
if (!isBuilt()) npm('Building the server and the browser app…', 'run', '--silent', 'prepare');
