import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { syncPath } from '../../db/syncedFs';
import { errorCode, OperatorError, reasonOf } from '../../operatorError';

// The format is described in docs/backup.md.

const FORMAT = 'nyc-line-tracker-backup';
const VERSION = 1;
export const ROWS_PER_BATCH = 1000;

const tableSchema = z.object({ name: z.string(), rows: z.int().min(0) });
const markSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const headerSchema = z.object({
  migration: z.string(),
  createdAt: z.iso.datetime(),
  tables: z.array(tableSchema),
});

export type Header = z.infer<typeof headerSchema>;

export interface Batch {
  table: string;
  /** Each row as JSON text. */
  rows: string[];
}

/** `batches` hold the header's tables in its order. The file appears whole, or not at all. */
export async function writeBackup(
  path: string,
  header: Header,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, version: VERSION, ...header })}\n`;
    for await (const { rows } of batches) yield rows.map(asLine).join('');
  }
  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, path);
    syncPath(dirname(path));
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** Reads the file to its end, so that one that is cut off or damaged is refused before any use. */
export async function checkBackup(path: string): Promise<void> {
  const { batches } = await readBackup(path);
  await finished(Readable.from(batches).resume());
}

export async function readBackup(
  path: string,
): Promise<{ header: Header; batches: AsyncIterable<Batch> }> {
  const lines = readLines(path);
  const header = await lines
    .next()
    .then(({ value = '' }) => parseHeader(path, value))
    .catch(async (error: unknown) => {
      await lines.return();
      throw error;
    });

  async function* batches(): AsyncGenerator<Batch> {
    try {
      for (const { name, rows: total } of header.tables) {
        for (let left = total; left > 0; left -= ROWS_PER_BATCH) {
          const rows: string[] = [];
          while (rows.length < Math.min(left, ROWS_PER_BATCH)) {
            const line = await lines.next();
            if (line.done) throw damaged(path);
            rows.push(line.value);
          }
          yield { table: name, rows };
        }
      }
      if (!(await lines.next()).done) throw damaged(path);
    } finally {
      await lines.return();
    }
  }
  return { header, batches: batches() };
}

async function* readLines(path: string): AsyncGenerator<string, void> {
  const input = createGunzip();
  // Either stream's failure reaches the reader below through `input`.
  pipeline(createReadStream(path), input).catch(() => {});
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } catch (error) {
    if (reasonOf(error) === 'incorrect header check') throw foreign(path);
    if (errorCode(error)?.startsWith('Z_')) throw damaged(path);
    throw new OperatorError(`The backup cannot be read: ${reasonOf(error)}.`);
  } finally {
    input.destroy();
  }
}

function parseHeader(path: string, line: string): Header {
  try {
    const json: unknown = JSON.parse(line);
    if (markSchema.parse(json).version > VERSION) throw tooNew(path);
    return headerSchema.parse(json);
  } catch (error) {
    throw error instanceof OperatorError ? error : foreign(path);
  }
}

/** A `json` column keeps the line breaks that it was given, and some readers break at U+2028. */
function asLine(row: string): string {
  const escaped = row.replace(/[\u2028\u2029]/g, (mark) => `\\u${mark.charCodeAt(0).toString(16)}`);
  return `${escaped.replace(/[\r\n]/g, ' ')}\n`;
}

export function tooNew(path: string): OperatorError {
  return new OperatorError(`${path} was written by a newer release: upgrade this one.`);
}

function foreign(path: string): OperatorError {
  return new OperatorError(`${path} is not a Nyc Line Tracker backup.`);
}

function damaged(path: string): OperatorError {
  return new OperatorError(`${path} is cut off or damaged.`);
}
