import { ENDS_AFTER } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk } from '../../db/sql';
import { inBatches } from '../../inBatches';
import { readLines, type LineVersion } from '../lines/lineStore';

export const LINES_PER_TURN = 500;

/** Keeps the live map equal to the table, through other instances' writes and after any gap. */
export function followLines(context: AppContext): void {
  const { changes, liveMap, db } = context;
  const catchUp = (lines: readonly LineVersion[]): Promise<void> =>
    inBatches(lines, LINES_PER_TURN, async (batch) => {
      const unseen = batch.filter(({ id, version }) => (liveMap.line(id)?.version ?? 0) < version);
      const ids = unseen.map(({ id }) => id);
      for (const line of await readLines(db, ids)) liveMap.put(line);
    });

  changes.on('line', catchUp);
  changes.onResync(async () => catchUp(await findLiveLines(context)));
}

/** The lines that are on the map, and those that the clock says could be. */
export function findLiveLines({ db, clock, liveMap }: AppContext): Promise<LineVersion[]> {
  const since = clock.now() - ENDS_AFTER;
  return fetchInBulk(
    db,
    db
      .selectFrom('lines')
      .select(['id', 'version'])
      .where((eb) => eb('lastReportAt', '>', since).or('id', '=', anyOf(liveMap.ids()))),
  );
}
