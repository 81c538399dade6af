import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '../../../core/time/durations';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();

const linkTo = ({ id }: { id: string }) => `nyclinetracker://line/${id}`;
const expectContent = (testId: string, content: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(content));

/** The app is killed, and both clocks move on. */
async function comeBackAfter(minutes: number) {
  await server.advance(minutes * MINUTE);
  deviceAhead += minutes * MINUTE;
  await restartApp();
  await press(/minutes in line/);
}

const realNow = Date.now;
let deviceAhead = 0;
beforeEach(() => void jest.spyOn(Date, 'now').mockImplementation(() => realNow() + deviceAhead));

async function count(people: string) {
  await fill('People ahead of you', people);
  await press('Set count');
}

test('time left outlasts a kill, follows the counts with no signal and admits to being overtaken', async () => {
  const line = await city.createLine(spot);
  await openApp({ link: linkTo(line), at: north(spot, 1000) });
  await screen.findByText(/0\.6 mi/);
  expect(screen.queryByText("I'm in this line")).toBeNull();
  act(() => device.setPosition(spot));
  await press("I'm in this line");
  await expectContent('time-left', /About 30 min to go.*the 30 min reported when you joined/);
  await count('2001');
  await screen.findByText('Enter a whole number from 0 to 2000');
  await count('40');

  await act(async () => device.setOnline(false));
  await comeBackAfter(70);
  await expectContent('time-left', /Longer than expected/);
  await count('5');
  await expectContent('time-left', /About 10 min to go.*your own counts/);
  await expectContent('people-ahead', /Moving about 1 every 2 min/);

  await press("I'm through");
  await screen.findByText(/^Through in 7[01] min\. No connection to tell the others$/);
  await act(async () => device.setOnline(true));
  await press('Undo');
  expect((await city.line(line.id)).lastThrough).toBeNull();

  await press("I'm through");
  await signIn();
  await screen.findByText(/It now shows on this line$/);
  await press('Undo');
  await screen.findByTestId('line-timer');
  await waitFor(async () => expect((await city.line(line.id)).lastThrough).toBeNull());
});

test('a wait has three prompts at most, and a head count suggests the answer', async () => {
  const line = await city.createLine(spot, { peopleCount: 60 });
  for (const peopleCount of [50, 70]) await city.report(line, { waitMin: 30, peopleCount });
  await openApp({ as: await city.person(), link: linkTo(line) });
  await press("I'm in this line");
  await screen.findByTestId('in-line');
  expect(screen.queryByTestId('wait-prompt')).toBeNull();

  for (let answered = 0; answered < 2; answered += 1) {
    await comeBackAfter(10);
    await press('Yes');
    await waitForGone(() => screen.queryAllByTestId('wait-prompt'));
  }
  await comeBackAfter(10);
  await press('Report wait');
  await press('Add a note or head count');
  await fill('People in line', '110');
  await screen.findByText('110 people here usually means about 55 min');
  expect(screen.getByText('Report 30 min')).toBeOnTheScreen();
  await press('Use 55 min');
  await press('Report 55 min');
  await screen.findByTestId('in-line');
  expect((await city.line(line.id)).reports[0]).toMatchObject({ waitMin: 55, peopleCount: 110 });

  await comeBackAfter(11);
  await screen.findByTestId('from-the-line');
  expect(screen.queryByTestId('wait-prompt')).toBeNull();
  await press('Sold out');
  await press('Report sold out');
  await expectContent('in-line', /One person says this has sold out/);
});

test('an ask prompts at once, and stays dismissed after a kill', async () => {
  const line = await city.createLine(spot);
  await server.advance(45 * MINUTE);
  await openApp({ as: await city.person(), link: linkTo(line) });
  await press("I'm in this line");
  await city.call('POST /asks', await city.person(), { lineId: line.id });
  await expectContent('wait-prompt', /Someone is asking.*Still 30 min\?/);
  await press('Not now');

  await comeBackAfter(11);
  await screen.findByTestId('from-the-line');
  expect(screen.queryByTestId('wait-prompt')).toBeNull();
});

test("another account that signs in at the front is not handed the first one's wait", async () => {
  const [line, first] = [await city.createLine(spot), await city.person()];
  await openApp({ as: first, link: linkTo(line) });
  await press("I'm in this line");
  await comeBackAfter(5);
  await screen.findByTestId('from-the-line');
  await city.call('POST /auth/logout', first);
  await press("I'm through");
  await signIn();

  await waitForGone(() => screen.queryAllByTestId('in-line'));
  await screen.findByText('This is another account, so nothing was sent');
  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.queryByTestId('review-form')).toBeNull();
});
