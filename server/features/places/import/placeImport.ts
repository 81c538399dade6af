import type { Place } from '../../../../core/contract/places';
import type { AppContext } from '../../../context';
import { importedPlaces, storePlaces } from '../placeStore';
import { type Reading, type ReadOptions, readPlaces } from './readPlaces';

/** Imports files one after another, folding each into all that came before. */
export class PlaceImport {
  private constructor(
    private readonly context: AppContext,
    private readonly known: Place[],
  ) {}

  static async begin(context: AppContext): Promise<PlaceImport> {
    // A server's directory holds the imported places already; a command's has only the bundled.
    const known = context.places.all();
    for await (const batch of importedPlaces(context.db)) {
      known.push(...batch.filter(({ id }) => !context.places.get(id)));
    }
    return new PlaceImport(context, known);
  }

  get placeCount(): number {
    return this.known.length;
  }

  async addFile(path: string, options: ReadOptions): Promise<Reading> {
    const reading = await readPlaces(path, this.known, options);
    await storePlaces(this.context, reading.places);
    for (const place of reading.places) this.known.push(place);
    return reading;
  }
}
