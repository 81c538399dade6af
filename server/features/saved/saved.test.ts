import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { savedListSchema } from '../../../core/contract/saved';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { inNewYork } from '../../../core/time/newYork';
import * as alertsMigration from '../../db/migrations/0007-alerts';
import { transact } from '../../db/transact';
import { review, save, savedItems, target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

/** Reports once the earlier reports are over an hour old, so this one alone is the estimate. */
async function moveWaitTo(line, waitMin: number, by?) {
  city.clock.advance(61 * MINUTE);
  await ok(city.report(line, { waitMin }, by));
  await city.context.alerts.drain();
}

const kinds = async (person) => (await city.inbox(person)).map(({ kind }) => kind);

async function saver(line, fields = {}) {
  const person = await city.person();
  await ok(save(person, line, fields));
  return person;
}

describe('a save', () => {
  it('sets a state, keeps the settings that are left out, and is private', async () => {
    const line = await city.line();
    const person = await saver(line, { note: 'Ask for the almond one', alertUnderMin: 15 });
    await Promise.all([save(person, line), save(person, line, { muted: true })]);

    const list = await ok(person.get('/saved'));
    expect(savedListSchema.parse(list)).toEqual(list);
    expect(list.items).toMatchObject([
      { note: 'Ask for the almond one', alertUnderMin: 15, muted: true, line: { estimateMin: 30 } },
    ]);
    expect((await city.read(line, person)).viewer.saved).toBe(true);
    expect(await savedItems(await city.person())).toEqual([]);

    for (let again = 0; again < 2; again += 1)
      expect(await ok(save(person, line, { saved: false }))).toEqual({ item: null });
    expect(await savedItems(person)).toEqual([]);
  });

  it('comes back from Undo with its date', async () => {
    const line = await city.line();
    const person = await saver(line);
    const [{ createdAt }] = await savedItems(person);
    city.clock.advance(MINUTE);
    await save(person, line, { saved: false });
    expect((await ok(save(person, line, { createdAt }))).item.createdAt).toBe(createdAt);
  });

  it('shows an ageing wait truthfully, and outlasts an ending and a restart', async () => {
    const line = await city.line({ waitMin: 5 });
    const person = await saver(line);
    const after = async (duration: number) => {
      city.clock.advance(duration);
      const [{ line: pin }] = await savedItems(person);
      return [pin.status, pin.estimateMin, pin.rough];
    };
    expect(await after(61 * MINUTE)).toEqual(['active', 5, true]);
    expect(await after(64 * MINUTE)).toEqual(['stale', 5, true]);
    expect(await after(56 * MINUTE)).toEqual(['stale', null, false]);
    expect(await after(5 * DAY)).toEqual(['ended', null, false]);
    await city.report(line, { waitMin: 10, restart: true });
    expect(await after(0)).toEqual(['active', 10, false]);
  });

  it('becomes an empty, removable row when its line is deleted', async () => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    const person = await saver(line);
    await ok(owner.delete(`/lines/${line.id}`));
    const [row] = await savedItems(person);
    expect([row.targetId, row.line]).toEqual([line.id, undefined]);
    await ok(save(person, line, { saved: false }));
    expect(await savedItems(person)).toEqual([]);
  });

  it('comes back from Undo with its note, although its line is gone', async () => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    const person = await saver(line, { note: 'Cash only' });
    await ok(owner.delete(`/lines/${line.id}`));
    const before = await savedItems(person);
    const [{ note, createdAt, formerName }] = before;
    await ok(save(person, line, { saved: false }));
    expect((await save(person, line)).status).toBe(404);
    await ok(save(person, line, { restoredNote: note, createdAt, formerName }));
    expect(await savedItems(person)).toEqual(before);
  });

  it('asks for a review until there is one', async () => {
    const line = await city.line();
    const person = await city.reporter(line);
    expect((await ok(save(person, line))).item.awaitsReview).toBe(true);
    await ok(review(person, line));
    expect(await savedItems(person)).toMatchObject([{ awaitsReview: false }]);
  });

  it('is refused for an unknown target, a long note or past 1,000, changing nothing', async () => {
    const [line, another] = [await city.line(), await city.line()];
    const person = await saver(line, { note: 'Mine' });
    expect((await save(person, { id: randomUUID() })).status).toBe(404);
    expect((await save(person, line, { targetType: 'event' })).status).toBe(404);
    expect((await save(person, line, { note: 'x'.repeat(141) })).body.fields).toEqual({
      note: 'Use at most 140 characters',
    });
    expect(await savedItems(person)).toMatchObject([{ note: 'Mine' }]);

    const fillers = Array.from({ length: 999 }, () => ({
      ...target('event', { id: randomUUID() }),
      userId: person.id,
      createdAt: 0,
    }));
    await city.context.db
      .insertInto('saves')
      .values(fillers as never)
      .execute();
    expect((await save(person, another)).body).toEqual({
      code: 'LIMIT_REACHED',
      message: 'You can keep 1,000 saves. Remove one first',
    });
    expect((await save(person, line, { muted: true })).status).toBe(200);
  });

  it("reaches the user's other device, which then gets the line's pins until it is removed", async () => {
    const [line, person] = [await city.line(), await city.person()];
    const device = await person.listen();
    await ok(save(person, line));
    await city.report(line, { waitMin: 40 });
    await expect.poll(() => device.received('line').at(-1)?.estimateMin).toBe(35);
    expect(device.received('changed')).toEqual(['saved']);

    const later = await (await person.listen()).caughtUp();
    await city.report(line, { waitMin: 40 });
    await expect.poll(() => later.received('line')).toMatchObject([{ estimateMin: 40 }]);
    await ok(save(person, line, { saved: false }));
    await city.report(line, { waitMin: 40 });
    expect((await later.caughtUp()).received('line')).toHaveLength(1);
  });
});

describe('an alert', () => {
  it('is stored and emitted for a change of 20 minutes, but not to its cause or the muted', async () => {
    const line = await city.line({ waitMin: 30 });
    const [person, muted, switchedOff, cause] = [
      await saver(line),
      await saver(line, { muted: true }),
      await saver(line),
      await saver(line),
    ];
    await ok(switchedOff.patch('/me', { notifySaved: false }));
    const device = await person.listen();

    await moveWaitTo(line, 40);
    expect(await kinds(person)).toEqual([]);
    await moveWaitTo(line, 50, cause);
    const inbox = await city.inbox(person);
    expect(inbox).toMatchObject([
      {
        kind: 'wait_changed',
        targetId: line.id,
        title: 'Croissant drop',
        text: 'The wait is up to 50 min, from 30',
        current: true,
      },
    ]);
    await expect.poll(() => device.received('notification')).toEqual(inbox);
    expect([await kinds(muted), await kinds(switchedOff), await kinds(cause)]).toEqual([
      [],
      [],
      [],
    ]);

    await moveWaitTo(line, 45);
    expect(await city.inbox(person)).toMatchObject([{ current: false, text: inbox[0].text }]);
  });

  it('fires once each time the wait comes under the limit, and for a morning that no server saw begin', async () => {
    const line = await city.line({ waitMin: 20 });
    const person = await saver(line, { alertUnderMin: 15 });
    for (const waitMin of [10, 5, 20, 10]) await moveWaitTo(line, waitMin);
    expect(await kinds(person)).toEqual(['wait_under', 'wait_under']);
    city.clock.advance(12 * HOUR);
    await moveWaitTo(line, 10);
    expect((await kinds(person)).filter((kind) => kind === 'wait_under')).toHaveLength(3);
  });

  it('fires once while the wait hovers at the limit, whatever is saved again, and afresh for a new limit', async () => {
    const line = await city.line({ waitMin: 15 });
    const person = await saver(line, { alertUnderMin: 15 });
    const hover = async () => {
      for (const waitMin of [10, 15]) await moveWaitTo(line, waitMin);
    };
    await hover();
    await ok(save(person, line, { alertUnderMin: 15 }));
    await hover();
    await ok(save(person, line, { muted: false }));
    await hover();
    expect(await kinds(person)).toEqual(['wait_under']);

    for (const alertUnderMin of [null, 15]) await ok(save(person, line, { alertUnderMin }));
    await hover();
    expect(await kinds(person)).toEqual(['wait_under', 'wait_under']);
  });

  it('fires for a stale line that comes back as short as it was', async () => {
    const line = await city.line({ waitMin: 5 });
    const person = await saver(line, { alertUnderMin: 15 });
    await moveWaitTo(line, 5);
    await city.pass(HOUR);
    expect(await kinds(person)).toEqual([]);
    await moveWaitTo(line, 5);
    expect(await city.inbox(person)).toMatchObject([{ text: 'The wait is 5 min, under your 15' }]);
  });

  it('that was missed is current once, with the present figure, after the wait fell further', async () => {
    const line = await city.line({ waitMin: 90 });
    const [waiting, following] = [await saver(line, { alertUnderMin: 45 }), await saver(line)];
    for (const waitMin of [40, 30]) await moveWaitTo(line, waitMin);
    expect(await city.inbox(waiting)).toMatchObject([
      { current: true, text: 'The wait is 30 min, under your 45' },
    ]);
    for (const waitMin of [10, 5]) await moveWaitTo(line, waitMin);
    expect(await city.inbox(following)).toMatchObject([
      { current: false, text: 'The wait is down to 40 min, from 90' },
      { current: true, text: 'The wait is down to 5 min, from 30' },
    ]);
  });

  it('follows the headline, carries its doubt, and names an ending only once it is confirmed', async () => {
    const line = await city.line({ waitMin: 60 });
    const person = await saver(line);
    const textsAfter = async (...reports: object[]) => {
      for (const report of reports) {
        await ok(city.report(line, report));
        await city.context.alerts.drain();
      }
      return (await city.inbox(person)).map(({ text }) => text);
    };
    expect(await textsAfter({ waitMin: 350 }, { waitMin: 60 }, { waitMin: 60 })).toEqual([]);
    expect(await textsAfter({ waitMin: 0 }, { waitMin: 0 })).toEqual([
      'The wait is down to 0 min, from 60. Two people now say 0; it was 60',
    ]);
    const soldOut = { ended: true, endedReason: 'sold_out' };
    expect(await textsAfter(soldOut)).toHaveLength(1);
    const clock = inNewYork(city.clock.now()).format('h:mm a');
    expect((await textsAfter(soldOut)).slice(1)).toEqual([`Sold out at ${clock}`]);
  });

  it('is not raised by an estimate turning rough', async () => {
    const line = await city.line({ waitMin: 60 });
    await city.report(line, { waitMin: 60 });
    await moveWaitTo(line, 10);
    const person = await saver(line);
    await city.pass(61 * MINUTE);
    expect([(await city.read(line)).estimateMin, await kinds(person)]).toEqual([60, []]);
  });

  it('is raised once for an ending by the clock, even one that passed while the server was down', async () => {
    const [watched, missed] = [await city.line(), await city.line()];
    const [first, second] = [await saver(watched), await saver(missed)];
    await moveWaitTo(missed, 30);
    await city.pass(7 * HOUR);
    expect([await kinds(first), await kinds(second)]).toEqual([['line_ended'], []]);

    await city.server.close();
    city.clock.advance(2 * HOUR);
    await city.start();
    await city.restart();
    await city.pass(HOUR);
    expect([await kinds(first), await kinds(second)]).toEqual([['line_ended'], ['line_ended']]);
  });

  it('is raised after a restart when the server stopped between the report and the alert', async () => {
    const line = await city.line({ waitMin: 30 });
    const person = await saver(line);
    await city.context.alerts.stop();
    await moveWaitTo(line, 90);
    expect(await kinds(person)).toEqual([]);
    await city.restart();
    expect(await kinds(person)).toEqual(['wait_changed']);
  });

  it('is counted as unread until its owner marks it', async () => {
    const line = await city.line({ waitMin: 0 });
    const person = await saver(line);
    for (const waitMin of [30, 60, 90]) await moveWaitTo(line, waitMin);
    const [first, second, third] = await city.inbox(person);
    await ok((await city.person()).post('/notifications/read', { upToId: third!.id }));
    await ok(person.post('/notifications/read', { upToId: second!.id }));
    await ok(person.post('/notifications/read', { upToId: first!.id }));
    expect(await ok(person.get('/notifications'))).toMatchObject({
      unreadCount: 1,
      notifications: [{ read: false }, { read: true }, { read: true }],
    });
  });
});

it("reads the first release's alerts for what they compared, and its saves for limits already met", () =>
  transact(city.context, async ({ db }) => {
    // Temporary tables hide the real ones of the same names.
    await sql`
      create temp table "lineAlerts" on commit drop as select 1 as "lineId", 10 as "estimateMin";
      create temp table saves on commit drop as
        select 1 as "targetId", unnest(array[15, 10, null]) as "alertUnderMin";
      create temp table notifications on commit drop as select * from (values
        ('wait_changed', 'The wait is down to 10 min, from 40'),
        ('wait_under', 'The wait is 10 min, under your 15'),
        ('mention', 'Bo: call 2125550100')
      ) as old (kind, text);
    `.execute(db);
    await alertsMigration.up(db as never);

    const saves = await db.selectFrom('saves').selectAll().orderBy('alertUnderMin').execute();
    const alerts = await db.selectFrom('notifications').selectAll().orderBy('kind').execute();
    expect(saves.map(({ limitMet }) => limitMet)).toEqual([false, true, false]);
    expect(alerts.map(({ againstMin }) => againstMin)).toEqual([null, 40, 15]);
  }));
