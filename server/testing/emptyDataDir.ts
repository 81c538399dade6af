import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

const ROOT = join(__dirname, '../..');
const TEMPLATE = join(
  ROOT,
  'node_modules/.cache',
  `empty-database-${dependencies['@electric-sql/pglite']}`,
);

/** A data folder whose embedded database has no tables yet. Copying one saves seconds for each server. */
export function createEmptyDataDir(): string {
  if (!existsSync(TEMPLATE)) {
    execFileSync(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'writeTemplate.ts'), TEMPLATE],
      { cwd: ROOT },
    );
  }
  const folder = mkdtempSync(join(tmpdir(), 'nlt-test-'));
  cpSync(TEMPLATE, folder, { recursive: true });
  return folder;
}
