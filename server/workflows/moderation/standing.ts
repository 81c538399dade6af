import { sql } from 'kysely';
import { FORMER_USER } from '../../../core/contract/account';
import type { ActionName, ItemStanding, PendingFlag } from '../../../core/contract/moderation';
import type { Target } from '../../../core/contract/targets';
import { eventStatus } from '../../../core/rules/eventStatus';
import { lineStatus } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { storeIfBundled } from '../../features/places/placeWrites';
import { findItem, type Item } from '../../records/cases/items';
import { findEvent } from '../../records/events/readEvents';
import { findLine } from '../../records/lines/lineStore';
import { personActions } from './personActions';

const FLAGS_SHOWN = 10;

/** What a moderator can do about an item just now, so that nothing is offered only to be refused. */
export async function loadStanding(context: AppContext, target: Target): Promise<ItemStanding> {
  await storeIfBundled(context.db, target);
  const item = await findItem(context.db, target);
  const { targetType, targetId, hidden } = item;
  const openCase = await context.db
    .selectFrom('moderationCases')
    .select('state')
    .where((eb) => eb.and({ targetId, targetType }))
    .where('state', '<>', 'hidden')
    .executeTakeFirst();
  const isPending = openCase !== undefined;
  const isOpenPlace = targetType === 'place' && !!context.places.resolve(targetId);

  const offers: [ActionName, boolean][] = [
    ['restore', isPending || hidden],
    ['hide', isPending || !hidden],
    ['merge', targetType === 'line' || isOpenPlace],
    ['move', isOpenPlace],
    ['end', !hidden && (await isUnderWay(context, item))],
  ];
  return {
    hidden,
    authorName: item.authorName ?? FORMER_USER,
    actions: [
      ...offers.flatMap(([action, isOffered]) => (isOffered ? action : [])),
      ...(await personActions(context.db, item.personId)),
    ],
    flags: await listPendingFlags(context.db, item),
  };
}

/** Those of the people who flag most come first. */
async function listPendingFlags(db: Db, { targetId }: Item): Promise<PendingFlag[]> {
  const otherFlags = sql<number>`(
    select count(*) - 1 from flags theirs where theirs."personId" = flags."personId" and "resolvedAt" is null
  )`;
  const flags = await db
    .selectFrom('flags')
    .select(['id', 'reason', 'personId', otherFlags.as('otherFlags')])
    .where((eb) => eb.and({ targetId, resolvedAt: null }))
    .orderBy('otherFlags', 'desc')
    .orderBy('createdAt')
    .limit(FLAGS_SHOWN)
    .execute();
  return Promise.all(
    flags.map(async ({ personId, ...flag }) => ({
      ...flag,
      actions: await personActions(db, personId),
    })),
  );
}

async function isUnderWay(context: AppContext, { targetType, targetId }: Item): Promise<boolean> {
  const now = context.clock.now();
  if (targetType === 'line')
    return lineStatus(await findLine(context, targetId, null), now) !== 'ended';
  if (targetType === 'event')
    return eventStatus(await findEvent(context.db, targetId, null), now) === 'live';
  return false;
}
