import { sql } from 'kysely';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import { userText } from '../../../core/contract/fields';
import { LIMITS } from '../../../core/contract/limits';
import type { Save, SavedItem, SavedList, SaveResult } from '../../../core/contract/saved';
import type { Destination } from '../../../core/contract/targets';
import { noteLimit } from '../../../core/rules/saveNote';
import { isPlainlyUnder } from '../../../core/rules/savedAlerts';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { loadDestinations } from '../../records/destinations/destinations';
import { findEvent } from '../../records/events/readEvents';
import { lockLine } from '../../records/lines/lineStore';
import { lockUser } from '../../records/people/acceptedWrites';
import { linesAwaitingReview } from '../../records/reviews/eligibility';
import { trackLine } from './alerts';

const SHOWN_COLUMNS = [
  'targetType',
  'targetId',
  'formerName',
  'createdAt',
  'note',
  'muted',
  'alertUnderMin',
] as const;
type ShownSave = Pick<Row<'saves'>, (typeof SHOWN_COLUMNS)[number]>;

export async function listSaved(context: AppContext, userId: string): Promise<SavedList> {
  const { db } = context;
  const saves = await fetchInBulk(
    db,
    db
      .selectFrom('saves')
      .select(SHOWN_COLUMNS)
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc'),
  );
  return { items: await toSavedItems(context, userId, saves), now: toIso(context.clock.now()) };
}

export async function setSaved(
  context: AppContext,
  userId: string,
  input: Save,
): Promise<SaveResult> {
  const save = await transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    tx.announce({ kind: 'own', userId, resource: 'saved' });
    return input.saved ? storeSave(context, tx, userId, input) : removeSave(tx.db, userId, input);
  });
  const [item = null] = save ? await toSavedItems(context, userId, [save]) : [];
  return { item };
}

export async function savedLineIds(db: Db, userId: string): Promise<string[]> {
  const saves = await db
    .selectFrom('saves')
    .select('targetId')
    .where((eb) => eb.and({ userId, targetType: 'line' }))
    .execute();
  return saves.map(({ targetId }) => targetId);
}

/** For a merge. Someone who saved both lines keeps one save, with both notes and every alert. */
export async function moveSaves(db: Db, fromId: string, intoId: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    with moved as (delete from saves where "targetId" = ${fromId} and "targetType" = 'line' returning *)
    insert into saves ("userId", "targetType", "targetId", note, muted, "alertUnderMin", "createdAt")
    select "userId", 'line', ${intoId}, note, muted, "alertUnderMin", "createdAt" from moved
    on conflict ("targetId", "userId", "targetType") do update set
      note = nullif(concat_ws(' · ', saves.note, nullif(excluded.note, saves.note)), ''),
      muted = saves.muted and excluded.muted,
      "alertUnderMin" = greatest(saves."alertUnderMin", excluded."alertUnderMin"),
      "createdAt" = least(saves."createdAt", excluded."createdAt")
  `.execute(db);
  return Boolean(numAffectedRows);
}

async function storeSave(
  context: AppContext,
  tx: Tx,
  userId: string,
  input: Save,
): Promise<Row<'saves'>> {
  const { targetType, restoredNote, note = restoredNote, muted, alertUnderMin } = input;
  const now = context.clock.now();
  const line = targetType === 'line' ? await lockLine(context, tx, input.targetId) : null;
  const { id: targetId } = line ?? (await findEvent(tx.db, input.targetId, null));
  if (line) await trackLine(context, tx, line);

  const { others } = await tx.db
    .selectFrom('saves')
    .select((eb) => eb.fn.countAll<number>().as('others'))
    .where('userId', '=', userId)
    .where('targetId', '!=', targetId)
    .executeTakeFirstOrThrow();
  if (others >= LIMITS.saves) {
    throw new Refusal('LIMIT_REACHED', {
      message: `You can keep ${LIMITS.saves.toLocaleString('en-US')} saves. Remove one first`,
    });
  }

  if (input.note) await requireNoteFits(tx.db, { userId, targetType, targetId }, input.note);

  const settings = { targetId, note, muted, alertUnderMin };
  const pin = line && context.liveMap.pinOf(line, now);
  return tx.db
    .insertInto('saves')
    .values({
      ...settings,
      userId,
      targetType,
      baselineMin: pin?.headlineMin,
      limitMet: pin !== null && isPlainlyUnder(pin, alertUnderMin ?? 0),
      createdAt: Math.min(now, input.createdAt ? Date.parse(input.createdAt) : now),
    })
    .onConflict((conflict) =>
      conflict.columns(['targetId', 'userId', 'targetType']).doUpdateSet({
        ...settings,
        // A new limit starts afresh, and sending the same one again changes nothing.
        limitMet:
          alertUnderMin === undefined
            ? undefined
            : sql`case when saves."alertUnderMin" = excluded."alertUnderMin"
                then saves."limitMet" else excluded."limitMet" end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function requireNoteFits(
  db: Db,
  save: Destination & { userId: string },
  note: string,
): Promise<void> {
  const stored = await db
    .selectFrom('saves')
    .select('note')
    .where((eb) => eb.and(save))
    .executeTakeFirst();
  z.object({ note: userText(noteLimit(stored?.note ?? null)) }).parse({ note });
}

/** Works on a target that is gone, and on a line that was merged since the list was loaded. */
async function removeSave(
  db: Db,
  userId: string,
  { targetType, targetId }: Destination,
): Promise<null> {
  const mergedInto = db.selectFrom('lines').select('mergedInto').where('id', '=', targetId);
  await db
    .deleteFrom('saves')
    .where((eb) => eb.and({ userId, targetType }))
    .where('targetId', 'in', [targetId, mergedInto.$castTo<{ mergedInto: string }>()])
    .execute();
  return null;
}

async function toSavedItems(
  context: AppContext,
  userId: string,
  saves: ShownSave[],
): Promise<SavedItem[]> {
  const [show, awaitingReview] = await Promise.all([
    loadDestinations(context, context.db, saves),
    linesAwaitingReview(context.db, userId),
  ]);
  return saves.map((save) => {
    const shown = show(save);
    return Object.assign(shown, {
      createdAt: toIso(save.createdAt),
      note: save.note,
      muted: save.muted,
      alertUnderMin: save.alertUnderMin,
      awaitsReview: shown.line !== undefined && awaitingReview.has(save.targetId),
    });
  });
}
