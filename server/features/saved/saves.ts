import { sql } from 'kysely';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import { userText } from '../../../core/contract/fields';
import { LIMITS } from '../../../core/contract/limits';
import type { Pin } from '../../../core/contract/lines';
import type { Save, SavedItem, SavedList, SaveResult } from '../../../core/contract/saved';
import { isDestination, type Savable, type ShownSavable } from '../../../core/contract/targets';
import { noteLimit } from '../../../core/rules/saveNote';
import { isPlainlyUnder } from '../../../core/rules/savedAlerts';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { asPrepared } from '../../db/prepared';
import { fetchInBulk } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { loadDestinations } from '../../records/destinations/destinations';
import { showPlace } from '../../records/destinations/showPlace';
import { findEvent } from '../../records/events/readEvents';
import { lockLine } from '../../records/lines/lineStore';
import { trackLine } from '../../records/lines/trackedLines';
import { lockUser } from '../../records/people/lockUser';
import { findPlace, leadingPinAt } from '../../records/places/findPlace';
import { trackLinesAt } from '../../records/places/savedPlaces';
import { linesAwaitingReview } from '../../records/reviews/eligibility';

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

/** The saved lines and places, whose changes are pushed. */
export async function followedIds(db: Db, userId: string): Promise<string[]> {
  const saves = await db
    .selectFrom('saves')
    .select('targetId')
    .where('userId', '=', userId)
    .where('targetType', '!=', 'event')
    .$call(asPrepared)
    .execute();
  return saves.map(({ targetId }) => targetId);
}

interface Followed {
  targetId: string;
  pin?: Pin;
  formerName?: string;
}

/** Starts alerts for a target. Gives its id after any merge, and the pin that stands for it. */
async function follow(
  context: AppContext,
  tx: Tx,
  { targetType, targetId }: Savable,
): Promise<Followed> {
  if (targetType === 'event') return { targetId: (await findEvent(tx.db, targetId, null)).id };
  if (targetType === 'place') {
    const { id } = findPlace(context, targetId);
    await trackLinesAt(context, tx, id);
    return { targetId: id, pin: leadingPinAt(context, id) };
  }
  const line = await lockLine(context, tx, targetId);
  await trackLine(context, tx, line);
  return { targetId: line.id, pin: context.liveMap.pinOf(line, context.clock.now()) };
}

/** A target that cannot be found is saved only by an Undo, which says what it was. */
function asGone({ targetId, formerName }: Save, error: unknown): Followed {
  if (formerName && error instanceof Refusal && error.body.code === 'NOT_FOUND')
    return { targetId, formerName };
  throw error;
}

async function storeSave(
  context: AppContext,
  tx: Tx,
  userId: string,
  input: Save,
): Promise<Row<'saves'>> {
  const { targetType, restoredNote, note = restoredNote, muted, alertUnderMin } = input;
  const now = context.clock.now();
  const { targetId, pin, formerName } = await follow(context, tx, input).catch((error: unknown) =>
    asGone(input, error),
  );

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
  return tx.db
    .insertInto('saves')
    .values({
      ...settings,
      userId,
      targetType,
      formerName,
      baselineMin: pin?.headlineMin,
      limitMet: pin !== undefined && isPlainlyUnder(pin, alertUnderMin ?? 0),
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
  save: Savable & { userId: string },
  note: string,
): Promise<void> {
  const stored = await db
    .selectFrom('saves')
    .select('note')
    .where((eb) => eb.and(save))
    .executeTakeFirst();
  z.object({ note: userText(noteLimit(stored?.note ?? null)) }).parse({ note });
}

/** Works on a target that is gone, and on one that was merged since the list was loaded. */
async function removeSave(
  db: Db,
  userId: string,
  { targetType, targetId }: Savable,
): Promise<null> {
  const mergedInto = db
    .selectFrom(targetType === 'place' ? 'places' : 'lines')
    .select('mergedInto')
    .where('id', '=', targetId);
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
    loadDestinations(context, context.db, saves.filter(isDestination)),
    linesAwaitingReview(context.db, userId),
  ]);
  return saves.map((save) => {
    const shown: ShownSavable = isDestination(save)
      ? show(save)
      : showPlace(context, save.targetId);
    return Object.assign(shown, {
      createdAt: toIso(save.createdAt),
      note: save.note,
      muted: save.muted,
      alertUnderMin: save.alertUnderMin,
      awaitsReview: shown.line !== undefined && awaitingReview.has(save.targetId),
    });
  });
}
