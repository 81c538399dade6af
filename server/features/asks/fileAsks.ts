import { randomUUID } from 'node:crypto';
import type { Ask, NewAsk } from '../../../core/contract/asks';
import { Refusal } from '../../../core/contract/errors';
import { groupBy } from '../../../core/forecast/groupBy';
import { findAskToJoin, SAME_CROWD_M } from '../../../core/rules/asks';
import { bboxAround } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { asRefusal } from '../../db/groupCommit';
import { anyOf, fetchInBulk, insertionOf, lockKey } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import type { Created } from '../../http/api';
import { readAsks, toAsk, unansweredAsks } from '../../records/asks/readAsks';
import type { Viewer } from '../../records/people/viewer';
import { type Write, WriteLedger } from '../../records/people/writeLedger';
import { resolveQuestion, type Question } from './question';

export interface Asking extends Write {
  personId: string;
  content: Omit<NewAsk, 'id'>;
}

type Asker = Row<'askers'> & { personId: string };
type Outcome<Value> = Created<Value> | Refusal;

export function toAsking(viewer: Viewer, { id = randomUUID(), ...content }: NewAsk): Asking {
  return { id, kind: 'ask', userId: viewer.id, personId: viewer.personId, content };
}

/** Those who put the same question share a transaction, so a crowd costs little more than one asker. */
export async function fileAsks(context: AppContext, askings: Asking[]): Promise<Outcome<Ask>[]> {
  const outcomes = new Map<Asking, Outcome<Ask>>();
  for (const alike of groupBy(askings, ({ content }) => JSON.stringify(content)).values()) {
    const filed = await transact(context, (tx) => putQuestion(context, tx, alike)).catch(asRefusal);
    for (const [index, asking] of alike.entries()) {
      const outcome = filed instanceof Refusal ? filed : (filed[index] as Outcome<string>);
      outcomes.set(asking, await present(context, outcome));
    }
  }
  return askings.map((asking) => outcomes.get(asking) as Outcome<Ask>);
}

/** Opens an ask, or joins the one that already puts the question. Gives each asker their ask's id. */
async function putQuestion(
  context: AppContext,
  tx: Tx,
  askings: [Asking, ...Asking[]],
): Promise<Outcome<string>[]> {
  const { db } = tx;
  const now = context.clock.now();
  const ledger = await WriteLedger.open(db, context.clock, askings);
  const known = await readAskersAmong(db, askings);
  const question = await resolveQuestion(context, tx, askings[0].content);
  const joined = await lockAskToJoin(context, db, question, now);

  const added: Asker[] = [];
  let askerCount = joined?.askerCount ?? 0;
  async function admit(asking: Asking): Promise<Created<string>> {
    const { id, userId, personId } = asking;
    const askId = joined?.id ?? added[0]?.askId ?? id;
    const theirs = known.filter((asker) => asker.personId === personId);
    if (ledger.isReplay(asking)) {
      const first = theirs.find((asker) => asker.id === id);
      if (!first) throw new Refusal('NOT_FOUND');
      return { value: first.askId, isNew: false };
    }
    const accounts = theirs.filter((asker) => asker.askId === askId);
    if (accounts.some((asker) => asker.userId === userId)) return { value: askId, isNew: false };

    ledger.record(asking);
    if (accounts.length === 0) askerCount += 1;
    for (const askers of [known, added]) askers.push({ id, askId, userId, personId });
    return { value: askId, isNew: true };
  }
  const outcomes: Outcome<string>[] = [];
  for (const asking of askings) outcomes.push(await admit(asking).catch(asRefusal));

  const [first] = added;
  if (!first) return outcomes;
  await ledger.store();
  await db
    .insertInto('asks')
    .values({ id: first.askId, ...question, askerCount, createdBy: first.userId, createdAt: now })
    .onConflict((conflict) =>
      // Newcomers fill in what the first asker left open.
      conflict.column('id').doUpdateSet({
        askerCount,
        lineId: joined?.lineId ?? question.lineId,
        peopleCount: joined?.peopleCount ?? question.peopleCount,
      }),
    )
    .execute();
  const askers = added.map(({ id, askId, userId }) => ({ id, askId, userId }));
  await insertionOf('askers', askers).execute(db);
  tx.announce({ kind: 'ask', id: first.askId });
  return outcomes;
}

/** All that these people have asked in the last day, from any of their accounts. */
function readAskersAmong(db: Db, people: readonly { personId: string }[]): Promise<Asker[]> {
  return fetchInBulk(
    db,
    db
      .selectFrom('users')
      .innerJoin('askers', 'askers.userId', 'users.id')
      .select(['askers.id', 'askId', 'userId', 'personId'])
      .where('personId', '=', anyOf(people.map(({ personId }) => personId))),
  );
}

async function lockAskToJoin(
  context: AppContext,
  db: Db,
  question: Question,
  now: number,
): Promise<Ask | undefined> {
  // When a crowd forms, people ask on several instances at once; the second must see the first.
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

async function present(context: AppContext, outcome: Outcome<string>): Promise<Outcome<Ask>> {
  if (outcome instanceof Refusal) return outcome;
  const { db, openAsks } = context;
  const open = openAsks.get(outcome.value);
  if (open) return { ...outcome, value: open };

  // It was answered before its asker was, and no clock may take it for open.
  const named = db.selectFrom('asks').selectAll().where('id', '=', outcome.value);
  const [closed] = await readAsks(context, db, named);
  if (!closed?.isShown) return new Refusal('NOT_FOUND');
  return { ...outcome, value: { ...toAsk(closed), closesAt: closed.createdAt } };
}
