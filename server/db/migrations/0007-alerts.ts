import { sql, type Kysely } from 'kysely';

/** Alerts follow the headline, and remember enough to fire once and to be restated later. */
const CHANGES = `
alter table "lineAlerts" rename column "estimateMin" to "headlineMin";

alter table saves add column "limitMet" boolean not null default false;
update saves set "limitMet" = true from "lineAlerts"
where "lineId" = "targetId" and "headlineMin" < "alertUnderMin";

-- Both texts end in that figure: "…, from 30" and "…, under your 15".
alter table notifications add column "againstMin" smallint;
update notifications set "againstMin" = substring(text from '[0-9]+$')::smallint
where kind in ('wait_changed', 'wait_under');
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
