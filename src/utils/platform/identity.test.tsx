import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '../testing/nativeModules/device';
import { identity } from './identity';
import { IdentityButton } from './IdentityButton';

const ios = Platform.OS === 'ios';
const configure = (env: Record<string, string>) => jest.replaceProperty(process, 'env', env);

beforeEach(() =>
  configure({ APPLE_TEAM_ID: 'TEAM', GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_IOS_CLIENT_ID: 'ios' }),
);
afterEach(() => jest.restoreAllMocks());

test('only configured providers are offered', () => {
  expect(identity.providers()).toEqual(ios ? ['apple', 'google'] : ['google']);
  configure({ GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_IOS_CLIENT_ID: '' });
  expect(identity.providers()).toEqual(ios ? [] : ['google']);
  configure({});
  expect(identity.providers()).toEqual([]);
});

test('Apple gives the token, the raw nonce and the code', async () => {
  expect(await identity.signIn('apple')).toEqual({
    provider: 'apple',
    identityToken: 'identity-token',
    nonce: 'raw-nonce',
    authorizationCode: 'authorization-code',
  });
});

test('Google gives the token', async () => {
  expect(await identity.signIn('google')).toEqual({
    provider: 'google',
    identityToken: 'identity-token',
  });
});

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  test('cancelling is not an error', async () => {
    device.signInSheet = 'cancel';
    expect(await identity.signIn(provider)).toBeNull();
  });

  test('a failure, or an answer without a token, rejects', async () => {
    device.identityToken = '';
    await expect(identity.signIn(provider)).rejects.toThrow('no identity token');
    device.signInSheet = 'fail';
    await expect(identity.signIn(provider)).rejects.toThrow('The sheet failed');
  });

  test("the provider's own button reports a press", () => {
    const onPress = jest.fn();
    render(<IdentityButton provider={provider} dark={false} onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: new RegExp(provider, 'i') }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
