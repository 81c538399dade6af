import { randomUUID } from 'node:crypto';
import type { Ask, NewAsk } from '../../../core/contract/asks';
import { Refusal } from '../../../core/contract/errors';
import { findAskToJoin, SAME_CROWD_M } from '../../../core/rules/asks';
import { bboxAround } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import { readAsks, toAsk, unansweredAsks } from '../../records/asks/readAsks';
import { isReplay, recordWrite, type Write } from '../../records/people/acceptedWrites';
import type { Viewer } from '../../records/people/viewer';
import { resolveQuestion, type Question } from './question';

/** Opens an ask, or adds the viewer to the one that already puts the question. */
export async function createAsk(
  context: AppContext,
  viewer: Viewer,
  { id = randomUUID(), ...content }: NewAsk,
): Promise<Created<Ask>> {
  const write: Write = { id, userId: viewer.id, kind: 'ask', content };
  const { value: askId, isNew } = await transact(context, async (tx) => {
    const { db } = tx;
    if (await isReplay(db, write)) return { value: await findAskIdOf(db, id), isNew: false };

    const now = context.clock.now();
    const question = await resolveQuestion(context, tx, content);
    const joined = await lockAskToJoin(context, db, question, now);
    const ownAccountIds = joined ? await findAccountsAsking(db, joined.id, viewer) : [];
    if (joined && ownAccountIds.includes(viewer.id)) return { value: joined.id, isNew: false };

    await recordWrite(db, write, now);
    if (joined) await joinAsk(db, joined, question, ownAccountIds.length === 0);
    else {
      const ask = { id, ...question, askerCount: 1, createdBy: viewer.id, createdAt: now };
      await db.insertInto('asks').values(ask).execute();
    }
    const asker = { id, askId: joined?.id ?? id, userId: viewer.id };
    await db.insertInto('askers').values(asker).execute();
    tx.announce({ kind: 'ask', id: asker.askId });
    return { value: asker.askId, isNew: true };
  });
  return { value: context.openAsks.get(askId) ?? (await readClosedAsk(context, askId)), isNew };
}

async function lockAskToJoin(
  context: AppContext,
  db: Db,
  question: Question,
  now: number,
): Promise<Ask | undefined> {
  // When a crowd forms, several people ask at once; the second must see the first.
  await lockKey(db, `ask ${question.placeId ?? 'about a spot'}`);
  const [west, south, east, north] = bboxAround(question, SAME_CROWD_M);
  const nearby = unansweredAsks(db, now)
    .where((eb) =>
      eb
        .and([eb.between('lat', south, north), eb.between('lon', west, east)])
        .or('lineId', '=', question.lineId),
    )
    .forNoKeyUpdate();
  const shown = (await readAsks(context, db, nearby)).filter(({ isShown }) => isShown);
  return findAskToJoin(shown, question);
}

async function findAccountsAsking(db: Db, askId: string, { personId }: Viewer): Promise<string[]> {
  // Looked up from the person's few accounts, because the ask may have thousands of askers.
  const accounts = await db
    .selectFrom('users')
    .select((eb) =>
      eb
        .selectFrom('askers')
        .select('userId')
        .whereRef('userId', '=', 'users.id')
        .where('askId', '=', askId)
        .as('askerId'),
    )
    .where('personId', '=', personId)
    .execute();
  return accounts.flatMap(({ askerId }) => askerId ?? []);
}

/** The newcomer fills in what the first asker left open. */
async function joinAsk(db: Db, ask: Ask, question: Question, isNewPerson: boolean): Promise<void> {
  await db
    .updateTable('asks')
    .set({
      askerCount: ask.askerCount + Number(isNewPerson),
      lineId: ask.lineId ?? question.lineId,
      peopleCount: ask.peopleCount ?? question.peopleCount,
    })
    .where('id', '=', ask.id)
    .execute();
}

async function findAskIdOf(db: Db, writeId: string): Promise<string> {
  const { askId } = await db
    .selectFrom('askers')
    .select('askId')
    .where('id', '=', writeId)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
  return askId;
}

/** For an ask that was answered before its asker was. No clock takes it for open. */
async function readClosedAsk(context: AppContext, id: string): Promise<Ask> {
  const { db } = context;
  const [stored] = await readAsks(
    context,
    db,
    db.selectFrom('asks').selectAll().where('id', '=', id),
  );
  if (!stored?.isShown) throw new Refusal('NOT_FOUND');
  return { ...toAsk(stored), closesAt: stored.createdAt };
}
