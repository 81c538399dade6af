import { expect, it } from 'vitest';
import { DAY, MINUTE } from '../../core/time/durations';
import { countRows } from '../features/backup/catalog';
import { ok } from '../testing/client';
import { useCity } from '../testing/testCity';

const city = useCity();

it('forgets each thing when its time is up, and keeps the reports', async () => {
  const { db } = city.context;
  const [line, fan] = [await city.line({ waitMin: 10 }), await city.person()];
  await ok(fan.put('/saved', { targetType: 'line', targetId: line.id, saved: true }));
  for (const waitMin of [90, 90]) await ok(city.report(line, { waitMin }));
  await ok(city.guest.post('/auth/code', { email: fan.email }));
  expect(await city.inbox(fan)).toHaveLength(1);

  const kept = async () => {
    const positions = await db
      .selectFrom('reports')
      .select('id')
      .where('lat', 'is not', null)
      .execute();
    const names = positions.length > 0 ? ['positions'] : [];
    for (const table of ['signInCodes', 'notifications', 'acceptedWrites', 'sessions', 'reports'])
      if ((await countRows(db, table)) > 0) names.push(table);
    return names.join(' ');
  };
  await city.pass(DAY - MINUTE);
  expect(await kept()).toBe('positions signInCodes notifications acceptedWrites sessions reports');
  await city.pass(2 * MINUTE);
  expect(await kept()).toBe('notifications acceptedWrites sessions reports');
  await city.pass(31 * DAY);
  expect(await kept()).toBe('sessions reports');
  await city.pass(60 * DAY);
  expect(await kept()).toBe('reports');
});
