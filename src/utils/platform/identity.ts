import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { Provider } from '../../../core/contract/identity';
import type { Identity, IdentityCredential } from '../../types/platformIdentity';
import { buildSettings } from './buildSettings';

const isAvailable: Record<Provider, () => unknown> = {
  apple: () => appleAuth.isSupported && buildSettings.appleTeamId(),
  google: () =>
    buildSettings.googleWebClientId() &&
    (Platform.OS === 'android' || buildSettings.googleIosClientId()),
};

async function signInWithApple(): Promise<IdentityCredential | null> {
  try {
    // The library makes the nonce, sends Apple its hash and returns the original.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The server keeps neither a name nor an address.
      requestedScopes: [],
    });
    if (!identityToken) throw new Error('Apple sent no identity token');
    return {
      provider: 'apple',
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

async function signInWithGoogle(): Promise<IdentityCredential | null> {
  GoogleSignin.configure({
    webClientId: buildSettings.googleWebClientId(),
    iosClientId: buildSettings.googleIosClientId(),
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Otherwise Android answers with the last account and its cached token, and offers no choice.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  if (!data.idToken) throw new Error('Google sent no identity token');
  return { provider: 'google', identityToken: data.idToken };
}

export const identity: Identity = {
  providers: () => (['apple', 'google'] as const).filter((provider) => isAvailable[provider]()),
  signIn: (provider) => (provider === 'apple' ? signInWithApple() : signInWithGoogle()),
};
