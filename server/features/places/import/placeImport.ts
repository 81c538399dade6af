import { randomUUID } from 'node:crypto';
import type { Place } from '../../../../core/contract/places';
import type { AppContext } from '../../../context';
import { lockKey } from '../../../db/sql';
import type { Db } from '../../../db/tables';
import { transact } from '../../../db/transact';
import { BUNDLED_PLACES } from '../placeDirectory';
import { hasSameDetails, retirePlaces, storedPlaces, storePlaces } from '../placeStore';
import { foldNamedPlaces } from './foldNamedPlaces';
import { type Reading, type ReadOptions, readPlaces } from './readPlaces';
import { type Export, looksCutShort, sourceOf, unlistedOf } from './sources';

export interface ImportOptions extends ReadOptions {
  /** The operator vouches that the file is whole, however short it looks. */
  readonly complete?: boolean | undefined;
}

export interface Outcome extends Reading {
  readonly returned: number;
  readonly retired: number;
  /** How many places stay only because the file looks cut short. */
  readonly spared: number;
}

const BUNDLED_IDS = new Set(BUNDLED_PLACES.map(({ id }) => id));

/** Imports files one after another, folding each into all that came before. */
export class PlaceImport {
  private readonly inSearch = new Map(BUNDLED_PLACES.map((place) => [place.id, place]));
  /** Kept in mind, so that a place which is listed again gets its old id, and with it its saves. */
  private readonly retired = new Map<string, Place>();

  private constructor(private readonly context: AppContext) {}

  static async begin(context: AppContext): Promise<PlaceImport> {
    const begun = new PlaceImport(context);
    for await (const batch of storedPlaces(context.db)) {
      for (const { place, retired } of batch.filter(({ isNamed }) => !isNamed))
        (retired ? begun.retired : begun.inSearch).set(place.id, place);
    }
    return begun;
  }

  get placeCount(): number {
    return this.inSearch.size;
  }

  async addFile(path: string, options: ImportOptions): Promise<Outcome> {
    const known = [...this.inSearch.values(), ...this.retired.values()];
    const reading = await readPlaces(path, known, options);
    const listed = [...reading.places, ...reading.relisted.values()];
    const changed = listed.filter((place) => !hasSameDetails(place, this.inSearch.get(place.id)));
    const file = { ...reading, placeIds: listed.map(({ id }) => id) };
    const mayRetire = (id: string): boolean => this.inSearch.has(id) && !BUNDLED_IDS.has(id);

    const { gone, spared } = await transact(this.context, async (tx) => {
      await lockKey(tx.db, 'places');
      const { unlisted, isCutShort } = await recordExport(tx.db, file, options);
      const dropped = [...reading.duplicates, ...(isCutShort ? [] : unlisted)];
      const ids = [...new Set(dropped)].filter(mayRetire);
      await storePlaces(tx, changed);
      await retirePlaces(tx, ids);
      await foldNamedPlaces(this.context, tx, reading.places);
      return { gone: ids, spared: isCutShort ? unlisted.filter(mayRetire).length : 0 };
    });

    const returned = changed.filter(({ id }) => this.retired.delete(id)).length;
    for (const place of changed) this.inSearch.set(place.id, place);
    for (const id of gone) {
      this.retired.set(id, this.inSearch.get(id) as Place);
      this.inSearch.delete(id);
    }
    return { ...reading, returned, retired: gone.length, spared };
  }
}

/** Makes a whole file the last word of its source, and gives the places that no source then lists. */
async function recordExport(
  db: Db,
  file: Export,
  { complete }: ImportOptions,
): Promise<{ unlisted: string[]; isCutShort: boolean }> {
  const sources = await db.selectFrom('placeSources').selectAll().execute();
  const source = sourceOf(file, sources);
  const unlisted = source
    ? unlistedOf(source, [file, ...sources.filter((each) => each !== source)])
    : [];
  const isCutShort = !!source && !complete && looksCutShort(file, source);
  if (!isCutShort && file.placeIds.length > 0) {
    const row = { columns: JSON.stringify(file.columns), placeIds: JSON.stringify(file.placeIds) };
    await db
      .insertInto('placeSources')
      .values({ id: source?.id ?? randomUUID(), ...row })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
  return { unlisted, isCutShort };
}
