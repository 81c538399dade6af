import { CsvError, parse } from 'csv-parse';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { errorCode } from '../../../operatorError';
import { type Columns, missingColumnsError, type NamedColumns, recogniseColumns } from './columns';
import { ImportError } from './importError';

export interface TableRow {
  readonly cells: readonly string[];
  readonly columns: Columns;
  /** As a spreadsheet would number it. */
  readonly number: number;
  /** How much of the file has been read, from 0 to 1. */
  readonly progress: number;
}

type CsvRecord = Omit<TableRow, 'columns'>;

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_ROW_CHARACTERS = 1_000_000;
const GZIP_MAGIC = 0x1f8b;

const CAUSES: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission to read it was denied',
  ESPIPE: 'it is a pipe, not a file',
  Z_BUF_ERROR: 'its gzip data is cut short',
  Z_DATA_ERROR: 'its gzip data is damaged',
};

/** Streams the rows below the header of a CSV file, gzipped or not. Blank rows are left out. */
export async function* readTable(path: string, named: NamedColumns): AsyncGenerator<TableRow> {
  try {
    const { separator, header, columns } = await findHeader(path, named);
    const headerText = header.cells.join();
    for await (const { cells, number, progress } of readRecords(path, separator)) {
      if (number <= header.number) continue;
      // Exports that were joined end to end repeat their header.
      if (cells[1] === header.cells[1] && cells.join() === headerText) continue;
      if (cells.some((cell) => isRunawayQuote(cell, separator))) {
        throw new ImportError(`a quote in row ${number} is never closed`);
      }
      yield { cells, columns, number, progress };
    }
  } catch (error) {
    if (error instanceof CsvError) throw new ImportError(`it is not valid CSV (${error.message})`);
    const cause = CAUSES[errorCode(error) ?? ''];
    throw cause ? new ImportError(cause) : error;
  }
}

/** The header is the first row that names the needed columns under one of the separators. */
async function findHeader(
  path: string,
  named: NamedColumns,
): Promise<{ separator: string; header: CsvRecord; columns: Columns }> {
  let closest: { cells: readonly string[]; lacks: string[]; score: number } | undefined;
  let firstFailure: CsvError | undefined;

  for (const separator of SEPARATORS) {
    try {
      for await (const header of readRecords(path, separator)) {
        const found = recogniseColumns(header.cells, named);
        if (!Array.isArray(found)) return { separator, header, columns: found };
        if (header.cells.some((cell) => cell.includes('\0'))) {
          throw new ImportError('it is not a text file; save it as CSV');
        }
        const score = Math.min(header.cells.length, 3) - 3 * found.length;
        if (!closest || score > closest.score)
          closest = { cells: header.cells, lacks: found, score };
        if (header.number > MAX_ROWS_ABOVE_HEADER) break;
      }
    } catch (error) {
      // Under the wrong separator, sound quoting can look broken.
      if (!(error instanceof CsvError)) throw error;
      firstFailure ??= error;
    }
  }
  if (closest) throw missingColumnsError(closest.cells, closest.lacks);
  throw firstFailure ?? new ImportError('it is empty');
}

async function* readRecords(path: string, separator: string): AsyncGenerator<CsvRecord> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
    const bytes = file.createReadStream({ start: 0 });
    const parser = parse({
      bom: true,
      delimiter: separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_CHARACTERS,
    });
    const unzip = buffer.readUInt16BE() === GZIP_MAGIC ? [createGunzip()] : [];
    // A failure at any stage destroys the parser, and so surfaces in the loop below.
    pipeline([bytes, ...unzip, parser], () => {});

    let number = 0;
    for await (const cells of parser as AsyncIterable<string[]>) {
      number++;
      if (cells.some((cell) => cell.trim()))
        yield { cells, number, progress: bytes.bytesRead / size };
    }
  } finally {
    await file.close();
  }
}

/** Lenient quoting keeps `12" Pizza`, but lets a stray opening quote swallow the rows below it. */
function isRunawayQuote(cell: string, separator: string): boolean {
  return cell.startsWith('"') && /[\r\n]/.test(cell) && cell.includes(separator);
}
