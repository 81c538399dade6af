import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CODE_RESEND_SEC } from '../../../core/contract/account';
import { SECOND } from '../../../core/time/durations';
import { newEmail } from '../../../e2e/support/City';
import { ProviderServer } from '../../../server/features/identity/testing/ProviderServer';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, setUpApp } from '../testing/renderApp';

const providers: ProviderServer = new ProviderServer(() => server.now());
beforeAll(() => providers.start());
afterAll(() => providers.stop());
afterEach(() => jest.restoreAllMocks());
const { server, openApp } = setUpApp(providers.settings);

async function openSignIn() {
  await openApp({ link: 'nyclinetracker://profile' });
  await press('Skip');
  await press('Sign in');
}

async function askForCode(email: string) {
  await openSignIn();
  await fill('E-mail', email);
  await press('Send code');
}

test('a wrong code is refused beside the field, and a pasted right one signs in', async () => {
  const email = newEmail();
  await askForCode(` ${email.toUpperCase()} `);
  const code = await server.signInCode(email);
  expect(await screen.findByText(/This server sends no e-mail/)).toBeOnTheScreen();

  await fill('Code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();

  await fill('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.getByText(email)).toBeOnTheScreen();
});

test('the terms and the privacy policy can be read without losing the address', async () => {
  await openSignIn();
  await fill('E-mail', 'ana@example.com');
  await press('Terms of use');
  expect(await screen.findByText('Objectionable content')).toBeOnTheScreen();
  await press('Back');
  await press('Privacy policy');
  expect(await screen.findByText('A fingerprint of your mailbox')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in to delete your account')).toBeNull();
  await press('Back');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a mistyped address and a lost connection each keep what was typed', async () => {
  await askForCode('ana@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();

  act(() => device.setOnline(false));
  await fill('E-mail', 'ana@example.com');
  await press('Send code');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
  // The server offers both providers, and this build neither.
  expect(screen.queryByRole('button', { name: /Sign in with/ })).toBeNull();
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

test('a new code can be asked for after a minute, and voids the first', async () => {
  const email = newEmail();
  await askForCode(email);
  const first = await server.signInCode(email);
  expect(await screen.findByText(/ask again in \d+ s/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  const [pause, realNow] = [CODE_RESEND_SEC * SECOND, Date.now];
  await server.advance(pause);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + pause);
  await press('Send a new code');
  const second = await server.signInCode(email);
  expect(await screen.findByText(/ask again in \d+ s/)).toBeOnTheScreen();

  await fill('Code', first);
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  await fill('Code', second);
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test("the platform's own provider signs in, after a cancelled, a failed and a refused try", async () => {
  const ios = Platform.OS === 'ios';
  const [provider, name] = ios ? (['apple', 'Apple'] as const) : (['google', 'Google'] as const);
  const build = { APPLE_TEAM_ID: 'TEAM', GOOGLE_WEB_CLIENT_ID: 'web' };
  jest.replaceProperty(process, 'env', { ...process.env, ...build });
  await openSignIn();

  device.signInSheet = 'cancel';
  await press(`Sign in with ${name}`);
  expect(await screen.findByText('or get a code by e-mail')).toBeOnTheScreen();
  expect(screen.queryByText(/Try again/)).toBeNull();
  expect(screen.getAllByRole('button', { name: /Sign in with/ })).toHaveLength(1);

  device.signInSheet = 'fail';
  await press(`Sign in with ${name}`);
  expect(await screen.findByText(new RegExp(`${name} could not sign you in`))).toBeOnTheScreen();

  device.signInSheet = 'accept';
  device.identityToken = providers.token(provider, { aud: 'app.other' });
  await press(`Sign in with ${name}`);
  expect(await screen.findByText(/That sign-in could not be confirmed/)).toBeOnTheScreen();

  device.identityToken = providers.token(provider, { sub: 'ana' });
  providers.codes.set('authorization-code', 'ana');
  await press(`Sign in with ${name}`);
  expect(await screen.findByText(`Signed in with ${name}`)).toBeOnTheScreen();
  expect(providers.refreshTokens).toHaveLength(ios ? 1 : 0);
});
