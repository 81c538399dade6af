import { act, screen } from '@testing-library/react-native';
import { newEmail } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, setUpApp } from '../testing/renderApp';

const { server, openApp } = setUpApp();

async function askForCode(email: string) {
  await openApp({ link: 'nyclinetracker://profile' });
  await press('Skip');
  await press('Sign in');
  await fill('E-mail', email);
  await press('Send code');
}

test('a wrong code is refused beside the field, and a pasted right one signs in', async () => {
  const email = newEmail();
  await askForCode(` ${email.toUpperCase()} `);
  const code = await server.signInCode(email);

  await fill('Code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();

  await fill('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.getByText(email)).toBeOnTheScreen();
});

test('a mistyped address and a lost connection each keep what was typed', async () => {
  await askForCode('ana@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();

  act(() => device.setOnline(false));
  await fill('E-mail', 'ana@example.com');
  await press('Send code');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('someone who asks again too soon can use the code they have', async () => {
  const email = newEmail();
  await askForCode(email);
  await press('Back');
  await press('Send code');
  await press('I already have a code');
  await fill('Code', await server.signInCode(email));
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
