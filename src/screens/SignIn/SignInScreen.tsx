import { type ReactElement, useState } from 'react';
import type { Session } from '../../../core/contract/account';
import { SignBand } from '../../component/ui/SignBand';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session/session';
import type { ScreenProps } from '../../types/navigation';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Leaves once there is a session. Whatever opened it then finishes by itself. */
export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);

  async function finish(session: Session): Promise<void> {
    await dispatch(startSession(session));
    // The user may have closed the screen while the server was checking.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!codeSent) {
    return (
      <EmailStep
        header={<SignBand title="Sign in" onClose={navigation.goBack} />}
        reason={route.params?.reason}
        initialEmail={email}
        onVerified={finish}
        onCodeSent={(address) => {
          setEmail(address);
          setCodeSent(true);
        }}
      />
    );
  }
  return (
    <CodeStep
      header={
        <SignBand title="Sign in" onBack={() => setCodeSent(false)} onClose={navigation.goBack} />
      }
      email={email}
      onVerified={finish}
    />
  );
}
