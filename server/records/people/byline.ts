import { sql, type AliasedRawBuilder } from 'kysely';
import { FORMER_USER } from '../../../core/contract/account';
import type { Byline } from '../../../core/contract/byline';

/** Both are null once the account is deleted. */
export interface StoredByline {
  authorName: string | null;
  authorIsModerator: boolean | null;
}

type Selection<Key extends keyof StoredByline> = AliasedRawBuilder<StoredByline[Key], Key>;

/** Selects the byline for a column of user ids. */
export function bylineOf(
  column: string,
): [Selection<'authorName'>, Selection<'authorIsModerator'>] {
  const author = sql`from users where users.id = ${sql.ref(column)}`;
  return [
    sql<string | null>`(select "displayName" ${author})`.as('authorName'),
    sql<boolean | null>`(select role = 'moderator' ${author})`.as('authorIsModerator'),
  ];
}

export function toByline({ authorName, authorIsModerator }: StoredByline): Byline {
  return { authorName: authorName ?? FORMER_USER, authorIsModerator: authorIsModerator ?? false };
}
