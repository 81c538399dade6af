import { randomUUID } from 'node:crypto';
import type { Line, NewLine } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import { answerAsks, asksAnsweredByNewLine } from '../../records/asks/answerAsks';
import { screenWords } from '../../records/cases/screenWords';
import { findLine } from '../../records/lines/lineStore';
import { FIRST_VERSION, insertLine } from '../../records/lines/lineWrites';
import { presentLine } from '../../records/lines/presentLine';
import { toReportRow } from '../../records/lines/reportRows';
import { type Write, WriteLedger } from '../../records/people/writeLedger';
import type { Viewer } from '../../records/people/viewer';
import { tellPlaceSavers } from '../../records/places/savedPlaces';
import { siteLine } from './siteLine';

export async function createLine(
  context: AppContext,
  viewer: Viewer,
  input: NewLine,
): Promise<Created<Line>> {
  // A retry may come from a few steps away, or after "No, create mine", and is still the same write.
  const { id = randomUUID(), lat, lon, notDuplicate, askId, ...content } = input;
  const write: Write = { id, userId: viewer.id, kind: 'line', content };

  const created = await transact(context, async (tx) => {
    const ledger = await WriteLedger.open(tx.db, context.clock, [write]);
    if (ledger.isReplay(write)) return null;
    const place = await siteLine(context, tx, { ...content, id, notDuplicate }, { lat, lon });
    const createdAt = context.clock.now();
    await ledger.record(write).store();

    const { title, category, description, waitMin, peopleCount } = content;
    const fields = { id, title, category, description, createdBy: viewer.id, createdAt };
    const filing = { lineId: id, createdAt, version: FIRST_VERSION };
    const firstReport = toReportRow({ waitMin, peopleCount, lat, lon }, viewer, filing);
    const line = await insertLine(
      context,
      tx,
      { ...fields, place: JSON.stringify(place) },
      firstReport,
    );
    await screenWords(tx.db, { targetType: 'line', targetId: id }, content, createdAt);
    const asks = asksAnsweredByNewLine(context, line, { askId, lat, lon });
    await answerAsks(context, tx, asks, line, [viewer.id]);
    return tellPlaceSavers(context, tx, line);
  });

  const line = created ?? (await findLine(context, id, viewer));
  return { value: await presentLine(context, line, viewer), isNew: created !== null };
}
