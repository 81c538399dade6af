import type { EventPage } from '../core/contract/events';
import { toIso } from '../core/time/durations';
import { fromNewYorkClock } from '../core/time/newYork';
import { addDays, formatDay } from '../src/utils/days';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { Plans } from './support/Plans';

test('check 8: an end before the start is refused with a field error', async ({
  openApp,
  city,
}) => {
  const day = addDays(new Plans(city).today(), 1);
  const listed = () => city.call<EventPage>(`GET /events?day=${day}`);
  // The times entered are New York's, on a phone that is half a day ahead.
  const app = await openApp({
    as: await city.person(),
    path: 'calendar',
    timezoneId: 'Asia/Tokyo',
  });
  await app.press('Skip');
  await app.choose(formatDay(day));
  await app.press('New event');
  await app.field('Title').fill('Winter sample sale');
  await app.choose('Pop-up');
  await app.choosePlace('Magnolia Bakery');
  await app.press('End time, 2:00 pm');
  await app.choose("11 o'clock");
  await app.choose('am');
  await expectAccessible(app.page);
  await app.press('Set 11:00 am');
  await app.press('Save event');

  await expect(app.text('The end must be after the start')).toBeVisible();
  await expect(app.text('Check the fields marked in red')).toBeVisible();
  expect((await listed()).events).toEqual([]);
  await expectAccessible(app.page);

  await app.press('End time, 11:00 am');
  await app.choose('pm');
  await app.press('Set 11:00 pm');
  await app.press('Save event');
  await expect(app.text('12:00 pm – 11:00 pm · New York time')).toBeVisible();
  expect((await listed()).events).toMatchObject([
    {
      startAt: toIso(fromNewYorkClock(day, '12:00')!),
      endAt: toIso(fromNewYorkClock(day, '23:00')!),
    },
  ]);
  await expectAccessible(app.page);
});

test("days don't slip to UTC or to the phone's zone", async ({ openApp, city, spot }) => {
  const plans = new Plans(city);
  const day = addDays(plans.today(), 1);
  await plans.createEvent(spot, {
    title: 'Late show',
    startAt: toIso(fromNewYorkClock(day, '21:00')!),
    endAt: toIso(fromNewYorkClock(day, '23:00')!),
  });
  const app = await openApp({ timezoneId: 'Asia/Tokyo' });
  await app.openTab('Calendar');
  await expect(app.text('Nothing on this day yet')).toBeVisible();

  await app.choose(formatDay(day));
  await expect(app.text(`${formatDay(day)} · New York time`)).toBeVisible();
  await expect(app.button(/^Late show/)).toContainText('9 pm – 11 pm ET');
  await expectAccessible(app.page);

  await app.choose(formatDay(addDays(day, 1)));
  await expect(app.text('Nothing on this day yet')).toBeVisible();
});
