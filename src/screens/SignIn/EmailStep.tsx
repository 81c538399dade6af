import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { CODE_DIGITS, emailSchema, type Session } from '../../../core/contract/account';
import { useRequestCodeMutation } from '../../api/auth';
import { Button } from '../../component/ui/Button';
import { Field, type FieldHandle } from '../../component/ui/Field';
import { Screen } from '../../component/ui/Screen';
import { useServerConfig } from '../../store/connection/serverConfig';
import { Agreement } from './Agreement';
import { Prompt } from './Prompt';
import { ProviderButtons, useProviders } from './ProviderButtons';
import { useAttempt } from '../shared/writing/useAttempt';

/** Focus is delayed, because a sheet that is closing behind this screen would take it back. */
const FOCUS_DELAY_MS = 150;

interface Props {
  header: ReactNode;
  /** What the user was doing, such as "Sign in to report a wait". */
  reason?: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
  /** Apple and Google give a session without a code. */
  onVerified: (session: Session) => Promise<void>;
}

export function EmailStep({
  header,
  reason,
  initialEmail,
  onCodeSent,
  onVerified,
}: Props): ReactElement {
  const [typed, setTyped] = useState(initialEmail);
  const [requestCode] = useRequestCodeMutation();
  const { attempt, busy, refusal, clearRefusal } = useAttempt();
  const isDemo = useServerConfig()?.demo;
  const providers = useProviders();
  const isEmailOnly = providers.length === 0;

  const field = useRef<FieldHandle>(null);
  useEffect(() => {
    // The keyboard would cover the other ways in.
    if (!isEmailOnly) return undefined;
    const timer = setTimeout(() => field.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEmailOnly]);

  const send = (): Promise<void> =>
    attempt(async () => {
      const email = emailSchema.parse(typed);
      await requestCode({ email }).unwrap();
      onCodeSent(email);
    });

  return (
    <Screen header={header} footer={<Button label="Send code" busy={busy} onPress={send} />}>
      <Prompt
        title={reason ?? 'Welcome'}
        text={
          isEmailOnly
            ? `No password. We e-mail you a ${CODE_DIGITS}-digit code, and make your account if you're new.`
            : 'No password. Been here before? Use the same way in, since each has its own account.'
        }
      />
      <Agreement />
      {!isEmailOnly && <ProviderButtons providers={providers} onVerified={onVerified} />}
      <Field
        ref={field}
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={typed}
        hint={
          isDemo
            ? 'Any address works in the demo. Nothing is sent.'
            : 'Other users never see your address.'
        }
        error={refusal?.message}
        onChangeText={(text) => {
          clearRefusal();
          setTyped(text);
        }}
        onSubmitEditing={send}
      />
      {refusal?.code === 'RATE_LIMITED' && (
        <Button
          variant="link"
          label="I already have a code"
          onPress={() => onCodeSent(emailSchema.parse(typed))}
        />
      )}
    </Screen>
  );
}
