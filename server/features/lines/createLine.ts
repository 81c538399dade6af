import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import type { Line, NewLine } from '../../../core/contract/lines';
import { isNearEnoughToReport } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import type { Viewer } from '../../records/people/viewer';
import { isReplay, recordWrite, type Write } from '../../records/people/acceptedWrites';
import { insertReports, toReportRow } from '../../records/lines/reportRows';
import { findLine, publishLine } from '../../records/lines/lineStore';
import { findSimilarLines } from './nearbyLines';
import { presentLine } from '../../records/lines/presentLine';
import { resolvePlace } from '../../records/places/resolvePlace';

export async function createLine(
  context: AppContext,
  viewer: Viewer,
  input: NewLine,
): Promise<Created<Line>> {
  // A retry may come from a few steps away, or after "No, create mine", and is still the same write.
  const { id = randomUUID(), lat, lon, notDuplicate, ...content } = input;
  const write: Write = { id, userId: viewer.id, kind: 'line', content };

  const created = await transact(context, async (tx) => {
    if (await isReplay(tx.db, write)) return null;
    const place = await resolvePlace(context, tx.db, content);
    if (!isNearEnoughToReport({ lat, lon }, place)) throw new Refusal('TOO_FAR');

    const now = context.clock.now();
    if (!notDuplicate) {
      // When a line forms, several people add it at once; the second must see the first.
      await lockKey(tx.db, 'new line');
      const candidates = await findSimilarLines(tx.db, place, content.title, now);
      if (candidates.length > 0) throw new Refusal('DUPLICATE_LINE', { candidates });
    }
    await recordWrite(tx.db, write, now);

    const { title, category, description, waitMin } = content;
    const line = await tx.db
      .insertInto('lines')
      .values({
        id,
        title,
        category,
        description,
        place: JSON.stringify(place),
        createdBy: viewer.id,
        createdAt: now,
        lastReportAt: now,
        recentWaits: JSON.stringify([[now, waitMin]]),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await insertReports(tx.db, [
      toReportRow(
        { waitMin, lat, lon },
        { lineId: id, userId: viewer.id, createdAt: now, reopened: false },
      ),
    ]);
    publishLine(context, tx, line);
    return line;
  });

  const line = created ?? (await findLine(context, id, viewer));
  return { value: await presentLine(context, line, viewer), isNew: created !== null };
}
