import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Ask, AskList } from '../../../core/contract/asks';
import { ASK_LIFETIME } from '../../../core/rules/asks';
import { bboxAround, type Point } from '../../../core/rules/geo';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, findPin, press, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { city, spot, openApp, signIn } = setUpApp();

const askAsAnother = async (body: object) =>
  city.call<Ask>('POST /asks', await city.person(), body);
const asksAround = async (at: Point) =>
  (await city.call<AskList>(`GET /asks?bbox=${bboxAround(at, 500).join()}`)).asks;
const findMark = ({ id }: Ask) => screen.findByTestId(`ask-${id}`);
const waitForMarkGone = ({ id }: Ask) => waitForGone(() => screen.queryAllByTestId(`ask-${id}`));

test('on an empty server a guest saves a place and asks, and is told when someone there answers', async () => {
  const place = await city.place('Lucali');
  await openApp({ link: `nyclinetracker://place/${place.id}` });
  await press('Ask');
  await signIn();
  await screen.findByText('You asked how long it is');
  await press('Save');
  await screen.findByText('Saved');
  await askAsAnother({ placeId: place.id });
  await restartApp();
  await screen.findByText('You and 1 other asked how long it is');

  await city.createLine(place, { title: 'Dinner list', waitMin: 45 });
  await waitFor(() =>
    expect(device.notifications).toContainEqual(
      expect.objectContaining({
        title: `Dinner list at ${place.name}`,
        body: expect.stringMatching(/^You asked how long it is\. 45 min as of/),
      }),
    ),
  );
  await waitForGone(() => screen.queryAllByText('Stop asking'));
});

test('two taps put a "?" on the map, which can be taken back, and expires offline', async () => {
  await openApp({ as: await city.person() });
  await press("What's that line?");
  await press(/^About 80 people/);
  await screen.findByText('You asked');
  const [own] = (await asksAround(spot)) as [Ask];
  expect(own.peopleCount).toBe(80);
  await findMark(own);
  await press('Stop asking');
  await waitForMarkGone(own);

  const [answered, open] = [await askAsAnother(spot), await askAsAnother(north(spot, 90))];
  await findMark(open);
  await act(async () => device.setOnline(false));
  await city.createLine(spot);
  await act(async () => device.setOnline(true));
  await waitForMarkGone(answered);
  await findMark(open);

  await act(async () => device.setOnline(false));
  await restartApp();
  await findMark(open);
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ASK_LIFETIME);
  await restartApp();
  await screen.findByTestId(/^pin-/);
  expect(screen.queryByTestId(`ask-${open.id}`)).toBeNull();
});

test('someone nearby answers by pointing to a line, or by adding a wait to its twin', async () => {
  const line = await city.createLine(spot);
  await openApp({ as: await city.person() });
  await findPin(line);
  const first = await askAsAnother(north(spot, 20));
  fireEvent.press(await findMark(first));
  await press("It's on the map");
  await screen.findByText('Which line is it?');
  fireEvent.press(screen.getAllByRole('button', { name: /Croissant drop/ })[0]!);
  await waitForMarkGone(first);

  await askAsAnother({ ...north(spot, 20), peopleCount: 30 });
  await press(/^Someone is asking: What's that line/);
  await press('Add the line');
  await fill('Name of the place', 'Corner Bakery');
  await fill('What is it for?', 'Croissant drop');
  await choose('Food');
  await choose('45 min');
  await press('Create line');
  await press('Yes, add my wait');
  await screen.findByTestId('line-detail');
  expect(await asksAround(spot)).toEqual([]);
  expect((await city.line(line.id)).reports[0]).toMatchObject({ waitMin: 45, peopleCount: 30 });
});

test('on another tab, the user is asked about the line beside them and no other', async () => {
  const [line, far] = [
    await city.createLine(spot),
    await city.createLine(north(spot, 350), { place: { name: 'Far Deli', ...north(spot, 350) } }),
  ];
  await openApp({ as: await city.person() });
  await findPin(line);
  fireEvent.press(await screen.findByLabelText('Calendar'));
  await askAsAnother({ lineId: line.id });
  const unanswered = await askAsAnother({ lineId: far.id });
  await screen.findByText('Someone is asking how long it is at Corner Bakery');
  await press('Answer');
  await press('Report 30 min');
  await screen.findByTestId('line-detail');
  expect(await asksAround(spot)).toEqual([unanswered]);
});
