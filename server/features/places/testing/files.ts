import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Gives a test file a way to write scratch files, and removes them when it ends. */
export function scratchFiles(): (content: string | Buffer, name?: string) => string {
  const folder = mkdtempSync(join(tmpdir(), 'places-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  let count = 0;
  return (content, name = `${++count}.csv`) => {
    const path = join(folder, name);
    writeFileSync(path, content);
    return path;
  };
}
