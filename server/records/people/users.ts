import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { User } from '../../../core/contract/account';
import { Refusal } from '../../../core/contract/errors';
import { mentionKey } from '../../../core/rules/mentions';
import { toIso } from '../../../core/time/durations';
import { asPrepared } from '../../db/prepared';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { findOrCreatePerson, isSuspended } from './people';

const MOODS = ['Patient', 'Early', 'Hungry', 'Curious', 'Steady', 'Lucky', 'Uptown', 'Downtown'];
const THINGS = ['Pigeon', 'Bagel', 'Pretzel', 'Knish', 'Ferry', 'Stoop', 'Slice', 'Dumpling'];

/** Display names are public, so they never come from the e-mail address. */
export function generateDisplayName(): string {
  return `${MOODS[randomInt(MOODS.length)]} ${THINGS[randomInt(THINGS.length)]} ${randomInt(10, 1000)}`;
}

export function nameColumns(displayName: string): { displayName: string; mentionKey: string } {
  return { displayName, mentionKey: mentionKey(displayName) };
}

export async function findOrCreateUser(db: Db, email: string, now: number): Promise<string> {
  return createUser(db, email, await findOrCreatePerson(db, { email }), now);
}

/** An address that already has an account gives that one. */
export async function createUser(
  db: Db,
  email: string | null,
  personId: string,
  now: number,
): Promise<string> {
  const name = nameColumns(generateDisplayName());
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), personId, email, ...name, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Reaches both the sessions that every instance remembers and the user's open screens. */
export function announceAccountChange(tx: Tx, userId: string): void {
  tx.announce({ kind: 'account', userId });
  tx.announce({ kind: 'own', userId, resource: 'me' });
}

export async function announceAccountsOf(tx: Tx, personId: string): Promise<void> {
  const accounts = await tx.db
    .selectFrom('users')
    .select('id')
    .where('personId', '=', personId)
    .execute();
  for (const { id } of accounts) announceAccountChange(tx, id);
}

/** The account as its owner sees it. */
export async function loadUser(db: Db, id: string): Promise<User> {
  const { createdAt, ...user } = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role', 'createdAt'])
    .select(isSuspended(sql`users."personId"`).as('suspended'))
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
    .$call(asPrepared)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHENTICATED'));
  return { ...user, createdAt: toIso(createdAt) };
}
