import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../component/ui/Button';
import { useUser } from '../../store/session/session';
import { DeleteAccountButton } from '../shared/account/DeleteAccountButton';
import { visitSignIn } from '../shared/account/signInGate';
import { LegalPage } from './LegalPage';
import { privacy } from './privacy';

const REASON = 'Sign in to delete your account';

/** In a browser, this is also the deletion page that the app stores ask for. */
export function PrivacyScreen(): ReactElement {
  const user = useUser();
  const isSigningIn = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'SignIn'),
  );
  const footer = user ? (
    <DeleteAccountButton user={user} />
  ) : (
    !isSigningIn && <Button variant="link" label={REASON} onPress={() => visitSignIn(REASON)} />
  );
  return <LegalPage text={privacy} footer={footer} />;
}
