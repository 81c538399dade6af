// Creates the empty database that emptyDataDir.ts copies. Several test workers may run it at once.
import { existsSync, renameSync, rmSync } from 'node:fs';
import { openEmbedded } from '../db/embedded';

async function writeTemplate(template: string) {
  const draft = `${template}-${process.pid}`;
  await (await openEmbedded(draft)).close();
  try {
    renameSync(draft, template);
  } catch (error) {
    if (!existsSync(template)) throw error;
    rmSync(draft, { recursive: true });
  }
}

void writeTemplate(process.argv[2]!);
