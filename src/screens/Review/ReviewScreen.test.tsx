import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { north, type Person } from '../../../e2e/support/City';
import { addReview, storedReviews } from '../../../e2e/support/reviews';
import { saturdayLine } from '../../../e2e/support/saturdayLine';
import { savesOf } from '../../../e2e/support/saves';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, press, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();

const WAIT = 'Minutes you waited';
const TEXT = 'Anything to add? (optional)';
const open = ({ id }: { id: string }, as?: Person) =>
  openApp({ as, link: `nyclinetracker://line/${id}` });
const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const expectContent = (testId: string, content: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(content));
const openProfile = async () => userEvent.press(await screen.findByText('Profile'));

async function joinLine() {
  const me = await city.person();
  const line = await city.createLine(spot, {}, me);
  await open(line, me);
  await press("I'm in this line");
  await press('Line details');
  await expectText(/^0:\d\d in line$/);
  return line;
}

async function comeBackAfter(durationMs: number) {
  await server.advance(durationMs);
  await restartApp();
}

test('check 10: the form is disabled, with the explanation, until a wait is reported', async () => {
  await open(await city.createLine(spot));
  await press('Review');
  await press('Sign in to review');
  await signIn();

  await screen.findByRole('button', { name: 'Add to itinerary' });
  await expectText('Report a wait here, or check in on an itinerary, to review this line');
  for (const choice of screen.getAllByRole('radio')) expect(choice).toBeDisabled();
  expect(screen.getByLabelText(TEXT)).toBeDisabled();
  expect(screen.queryByText('Post review')).toBeNull();

  await press('Report wait');
  await press('Report 30 min');
  await screen.findByText('Post review');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(screen.getByLabelText(WAIT)).toHaveDisplayValue('');
});

test('the draft outlasts bad values, a failure, a restart and a sign-in', async () => {
  const me = await city.person('drafter@example.com');
  const line = await city.createLine(spot, {}, me);
  await open(line, me);
  await press('Review');
  await choose('Not worth it');
  await fill(WAIT, '601');
  await fill(TEXT, 'a'.repeat(1001));
  await press('Post review');
  await expectText('Choose 1 to 5 stars');
  await expectText('Enter a whole number from 0 to 600');
  await expectText('Use at most 1000 characters');

  await choose('2 stars, Poor');
  await fill(WAIT, '0');
  await fill(TEXT, 'Sold out, f4ggots');
  await press('Post review');
  await expectText('“f4ggots” is not allowed here');
  await fill(TEXT, 'Sold out');
  await waitForGone(() => screen.queryAllByText(/is not allowed here/));
  act(() => device.setOnline(false));
  await press('Post review');
  await expectText('No connection');

  act(() => device.setOnline(true));
  await comeBackAfter(2 * MINUTE);
  await press('Review');
  await expectText('Your draft, not yet posted');
  await city.call('POST /auth/logout', me);
  await press('Post review');
  await signIn('drafter@example.com');
  await expectText('Thanks. Your review is in');
  expect(await storedReviews(city, line)).toMatchObject([
    { worthIt: false, stars: 2, actualWaitMin: 0, text: 'Sold out' },
  ]);
});

test('a draft begun without sight of the review adds to it, and an edit outlasts the session', async () => {
  const me = await city.person('editor@example.com');
  const line = await city.createLine(spot);
  await addReview(city, line, { stars: 3, text: 'Old words' }, me);
  await open(line, me);
  await press("I'm in this line");
  await press('Line details');
  await server.advance(5 * MINUTE);
  await city.report(line, 30);
  await expectText(/^5:\d\d in line$/);
  await act(async () => device.setOnline(false));
  await restartApp();
  await press("I'm through");
  await choose('5 stars, Great');
  await fill(TEXT, 'New words');
  await act(async () => device.setOnline(true));
  await waitFor(() =>
    expect(screen.getByLabelText(TEXT)).toHaveDisplayValue(/^Old words\s+New words$/),
  );

  await choose('Not worth it');
  await city.call('POST /auth/logout', me);
  await waitForGone(() => screen.queryAllByLabelText('Delete review'));
  await press('Save changes');
  await signIn('editor@example.com');
  await expectText('Changes saved');
  expect(await storedReviews(city, line)).toMatchObject([
    { worthIt: false, stars: 5, actualWaitMin: 30, text: 'Old words\n\nNew words' },
  ]);
});

test('the timer survives a restart and fills in the review', async () => {
  await joinLine();
  await comeBackAfter(25 * MINUTE);
  await expectText(/^2[56]:\d\d in line$/);
  await press(/minutes in line/);
  await press('I left');
  await waitForGone(() => screen.queryAllByTestId('in-line'));
  expect(screen.queryByTestId('line-timer')).toBeNull();
  await press('Undo');
  await press("I'm through");
  expect(await screen.findByLabelText(WAIT)).toHaveDisplayValue(/^2[5-7]$/);
  await choose('Worth it');
  await choose('5 stars, Great');
  await press('Post review');
  await expectContent('verdict-tile', /1 person says it's worth it/);

  await press('Edit your review');
  await choose('3 stars, Okay');
  await press('Save changes');
  await expectContent('verdict-tile', /3\.0 stars/);
  await press('Reviewed');
  await press('Delete review');
  await press('Delete');
  await expectContent('verdict-tile', /No reviews yet/);
});

test('a timer left on overnight measures nothing, and the line can be found again', async () => {
  await joinLine();
  await comeBackAfter(9 * HOUR);
  await expectText('Timer left on');
  await press("I'm through");
  expect(await screen.findByLabelText(WAIT)).toHaveDisplayValue('');
  await choose('Worth it');
  await choose('4 stars, Good');
  await press('Back');
  await press('Back');

  await press('Skip');
  await openProfile();
  await press(/Lines you waited in/);
  await press(/Finish your review/);
  await choose('45 min');
  await press('Post review');
  await expectText('Reviewed');
  await press('Back');
  await press(/My reviews/);
  await expectContent('review', /Croissant drop.*Worth it · waited 45 min/);
});

test('after a merge, the review that no longer counts is kept for its author', async () => {
  const me = await city.person();
  const lines = [
    await city.createLine(spot, {}, me),
    await city.createLine(north(spot, 100), {}, me),
  ];
  for (const [index, { id: lineId }] of lines.entries()) {
    await city.call('POST /reviews', me, {
      lineId,
      stars: 4,
      worthIt: true,
      actualWaitMin: 20,
      text: `Visit ${index}`,
    });
  }
  await city.call('POST /moderation', await city.moderator(), {
    action: 'merge',
    targetType: 'line',
    targetId: lines[0]!.id,
    intoId: lines[1]!.id,
  });
  await openApp({ as: me });
  await openProfile();
  await press(/My reviews/);
  await expectText(/^Only you see this/);
  await expectText('Visit 0');
  await press('Delete review');
  await press('Delete');
  await waitForGone(() => screen.queryAllByText('Visit 0'));
  await expectText('Visit 1');
});

test('signing out takes the timer with it', async () => {
  await joinLine();
  await press('Back');
  await press('Skip');
  await openProfile();
  expect(screen.getByTestId('line-timer')).toBeOnTheScreen();
  await press(/Sign out/);
  await waitForGone(() => screen.queryAllByTestId('line-timer'));
});

test("the list leads with one's own review, and follows other people's", async () => {
  const me = await city.person();
  const line = await city.createLine(spot);
  await addReview(city, line, { stars: 3, actualWaitMin: 10, text: 'Mine' }, me);
  await addReview(city, line, { stars: 5, text: 'Best' });
  await open(line, me);
  await press('Read 2 reviews');
  await expectText("2 of 2 say it's worth it");

  await addReview(city, line, { worthIt: false, stars: 1, actualWaitMin: 50, text: 'Worst' });
  await expectText("2 of 3 say it's worth it");
  await expectText('2 people waited at least 30 min, and 1 said yes');
  const expectOrder = (...texts: string[]) =>
    waitFor(() =>
      expect(screen.getAllByText(/^(Mine|Best|Worst)$/).map(({ props }) => props.children)).toEqual(
        texts,
      ),
    );
  await expectOrder('Mine', 'Worst', 'Best');
  await choose('Highest');
  await expectOrder('Mine', 'Best', 'Worst');
  await choose('Not worth it');
  await expectOrder('Worst');
});

test('an empty list does not deny the verdict of someone who is blocked', async () => {
  const me = await city.person();
  const line = await city.createLine(spot);
  const { id } = await addReview(city, line, { worthIt: false });
  await city.call('POST /blocks', me, { targetType: 'review', targetId: id });
  await open(line, me);
  await press('Read 1 review');
  await choose('Worth it');
  await expectText("Nobody says it's worth it");
  await choose('Not worth it');
  await expectText('Reviews by people you blocked are left out.');
});

test('a line with a history says when to come back', async () => {
  await open(await saturdayLine(city, spot));
  await expectText(/^Usually shorter after 12/);
  expect(await screen.findByTestId('forecast-band', { includeHiddenElements: true })).toBeTruthy();
  await expectContent('wait-tile', /60 min/);
  await press('Later');
  await press('Later');
  await expectContent('usual-reading', /Usually about 10 minSaturdays at 12 pm · 8 reports/);
});

test('a review begun while the timer runs takes its wait, and posting it ends the wait', async () => {
  const line = await joinLine();
  await comeBackAfter(20 * MINUTE);
  await expectText(/^2[01]:\d\d in line$/);
  await press("I'm through");
  await choose('Worth it');
  await press('Undo');
  await waitForGone(() => screen.queryAllByTestId('review-form'));

  await comeBackAfter(15 * MINUTE);
  await press('Review');
  await waitFor(() => expect(screen.getByLabelText(WAIT)).toHaveDisplayValue(/^3[5-7]$/));
  await choose('5 stars, Great');
  await fill(TEXT, 'f4ggots');
  await press('Post review');
  await expectText(/is not allowed here/);
  expect(screen.getByTestId('line-timer')).toBeOnTheScreen();

  await fill(TEXT, '');
  await press('Post review');
  await expectText(/^Thanks. Your review is in. Through in 3[5-7] min/);
  await waitForGone(() => screen.queryAllByTestId('line-timer'));
  const [review] = await storedReviews(city, line);
  expect(review?.actualWaitMin).toBeGreaterThanOrEqual(35);
  expect((await city.line(line.id)).lastThrough?.waitedMin).toBeGreaterThanOrEqual(35);
});

test('a wait that is undone and then abandoned leaves nothing in the review', async () => {
  await joinLine();
  await comeBackAfter(20 * MINUTE);
  await expectText(/^2[01]:\d\d in line$/);
  await press("I'm through");
  await expectText('min, from your line timer');
  await press('Undo');
  await press(/minutes in line/);
  await press('I left');
  await press('Review');
  expect(await screen.findByLabelText(WAIT)).toHaveDisplayValue('');
  expect(screen.queryByText('Your draft, not yet posted')).toBeNull();
});

test('on a second visit, an edit leaves the timer on and the new wait is only offered', async () => {
  const me = await city.person();
  const line = await city.createLine(spot);
  await addReview(city, line, { actualWaitMin: 45 }, me);
  await open(line, me);
  await press("I'm in this line");
  await screen.findByTestId('in-line');
  await comeBackAfter(10 * MINUTE);
  await press('Reviewed');
  expect(await screen.findByRole('switch', { name: /stop my timer/ })).not.toBeChecked();
  await choose('3 stars, Okay');
  await press('Save changes');
  await expectText('Changes saved');

  await press("I'm through");
  await expectText(/^Your line timer measured 1[0-2] min$/);
  expect(screen.getByLabelText(WAIT)).toHaveDisplayValue('45');
  await press('Use it');
  await press('Save changes');
  await expectContent('review', /waited 1[0-2] min/);
});

test('the wait that a line is worth is what its alert offers', async () => {
  const me = await city.person();
  const line = await city.createLine(spot, { waitMin: 90 });
  await openApp({ as: me, at: north(spot, 1000), link: `nyclinetracker://line/${line.id}` });
  await expectText('Rather wait under 60 min?');
  for (const actualWaitMin of [10, 25, 40, 60, 75])
    await addReview(city, line, { actualWaitMin, worthIt: actualWaitMin <= 40 });
  await expectContent('verdict-tile', /Worth it up to about 40 minToday's 90 min is past that/);
  await press("Tell me when it's shorter");
  await waitFor(async () => expect(await savesOf(city, me)).toMatchObject([{ alertUnderMin: 40 }]));
  await press('Turn the alert off');

  await press('Back');
  await press('Skip');
  await userEvent.press((await screen.findAllByText('Saved')).at(-1)!);
  await press(/^Options for/);
  await press(/Tell me when it's worth it/, 'switch');
  expect(screen.getByRole('radio', { name: '40 min' })).toBeChecked();
  await press('Save changes');
  await expectText('Alert under 40 min');
});
