import { randomInt } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { mentionKey } from '../../../core/rules/mentions';
import { posesAsAuthority } from '../../text/posing';

const DIRECTION_OVERRIDES = '[\u202a-\u202e\u2066-\u2069]';

const PUBLIC_TEXT = {
  users: { displayName: 'text', mentionKey: 'text' },
  places: { name: 'text', address: 'text' },
  lines: { title: 'text', description: 'text', place: 'jsonb' },
  events: { title: 'text', description: 'text', place: 'jsonb' },
  reports: { note: 'text' },
  reviews: { text: 'text' },
  messages: { text: 'text' },
  notifications: { title: 'text', text: 'text' },
};

/** Holds what was written before to the rules on direction overrides and posing names. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await dropDirectionOverrides(db);
  await renamePosers(db);
}

async function dropDirectionOverrides(db: Kysely<unknown>): Promise<void> {
  for (const [table, columns] of Object.entries(PUBLIC_TEXT)) {
    for (const [name, type] of Object.entries(columns)) {
      const column = sql.id(name);
      await sql`
        update ${sql.id(table)}
        set ${column} = regexp_replace(${column}::text, ${DIRECTION_OVERRIDES}, '', 'g')::${sql.raw(type)}
        where ${column}::text ~ ${DIRECTION_OVERRIDES}
      `.execute(db);
    }
  }
}

async function renamePosers(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; displayName: string }>`
    select id, "displayName" from users
  `.execute(db);
  for (const { id } of rows.filter(({ displayName }) => posesAsAuthority(displayName))) {
    const name = `New Yorker ${randomInt(10, 1000)}`;
    await sql`
      update users set "displayName" = ${name}, "mentionKey" = ${mentionKey(name)} where id = ${id}
    `.execute(db);
    // A mention quotes its author's name.
    await sql`
      update notifications set text = ${name}::text || ': ' || messages.text
      from messages where messages.id = "messageId" and messages."userId" = ${id}
    `.execute(db);
  }
}
