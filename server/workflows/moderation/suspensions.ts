import { sql } from 'kysely';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import { idSchema } from '../../../core/contract/fields';
import type { SuspensionPage } from '../../../core/contract/moderation';
import { toIsoOrNull } from '../../../core/time/durations';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { announceAccountsOf } from '../../records/people/users';

const NAMES_SHOWN = 5;

const cursorSchema = z.tuple([z.int(), idSchema]);

/** Latest first. */
export async function listSuspensions(db: Db, cursor?: string): Promise<SuspensionPage> {
  const names = sql<string[]>`array(
    select "displayName" from users where "personId" = people.id order by "createdAt", users.id limit ${NAMES_SHOWN}
  )`;
  const fetched = await db
    .selectFrom('people')
    .select(['id', 'suspendedAt', names.as('names')])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: number }>()
    .$call(orderByKey([sql`"suspendedAt"`, sql`id`], 'desc', readCursor(cursor, cursorSchema)))
    .execute();
  const { rows, nextCursor } = toPage(fetched, ({ suspendedAt, id }) => [suspendedAt, id]);
  const suspensions = rows.map(({ id, names, suspendedAt }) => ({
    id,
    names,
    since: toIsoOrNull(suspendedAt || null),
  }));
  return { suspensions, nextCursor };
}

/** Suspends all of a person's accounts, and any that they make later. Null reinstates them. */
export async function setSuspended(tx: Tx, personId: string, since: number | null): Promise<void> {
  await tx.db
    .updateTable('people')
    .set({ suspendedAt: since })
    .where('id', '=', personId)
    .returning('id')
    .executeTakeFirstOrThrow(personGone);
  await announceAccountsOf(tx, personId);
}

export function personGone(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'That person has deleted their account' });
}
