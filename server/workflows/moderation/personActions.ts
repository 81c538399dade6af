import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { ActionName, ModerationAction } from '../../../core/contract/moderation';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import type { Item } from '../../records/cases/items';
import { personGone, setSuspended } from './suspensions';
import { undoPerson } from './undoPerson';

interface Person {
  suspendedAt: number | null;
  isModerator: boolean;
}

/** Acts on the item's author or, given `flagId`, on whoever raised that flag. */
export async function actOnPerson(
  context: AppContext,
  tx: Tx,
  item: Item,
  { action, flagId }: ModerationAction,
): Promise<void> {
  const personId = flagId ? await findFlagger(tx.db, item, flagId) : item.personId;
  if (!personId) throw personGone();
  if (action === 'reinstate') return setSuspended(tx, personId, null);

  const person = await findPerson(tx.db, personId);
  if (person?.isModerator) {
    const message =
      action === 'suspend'
        ? 'A moderator cannot be suspended'
        : "A moderator's work cannot be undone";
    throw new Refusal('FORBIDDEN', { message });
  }
  if (action === 'undo') return undoPerson(context, tx, personId);
  return setSuspended(tx, personId, person?.suspendedAt ?? context.clock.now());
}

/** Those that `actOnPerson` would accept. Someone who has been forgotten still has reports to undo. */
export async function personActions(db: Db, personId: string | null): Promise<ActionName[]> {
  if (!personId) return [];
  const person = await findPerson(db, personId);
  if (!person) return ['undo'];
  if (person.suspendedAt !== null)
    return person.isModerator ? ['reinstate'] : ['reinstate', 'undo'];
  return person.isModerator ? [] : ['suspend', 'undo'];
}

function findPerson(db: Db, personId: string): Promise<Person | undefined> {
  const isModerator = sql<boolean>`exists (select from users where "personId" = people.id and role = 'moderator')`;
  return db
    .selectFrom('people')
    .select(['suspendedAt', isModerator.as('isModerator')])
    .where('id', '=', personId)
    .executeTakeFirst();
}

async function findFlagger(db: Db, { targetId }: Item, id: string): Promise<string> {
  const { personId } = await db
    .selectFrom('flags')
    .select('personId')
    .where((eb) => eb.and({ targetId, id }))
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
  return personId;
}
