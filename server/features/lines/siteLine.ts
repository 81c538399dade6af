import { Refusal } from '../../../core/contract/errors';
import type { Place, Where } from '../../../core/contract/places';
import { isNearEnoughToReport, type Point } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Tx } from '../../db/transact';
import { resolvePlace } from '../../records/places/resolvePlace';
import { findSimilarLines, findTwin } from './nearbyLines';

interface Siting extends Where {
  id: string;
  title: string;
  notDuplicate?: boolean;
}

/** The place for a new or moved line, once it has passed the city, distance and duplicate checks. */
export async function siteLine(
  context: AppContext,
  tx: Tx,
  line: Siting,
  standingAt: Point | null,
): Promise<Place> {
  const { db } = tx;
  // When a line forms, several people add it at once; the second must see the first.
  await lockKey(db, 'new line');
  const place = await resolvePlace(context, tx, line, (pin) => findTwin(context, db, pin, line.id));
  if (!standingAt || !isNearEnoughToReport(standingAt, place)) throw new Refusal('TOO_FAR');
  if (line.notDuplicate) return place;

  const similar = await findSimilarLines(db, place, line.title, context.clock.now());
  const candidates = similar.filter(({ id }) => id !== line.id);
  if (candidates.length > 0) throw new Refusal('DUPLICATE_LINE', { candidates });
  return place;
}
