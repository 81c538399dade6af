import { sql, type Kysely } from 'kysely';

const CHANGES = `
alter table "moderationCases" add cause text, add wordings text[] not null default '{}';

update "moderationCases" set wordings = array[item.excerpt]
from (
  select id, concat_ws(' · ', title, place ->> 'name', nullif(place ->> 'address', ''), description) from lines
  union all select id, concat_ws(' · ', title, place ->> 'name', nullif(place ->> 'address', ''), description) from events
  union all select id, text from messages
  union all select id, concat_ws(' · ', stars || ' of 5 stars', text) from reviews
  union all select id, concat_ws(' · ', case when ended then 'Line ended' else "waitMin" || ' min' end, note) from reports
) item (id, excerpt)
where item.id = "targetId";

update "moderationCases" set state = 'held'
where state = 'pending' and "targetId" in (select id from lines where hidden);

drop index "moderationCases_state_expr_openedAt_targetId_idx";
create index on "moderationCases" ((-"flagCount"), "openedAt", "targetId") where state <> 'hidden';
create index on "moderationCases" ("openedAt", "targetId") where state <> 'pending';

alter table reviews
  add superseded boolean not null default false,
  add check (hidden or not superseded),
  drop constraint "reviews_userId_lineId_key";
create index on reviews ("userId", "lineId");
create unique index on reviews ("lineId", "userId") where not superseded;

delete from notifications using messages, users recipient
where messages.id = "messageId" and recipient.id = notifications."userId" and (
  exists (select from blocks where blocks."userId" = recipient.id and "blockedId" = messages."userId")
  or "editedAt" is not null and strpos(lower(messages.text), recipient."mentionKey") = 0
);
update notifications set text = author."displayName" || ': ' || messages.text
from messages join users author on author.id = messages."userId"
where messages.id = "messageId";
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
