import { Refusal } from '../../../core/contract/errors';
import { idSchema } from '../../../core/contract/fields';
import type { Pin } from '../../../core/contract/lines';
import { describeDoubt, endingWord } from '../../../core/rules/headlineWords';
import { nameLine } from '../../../core/rules/lineName';
import { formatWait } from '../../../core/rules/waitWords';
import { inNewYork } from '../../../core/time/newYork';
import type { AppContext } from '../../context';
import type { Preview } from '../../http/previewTags';
import { findEvent } from '../../records/events/readEvents';
import { findLine } from '../../records/lines/lineStore';

const SHARED_PAGE = /^\/app\/(line|event)\/([^/?]+)/;

/** What a guest would find at this address, or null. Never rejects: the page opens without it. */
export async function findPreview(context: AppContext, url: string): Promise<Preview | null> {
  const [, kind, named] = SHARED_PAGE.exec(url) ?? [];
  const id = idSchema.safeParse(named).data;
  if (!id || !context.changes.isInStep) return null;
  try {
    return await (kind === 'line' ? previewLine : previewEvent)(context, id);
  } catch (error) {
    if (!(error instanceof Refusal)) context.log.warn({ err: error }, 'A link preview failed');
    return null;
  }
}

async function previewLine(context: AppContext, id: string): Promise<Preview> {
  const line = await findLine(context, id, null);
  const pin = context.liveMap.pinOf(line, context.clock.now());
  return { title: nameLine(pin), description: describeWait(pin) };
}

async function previewEvent({ db }: AppContext, id: string): Promise<Preview> {
  const { title, place, startAt, endAt } = await findEvent(db, id, null);
  return {
    title: `${title} at ${place.name}`,
    description: `From ${dated(startAt)} to ${dated(endAt)}.`,
  };
}

/** A messenger keeps a preview for days, so it never says "now" or "4 min ago". */
const dated = (time: string | number): string => inNewYork(time).format('MMM D [at] h:mm a [ET]');

function describeWait(pin: Pin): string {
  const { headlineMin, estimateAt, lastReportAt } = pin;
  const lastReport = `Last report ${dated(lastReportAt)}`;
  if (pin.status === 'ended') return `${endingWord(pin)}. ${lastReport}.`;
  if (pin.status === 'stale') return `No recent reports. ${lastReport}.`;

  const doubt = describeDoubt(pin);
  if (headlineMin === null || estimateAt === null) {
    return `${doubt ?? 'No recent reports'}. ${lastReport}.`;
  }
  const wait = headlineMin === 0 ? 'No line' : `About ${formatWait(headlineMin)}`;
  return `${wait}, as of ${dated(estimateAt)}.${doubt ? ` ${doubt}.` : ''}`;
}
