import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import type { IdentityButtonProps } from '../../types/platformIdentity';

// Native buttons have no size of their own, and Google's is drawn for this height.
const SIZE = { width: '100%', height: 48 } as const;

/** The provider's own button, as the branding rules of both ask. */
export function IdentityButton({ provider, dark, onPress }: IdentityButtonProps): ReactElement {
  return provider === 'apple' ? (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={dark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={12}
      style={SIZE}
      onPress={() => onPress()}
    />
  ) : (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={dark ? 'dark' : 'light'}
      style={SIZE}
      onPress={onPress}
    />
  );
}
