import { act, fireEvent, screen } from '@testing-library/react-native';
import type { EventPage } from '../../../core/contract/events';
import { HOUR, toIso } from '../../../core/time/durations';
import { fromNewYorkClock } from '../../../core/time/newYork';
import { north } from '../../../e2e/support/City';
import { Plans } from '../../../e2e/support/Plans';
import { addDays, formatDay } from '../../utils/days';
import { device } from '../../utils/testing/nativeModules/device';
import { loseAnswers } from '../testing/loseAnswer';
import { moveApp } from '../testing/moveApp';
import { choose, fill, press, setUpApp } from '../testing/renderApp';

const { server, city, spot, openApp, signIn } = setUpApp();
const plans = new Plans(city);

const openCalendar = async () => fireEvent.press(await screen.findByLabelText('Calendar'));
const findRow = (name: RegExp) => screen.findByRole('button', { name });

async function fillForm() {
  await openCalendar();
  const day = addDays(plans.today(), 1);
  await choose(formatDay(day));
  await press('New event');
  await fill('Title', 'Winter sample sale');
  await choose('Forecasted line');
  await fill('Where is it?', 'Magnolia Bakery');
  await press(/^Magnolia Bakery, /);
  return day;
}

test('check 8: an end before the start is refused with a field error', async () => {
  await openApp({ as: await city.person() });
  const day = await fillForm();
  await press('End time, 2:00 pm');
  await choose('am');
  await choose("9 o'clock");
  await press('Set 9:00 am');
  await press('Save event');

  expect(await screen.findByText('Check the fields marked in red')).toBeOnTheScreen();
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  expect((await city.call<EventPage>(`GET /events?day=${day}`)).events).toEqual([]);
});

test('a guest signs in to add an event, then edits and deletes it', async () => {
  await openApp();
  await fillForm();
  await press('Start time, 12:00 pm');
  await choose("3 o'clock");
  await press('Set 3:00 pm');
  await press('Save event');
  await signIn();
  expect(await screen.findByTestId('event-detail')).toHaveTextContent(
    /3:00 pm – 5:00 pm.*Expected line.*Magnolia Bakery/,
  );

  await press(/Edit event/);
  await fill('Title', 'Spring sample sale');
  await press('Save changes');
  await screen.findByRole('heading', { name: 'Spring sample sale' });

  await press(/Delete event/);
  await press('Delete');
  expect(await screen.findByText('Nothing on this day yet')).toBeOnTheScreen();
});

test('the day follows the socket and the filter', async () => {
  const host = await city.person();
  await openApp();
  await openCalendar();
  await screen.findByText('Nothing on this day yet');
  const event = await plans.createEvent(spot, {}, host);
  await findRow(/^Night market, Happening now/);

  await choose('Event');
  await screen.findByText('No events on this day');
  await press('Show all');
  await press(/^Night market/);
  await screen.findByRole('button', { name: 'Report a line here' });

  const later = { startAt: toIso(server.now() + HOUR), endAt: toIso(server.now() + 2 * HOUR) };
  await city.call(`PATCH /events/${event.id}`, host, later);
  await screen.findByText('Pop-up · Upcoming');

  await city.call(`DELETE /events/${event.id}`, host);
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a typo fixed after a lost answer mends the event, and makes no second one', async () => {
  await openApp({ as: await city.person() });
  const day = await fillForm();
  await fill('Title', 'Lost anwser');
  loseAnswers();
  await press('Save event');
  await screen.findByText('No connection');
  await fill('Title', 'Lost answer');
  await press('Save event');

  await screen.findByRole('heading', { name: 'Lost answer' });
  const { events } = await city.call<EventPage>(`GET /events?day=${day}`);
  expect(events.filter(({ title }) => title.startsWith('Lost'))).toHaveLength(1);
});

test('an edit keeps the end and what was changed elsewhere, and asks where the two clash', async () => {
  const host = await city.person();
  const at = (clock: string) => toIso(fromNewYorkClock(addDays(plans.today(), 2), clock)!);
  const event = await plans.createEvent(spot, { startAt: at('12:00'), endAt: at('18:00') }, host);
  const path = `/events/${event.id}`;
  await openApp({ as: host, link: `nyclinetracker://event/${event.id}` });

  await press(/Edit event/);
  await press('Start time, 12:00 pm');
  await choose("3 o'clock");
  await press('Set 3:00 pm');
  await city.call(`PATCH ${path}`, host, { description: 'Cash only' });
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(await city.call(`GET ${path}`)).toMatchObject({
    startAt: at('15:00'),
    endAt: at('18:00'),
    description: 'Cash only',
  });

  await press(/Edit event/);
  await fill('Title', 'My title');
  await city.call(`PATCH ${path}`, host, { title: 'Other title' });
  await press('Save changes');
  await screen.findByText(/^The same details were changed somewhere else/);
  expect(await city.call(`GET ${path}`)).toMatchObject({ title: 'Other title' });
  await press('Save changes');
  await screen.findByRole('heading', { name: 'My title' });
});

test('a dropped pin starts where the user is now, and never where they were', async () => {
  await openApp({ as: await city.person() });
  await screen.findByText('Be the first to report a line');
  await openCalendar();
  await press('New event');
  await screen.findByText('Starts where you stand');

  moveApp('background');
  device.setPosition(null);
  const deviceNow = Date.now;
  const anHourLater = jest.spyOn(Date, 'now').mockImplementation(() => deviceNow() + HOUR);
  moveApp('active');
  await screen.findByText('Choose the spot on a map');

  anHourLater.mockRestore();

  const here = north(spot, 3000);
  act(() => device.setPosition(here));
  await screen.findByText('Starts where you stand');
  await press('Drop a pin');
  await fill('Name of the place', 'New spot');
  await fill('Title', 'Moved market');
  await choose('Pop-up');
  await press('Save event');
  await screen.findByTestId('event-detail');
  const { events } = await city.call<EventPage>(`GET /events?day=${plans.today()}`);
  expect(events.find(({ title }) => title === 'Moved market')?.place).toMatchObject(here);
});
