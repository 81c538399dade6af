import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { User } from '../../../core/contract/account';
import { Refusal } from '../../../core/contract/errors';
import { mentionKey } from '../../../core/rules/mentions';
import { toIso } from '../../../core/time/durations';
import type { Db } from '../../db/tables';

const MOODS = ['Patient', 'Early', 'Hungry', 'Curious', 'Steady', 'Lucky', 'Uptown', 'Downtown'];
const THINGS = ['Pigeon', 'Bagel', 'Pretzel', 'Knish', 'Ferry', 'Stoop', 'Slice', 'Dumpling'];

/** Display names are public, so they never come from the e-mail address. */
export function generateDisplayName(): string {
  return `${MOODS[randomInt(MOODS.length)]} ${THINGS[randomInt(THINGS.length)]} ${randomInt(10, 1000)}`;
}

export function nameColumns(displayName: string): { displayName: string; mentionKey: string } {
  return { displayName, mentionKey: mentionKey(displayName) };
}

/** With no address, the account is always a new one. */
export async function findOrCreateUser(db: Db, email: string | null, now: number): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, ...nameColumns(generateDisplayName()), createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The account as its owner sees it. */
export async function loadUser(db: Db, id: string): Promise<User> {
  const { createdAt, ...user } = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role', 'suspended', 'createdAt'])
    .select(['notifySaved', 'notifyReplies', 'notifyNearby', 'homeArea'])
    .select(
      sql<User['provider']>`(select provider from identities where "userId" = ${id})`.as(
        'provider',
      ),
    )
    .select(
      sql<User['counts']>`json_build_object(
        'reports', (select count(*) from reports where "userId" = ${id} and not withdrawn),
        'reviews', (select count(*) from reviews where "userId" = ${id}),
        'lines', (select count(*) from lines where "createdBy" = ${id} and not deleted)
      )`.as('counts'),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHENTICATED'));
  return { ...user, createdAt: toIso(createdAt) };
}
