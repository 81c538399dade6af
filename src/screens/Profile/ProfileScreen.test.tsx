import { screen } from '@testing-library/react-native';
import type { User } from '../../../core/contract/account';
import type { Person } from '../../../e2e/support/City';
import { secureToken } from '../../utils/platform/secureToken';
import { fill, press, setUpApp } from '../testing/renderApp';

const { city, spot, openApp } = setUpApp();

async function openProfile(as: Person) {
  await openApp({ as, link: 'nyclinetracker://profile' });
  await press('Skip');
}

test('a name is saved only once it is valid', async () => {
  const ana = await city.person();
  await openProfile(ana);
  await press(/Display name/);
  await fill('Display name', 'A');
  await press('Save name');
  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();

  await fill('Display name', 'Ana from Astoria');
  await press('Save name');
  expect(await screen.findByRole('button', { name: /Ana from Astoria/ })).toBeOnTheScreen();
  expect((await city.call<User>('GET /me', ana)).displayName).toBe('Ana from Astoria');
});

test('shows what the user has posted, and forgets them at sign-out', async () => {
  const ana = await city.person();
  await city.createLine(spot, {}, ana);
  await openProfile(ana);
  expect(await screen.findByTestId('count-line')).toHaveTextContent('1line');

  await press('Sign out');
  expect(await screen.findByText('Browsing as a guest')).toBeOnTheScreen();
  expect(await secureToken.get()).toBeNull();
});
