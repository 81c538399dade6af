import { FORMER_USER } from '../../../core/contract/account';
import type { ActionName, ItemStanding } from '../../../core/contract/moderation';
import type { Target } from '../../../core/contract/targets';
import { eventStatus } from '../../../core/rules/eventStatus';
import { lineStatus } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import { findItem, type Item } from '../../records/cases/items';
import { findEvent } from '../../records/events/readEvents';
import { findLine } from '../../records/lines/lineStore';

/** What a moderator can do about an item just now, so that nothing is offered only to be refused. */
export async function loadStanding(context: AppContext, target: Target): Promise<ItemStanding> {
  const item = await findItem(context.db, target);
  const { targetType, targetId, hidden, authorId, authorSuspended, authorIsModerator } = item;
  const openCase = await context.db
    .selectFrom('moderationCases')
    .select('state')
    .where((eb) => eb.and({ targetId, targetType }))
    .where('state', '<>', 'hidden')
    .executeTakeFirst();
  const isPending = openCase !== undefined;

  const offers: [ActionName, boolean][] = [
    ['restore', isPending || hidden],
    ['hide', isPending || !hidden],
    ['merge', targetType === 'line'],
    ['end', !hidden && (await isUnderWay(context, item))],
    ['suspend', authorId !== null && !authorSuspended && !authorIsModerator],
    ['reinstate', authorSuspended],
  ];
  return {
    hidden,
    authorName: item.authorName ?? FORMER_USER,
    actions: offers.filter(([, isOffered]) => isOffered).map(([action]) => action),
  };
}

async function isUnderWay(context: AppContext, { targetType, targetId }: Item): Promise<boolean> {
  const now = context.clock.now();
  if (targetType === 'line')
    return lineStatus(await findLine(context, targetId, null), now) !== 'ended';
  if (targetType === 'event')
    return eventStatus(await findEvent(context.db, targetId, null), now) === 'live';
  return false;
}
