import type { Pin } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import type { Row } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from './lineWrites';
import type { LineRow } from './pin';

export type AlertState = Row<'lineAlerts'>;

export function alertStateOf(pin: Pin): AlertState {
  return {
    lineId: pin.id,
    version: pin.version,
    ended: pin.status === 'ended',
    headlineMin: pin.headlineMin,
    estimateAt: pin.estimateAt === null ? null : Date.parse(pin.estimateAt),
  };
}

/** Starts alerts for a locked line, from how it stands now. */
export async function trackLine(context: AppContext, tx: Tx, line: LineRow): Promise<void> {
  if (line.wasSaved) return;
  await tx.db
    .insertInto('lineAlerts')
    .values(alertStateOf(context.liveMap.pinOf(line, context.clock.now())))
    .execute();
  await updateLine(context, tx, line.id, { wasSaved: true });
}

/** Starts alerts for a locked line from before it began, so that its start is news to all but its owner. */
export async function trackFromStart(context: AppContext, tx: Tx, line: LineRow): Promise<LineRow> {
  if (line.wasSaved) return line;
  await tx.db
    .insertInto('lineAlerts')
    .values({ lineId: line.id, version: line.version, ended: true })
    .execute();
  return updateLine(context, tx, line.id, { wasSaved: true, changedBy: line.createdBy });
}
