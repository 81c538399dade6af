import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../../../core/time/durations';
import { transact } from '../../../db/transact';
import { plan, review } from '../../../testing/actions';
import { ok } from '../../../testing/client';
import type { TestCity } from '../../../testing/testCity';
import { storePlaces } from '../../places/placeStore';

const LINE_ID = '11111111-1111-4111-8111-111111111111';
export const AWKWARD_TEXT = 'Café "Ñ" \\ 🥯\nsecond\u2028third';

/** Puts rows in every table, through the API wherever it can. */
export async function fillCity(city: TestCity): Promise<void> {
  const { db } = city.context;
  const twin = await city.line({ id: '00000000-0000-4000-8000-000000000001', title: 'Bagel run' });
  const line = await city.line({ id: LINE_ID, waitMin: 10, description: AWKWARD_TEXT });
  const target = { targetType: 'line', targetId: line.id };
  const [ada, bo, moderator] = [
    await city.reporter(line, 'Ada'),
    await city.person('Bo'),
    await city.moderator(),
  ];
  await ok(
    moderator.post('/moderation', {
      action: 'merge',
      targetType: 'line',
      targetId: twin.id,
      intoId: line.id,
    }),
  );

  await ok(ada.patch('/me', { homeArea: { lat: 40.71234567890123, lon: -73.9 } }));
  await ok(ada.put('/saved', { ...target, saved: true, note: 'Saturdays' }));
  await ok(ada.post(`/lines/${line.id}/finishes`, { waitedMin: 25, lat: line.lat, lon: line.lon }));
  await ok(ada.post('/reviews', { lineId: line.id, stars: 4, worthIt: true, actualWaitMin: 25 }));
  await ok(
    ada.put(`/itineraries/${randomUUID()}`, {
      name: 'Day out',
      date: '2027-01-16',
      stops: [target],
    }),
  );
  await ok(ada.post('/flags', { ...target, reason: 'wrong' }));
  await ok(plan(bo, [{ ...target, checkedIn: true }]));
  const rude = await ok(review(bo, line));
  await ok(
    moderator.post('/moderation', { action: 'hide', targetType: 'review', targetId: rude.id }),
  );
  await city.event({}, ada);
  await ok(bo.post('/asks', { lineId: line.id }));
  const say = async (person: typeof ada, text: string) =>
    (await person.listen()).send('message', { id: randomUUID(), lineId: line.id, text });
  await say(ada, 'How long?');
  const reply = await say(bo, 'Ada, about half an hour');
  await ok(moderator.post('/blocks', { targetType: 'message', targetId: reply.id }));
  await ok(city.guest.post('/auth/code', { email: bo.email }));
  const tea = { id: randomUUID(), name: 'Zebu Tea', address: '', kind: 'cafe', ...city.spot() };
  await transact(city.context, (tx) => storePlaces(tx, [{ ...tea, hours: '8am-4pm' }]));
  await city.pass(MINUTE);

  const now = city.clock.now();
  await db
    .insertInto('placeSources')
    .values({ id: randomUUID(), columns: '["name"]', placeIds: `["${tea.id}"]` })
    .execute();
  await db.insertInto('jobTimes').values({ job: 'syncPlaces', dueAt: now }).execute();
  await db
    .insertInto('codeRequests')
    .values({ address: '192.0.2.1', hourStart: now, count: 1 })
    .execute();
  await db
    .insertInto('identities')
    .values({ provider: 'google', subject: '1', userId: bo.id })
    .execute();
  await db
    .insertInto('spentIdentityTokens')
    .values({ tokenHash: 'spent', expiresAt: now })
    .execute();
}
