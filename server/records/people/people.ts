import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { KEPT_FOR } from '../../../core/rules/retention';
import { hashSignIn, newHashKey, type SignIn } from '../../adapters/signInHash';
import { lockKey } from '../../db/sql';
import type { Db } from '../../db/tables';

// A person is a mailbox, with all its accounts. Votes, flags, limits and suspension go by person.

/** Sign-ins of one mailbox or id take turns from here until the commit. */
export async function findOrCreatePerson(db: Db, signIn: SignIn): Promise<string> {
  const hash = hashSignIn(await hashKey(db), signIn);
  await lockKey(db, hash);
  const known = await db
    .updateTable('people')
    .set({ leftAt: null })
    .where('id', '=', db.selectFrom('signInHashes').select('personId').where('hash', '=', hash))
    .returning('id')
    .executeTakeFirst();
  if (known) return known.id;

  const personId = randomUUID();
  await db.insertInto('people').values({ id: personId }).execute();
  await db.insertInto('signInHashes').values({ hash, personId }).execute();
  return personId;
}

export async function findPerson(db: Db, signIn: SignIn): Promise<string | null> {
  const known = await db
    .selectFrom('signInHashes')
    .select('personId')
    .where('hash', '=', hashSignIn(await hashKey(db), signIn))
    .executeTakeFirst();
  return known?.personId ?? null;
}

/** After an account is deleted. Says whether it was the person's last. */
export async function noteIfLeft(db: Db, personId: string, now: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('people')
    .set({ leftAt: now })
    .where('id', '=', personId)
    .where(HAS_NO_ACCOUNT)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Erases those who have left, once no limit or suspension needs to know them again. */
export async function forgetFormerPeople(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('people')
    .where('leftAt', '<', now - KEPT_FOR.formerPerson)
    .where('suspendedAt', 'is', null)
    .where(HAS_NO_ACCOUNT)
    .execute();
}

/** Selects whether the person in an id column is suspended. */
export function isSuspended(personId: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(select "suspendedAt" from people where people.id = ${personId}) is not null`;
}

const HAS_NO_ACCOUNT = sql<boolean>`not exists (select from users where "personId" = people.id)`;

/** Made at the first sign-in, because only an empty database can be restored into. */
async function hashKey(db: Db): Promise<string> {
  const name = 'signInHashes';
  await db
    .insertInto('secrets')
    .values({ name, value: newHashKey() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}
