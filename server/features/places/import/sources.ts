/** A data set, as its last whole export showed it. File names change, so they play no part. */
export interface Source {
  readonly columns: readonly string[];
  readonly placeIds: readonly string[];
}

export interface Export extends Source {
  /** Its last row breaks off. */
  readonly endsMidRow: boolean;
}

/** A publisher may add or drop a column or two. */
const SHARED_COLUMNS = 0.8;
/** Businesses close and open all the time, but a list seldom shrinks by more than this. */
const USUAL_SHRINKAGE = { share: 0.1, places: 2 };

/** The source of which a file is a newer export: it has the same columns and most of the file's places. */
export function sourceOf<Known extends Source>(
  file: Export,
  sources: readonly Known[],
): Known | undefined {
  const [best] = sources
    .filter(
      ({ columns }) =>
        countShared(columns, file.columns) >=
        SHARED_COLUMNS * Math.max(columns.length, file.columns.length),
    )
    .map((source) => ({ source, shared: countShared(source.placeIds, file.placeIds) }))
    .sort((a, b) => b.shared - a.shared);
  return best && best.shared > file.placeIds.length / 2 ? best.source : undefined;
}

export function looksCutShort(file: Export, { placeIds }: Source): boolean {
  const shrinkage = placeIds.length - file.placeIds.length;
  const usual = Math.max(USUAL_SHRINKAGE.places, USUAL_SHRINKAGE.share * placeIds.length);
  return file.endsMidRow || shrinkage > Math.min(usual, placeIds.length / 2);
}

/** The places that a source had and that none of the given ones lists. */
export function unlistedOf(source: Source, listings: readonly Source[]): string[] {
  const listed = new Set(listings.flatMap(({ placeIds }) => placeIds));
  return source.placeIds.filter((id) => !listed.has(id));
}

function countShared(these: readonly string[], those: readonly string[]): number {
  const others = new Set(those);
  return these.filter((each) => others.has(each)).length;
}
