import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { SECOND } from '../../../../core/time/durations';
import type { Print, Task } from '../../../task';
import type { AppContext } from '../../../context';
import { OperatorError } from '../../../operatorError';
import type { NamedColumns } from './columns';
import { ImportError } from './importError';
import { DATA_SETS, download, exportUrl, OfflineError } from './openData';
import { PlaceImport } from './placeImport';
import { count, summaryOf } from './wording';

interface Input {
  readonly name: string;
  readonly columns?: NamedColumns;
  readonly complete?: boolean | undefined;
  /** Gives the path of the file, fetching it first if need be. */
  obtain(showProgress: Print): string | Promise<string>;
}

export const importTask: Task<{ paths: string[]; columns: NamedColumns; complete?: boolean }> = {
  name: 'places import',
  opening: 'create',
  run(context, { paths, columns, complete }, print) {
    const files = paths.map((path) => ({
      name: basename(path),
      columns,
      complete,
      obtain: () => path,
    }));
    return importAll(context, files, print);
  },
};

export const syncTask: Task<{ baseUrl: string; complete?: boolean }> = {
  name: 'places sync',
  opening: 'create',
  async run(context, { baseUrl, complete }, print) {
    const folder = await mkdtemp(join(tmpdir(), 'nyc-line-tracker-'));
    const path = join(folder, 'download.csv');
    const files = DATA_SETS.map(({ id, name }) => ({
      name,
      complete,
      async obtain(showProgress: Print): Promise<string> {
        print(`${name}: downloading`);
        await download(exportUrl(baseUrl, id), path, {
          onProgress: (bytes) => showProgress(`${name}: ${(bytes / 1e6).toFixed(1)} MB downloaded`),
          onRetry: (cause, pauseMs) =>
            print(`${name}: ${cause}. Trying again in ${Math.ceil(pauseMs / SECOND)} s`),
        });
        return path;
      },
    }));
    try {
      await importAll(context, files, print);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  },
};

/** A file that is refused does not stop the others, but it fails the command at the end. */
async function importAll(context: AppContext, files: Input[], print: Print): Promise<void> {
  const placeImport = await PlaceImport.begin(context);
  const refusals: string[] = [];
  for (const { name, obtain, ...options } of files) {
    const showProgress = onceASecond(print);
    try {
      const path = await obtain(showProgress);
      print(`${name}: reading`);
      const outcome = await placeImport.addFile(path, {
        ...options,
        onProgress: (rows, fraction) =>
          showProgress(`${name}: ${count(rows, 'row')} read (${Math.floor(fraction * 100)}%)`),
      });
      for (const line of summaryOf(name, outcome)) print(line);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      refusals.push(`Nothing was imported from ${name} because ${error.message}.`);
      if (error instanceof OfflineError) break;
    }
  }
  print(`Search has ${count(placeImport.placeCount, 'place')}.`);
  if (refusals.length > 0) throw new OperatorError(refusals.join('\n'));
}

function onceASecond(print: Print): Print {
  let lastAt = performance.now();
  return (line) => {
    if (performance.now() - lastAt < SECOND) return;
    lastAt = performance.now();
    print(line);
  };
}
