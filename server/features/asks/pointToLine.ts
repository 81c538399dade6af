import type { AskAnswer } from '../../../core/contract/asks';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import { isAboutSpot } from '../../../core/rules/asks';
import { isNearEnoughToReport } from '../../../core/rules/geo';
import { lineStatus } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import { answerAsks } from '../../records/asks/answerAsks';
import { readAsks, unansweredAsks } from '../../records/asks/readAsks';
import { lockLine } from '../../records/lines/lineStore';
import type { Viewer } from '../../records/people/viewer';

/** Answers "What's that line?" with a line that is on the map. The same answer may be given again. */
export function pointToLine(
  context: AppContext,
  viewer: Viewer,
  askId: string,
  { lineId, ...standingAt }: AskAnswer,
): Promise<void> {
  return transact(context, async (tx) => {
    const now = context.clock.now();
    const line = await lockLine(context, tx, lineId);
    const named = unansweredAsks(tx.db, now).where('id', '=', askId).forNoKeyUpdate();
    const [ask] = await readAsks(context, tx.db, named);
    if (!ask?.isShown) {
      await tx.db
        .selectFrom('asks')
        .select('id')
        .where((eb) => eb.and({ id: askId, answerLineId: line.id }))
        .executeTakeFirstOrThrow(
          () => new Refusal('NOT_FOUND', { message: 'Nobody is waiting for that answer any more' }),
        );
      return;
    }

    if (!isAboutSpot(ask)) throw invalidFields({ lineId: 'Answer this one by reporting the wait' });
    if (!isNearEnoughToReport(standingAt, ask))
      throw new Refusal('TOO_FAR', { message: 'You need to be near this spot to answer' });
    if (!isNearEnoughToReport(line.place, ask))
      throw invalidFields({ lineId: 'That line is too far from the spot' });
    if (lineStatus(line, now) === 'ended') throw new Refusal('LINE_ALREADY_ENDED');
    await answerAsks(context, tx, [ask], line, [viewer.id]);
  });
}
