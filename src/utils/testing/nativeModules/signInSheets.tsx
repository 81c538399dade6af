import { Platform, Pressable } from 'react-native';
import { device } from './device';

const button = (label: string) => (props: { onPress(): void }) => (
  <Pressable role="button" aria-label={label} onPress={props.onPress} />
);
const failure = (code: string) => Object.assign(new Error('The sheet failed'), { code });

export const apple = {
  AppleButton: Object.assign(button('Sign in with Apple'), { Type: {}, Style: {} }),
  appleAuth: {
    isSupported: Platform.OS === 'ios',
    Operation: { LOGIN: 1 },
    Error: { CANCELED: '1001' },
    async performRequest() {
      if (device.signInSheet === 'cancel') throw failure('1001');
      if (device.signInSheet === 'fail') throw failure('1004');
      return {
        identityToken: device.identityToken,
        nonce: 'raw-nonce',
        authorizationCode: 'authorization-code',
      };
    },
  },
};

let webClientId: string | undefined;

export const google = {
  GoogleSigninButton: Object.assign(button('Sign in with Google'), { Size: {} }),
  isErrorWithCode: (error: object) => 'code' in error,
  GoogleSignin: {
    configure: (options: { webClientId?: string }) => (webClientId = options.webClientId),
    hasPlayServices: async () => true,
    signOut: async () => null,
    async signIn() {
      if (device.signInSheet === 'cancel') return { type: 'cancelled', data: null };
      if (device.signInSheet === 'fail') throw failure('10');
      const idToken = webClientId ? device.identityToken : null;
      return { type: 'success', data: { idToken } };
    },
  },
};
