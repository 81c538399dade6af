import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Place } from '../../../../core/contract/places';
import { inBatches } from '../../../inBatches';
import { addressNear } from '../landmarks';
import { identityOf, SameAddresses, SameNames } from '../../../data/folding';
import { withId } from '../../../data/placeId';
import type { NamedColumns } from './columns';
import { readTable } from './csvTable';
import { ImportError } from './importError';
import { detailsIn, placeOf, type SkipReason } from './placeRow';

export interface Reading {
  /** The places that were not known before. */
  readonly places: Place[];
  /** The known places that the file lists, by id, with the details that it gives them. */
  readonly relisted: Map<string, Place>;
  /** Known places that fold into an earlier known one, which an older release kept apart. */
  readonly duplicates: string[];
  /** The header's cells. */
  columns: readonly string[];
  endsMidRow: boolean;
  rows: number;
  alreadyKnown: number;
  /** Rows that describe the same place as an earlier row of the file. */
  repeated: number;
  readonly skipped: Map<SkipReason, { count: number; firstRow: number }>;
}

export interface ReadOptions {
  readonly columns?: NamedColumns;
  readonly onProgress?: (rows: number, fraction: number) => void;
}

/** A few milliseconds of work, after which a running server gets its turn. */
const ROWS_PER_TURN = 250;

/** Reads a whole file and writes nothing, so a file that fails halfway leaves no trace. */
export async function readPlaces(
  path: string,
  existing: readonly Place[],
  { columns = {}, onProgress }: ReadOptions = {},
): Promise<Reading> {
  const [names, addresses] = [new SameNames(), new SameAddresses()];
  const duplicates: string[] = [];
  await inBatches(existing, ROWS_PER_TURN, (batch) => {
    for (const identity of batch.map(identityOf)) {
      if (names.find(identity)) duplicates.push(identity.place.id);
      else for (const each of [names, addresses]) each.add(identity);
    }
  });

  // One file that lists "Levain" and "Levain Kitchen" at one address means two places.
  const added = new SameNames();
  const reading: Reading = {
    places: [],
    relisted: new Map(),
    duplicates,
    columns: [],
    endsMidRow: false,
    rows: 0,
    alreadyKnown: 0,
    repeated: 0,
    skipped: new Map(),
  };
  let widest = 0;
  for await (const row of readTable(path, columns)) {
    reading.columns = row.columns.keys;
    reading.endsMidRow = row.cells.length < widest;
    widest = Math.max(widest, Math.min(row.cells.length, row.columns.keys.length));
    const found = placeOf(row);
    if (typeof found === 'string') {
      const tally = reading.skipped.get(found) ?? { count: 0, firstRow: row.number };
      tally.count++;
      reading.skipped.set(found, tally);
    } else {
      const identity = identityOf(found);
      const twin = names.find(identity) ?? addresses.find(identity);
      if (twin) {
        reading.alreadyKnown++;
        if (!reading.relisted.has(twin.id))
          reading.relisted.set(twin.id, { ...twin, ...detailsIn(row) });
      } else if (added.find(identity)) reading.repeated++;
      else {
        const place = {
          ...withId({ ...found, address: found.address || addressNear(found) }),
          ...detailsIn(row),
        };
        added.add({ ...identity, place });
        reading.places.push(place);
      }
    }
    if (++reading.rows % ROWS_PER_TURN === 0) {
      onProgress?.(reading.rows, row.progress);
      await nextTurn();
    }
  }
  refuseIfMisread(reading);
  return reading;
}

/** When no row is usable and some are garbled, the fault lies with the file, not with its rows. */
function refuseIfMisread({ places, alreadyKnown, skipped }: Reading): void {
  if (places.length > 0 || alreadyKnown > 0) return;
  const misaligned = skipped.get('misaligned');
  if (misaligned) {
    throw new ImportError(
      `its rows have more cells than its header, from row ${misaligned.firstRow} on; ` +
        'quote values that hold the separator',
    );
  }
  const unreadable = skipped.get('unreadable');
  if (unreadable) {
    throw new ImportError(
      `its positions, from row ${unreadable.firstRow} on, are not decimal degrees ` +
        'such as 40.7549 and -73.984; name their columns with --lat and --lon, or --point',
    );
  }
}
