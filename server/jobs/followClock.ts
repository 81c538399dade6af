import { HOUR } from '../../core/time/durations';
import type { AppContext } from '../context';
import { transact } from '../db/transact';
import { inBatches } from '../inBatches';
import { lockAnyLine, lockLines } from '../records/lines/lineStore';
import { recountLine, republishLines } from '../records/lines/lineWrites';
import { findLiveLines, LINES_PER_TURN } from '../records/liveMap/followLines';

/** A clock that is behind, as after a boot, makes good reports look early. It is soon put right. */
const TRUST_CLOCK_AFTER = HOUR;

/** Sends out what the clock has changed, and mends what a wrong clock left behind. */
export async function followClock(context: AppContext): Promise<void> {
  const { liveMap } = context;
  if (liveMap.wasClockPutBack()) await bringLinesBack(context);
  liveMap.sweep();
  // Left alone, a report from the future would be shown as fresh when its time came.
  for (const id of liveMap.aheadFor(TRUST_CLOCK_AFTER)) {
    await transact(context, async (tx) =>
      recountLine(context, tx, await lockAnyLine(context, tx, id)),
    );
  }
}

/** Phones were told that these lines had ended, and only a later version overrules that. */
async function bringLinesBack(context: AppContext): Promise<void> {
  const ids = (await findLiveLines(context)).map(({ id }) => id);
  await inBatches(ids, LINES_PER_TURN, (batch) =>
    transact(context, async (tx) => {
      await lockLines(context, tx, batch);
      await republishLines(context, tx, batch);
    }),
  );
}
