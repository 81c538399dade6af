import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Session } from '../../../core/contract/account';
import { Refusal } from '../../../core/contract/errors';
import { type Provider, PROVIDER_NAMES } from '../../../core/contract/identity';
import { useVerifyIdentityMutation } from '../../api/auth';
import { makeStyles } from '../../component/theme/makeStyles';
import { useTheme } from '../../component/theme/ThemeProvider';
import { space } from '../../component/theme/tokens';
import { FieldError } from '../../component/ui/FieldError';
import { Text } from '../../component/ui/Text';
import { useServerConfig } from '../../store/connection/serverConfig';
import { identity } from '../../utils/platform/identity';
import { IdentityButton } from '../../utils/platform/IdentityButton';
import { useAttempt } from '../shared/writing/useAttempt';

/** Those that both the server and this build are set up for. */
export function useProviders(): Provider[] {
  const offered = useServerConfig()?.providers;
  return identity.providers().filter((provider) => offered?.[provider]);
}

interface Props {
  providers: Provider[];
  onVerified: (session: Session) => Promise<void>;
}

export function ProviderButtons({ providers, onVerified }: Props): ReactElement {
  const styles = useStyles();
  const dark = useTheme().scheme === 'dark';
  const [verifyIdentity] = useVerifyIdentityMutation();
  const { attempt, busy, refusal } = useAttempt();

  const signIn = (provider: Provider): Promise<void> =>
    attempt(async () => {
      const credential = await identity.signIn(provider).catch(() => {
        const message = `${PROVIDER_NAMES[provider]} could not sign you in. Try again, or use e-mail`;
        throw new Refusal('BAD_IDENTITY', { message });
      });
      if (credential) await onVerified(await verifyIdentity(credential).unwrap());
    });

  return (
    <View style={styles.buttons}>
      {providers.map((provider) => (
        <IdentityButton
          key={provider}
          provider={provider}
          dark={dark}
          onPress={() => signIn(provider)}
        />
      ))}
      <FieldError message={refusal?.message} />
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text aria-live="polite" variant="meta" color="muted">
          {busy ? 'Signing in…' : 'or get a code by e-mail'}
        </Text>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  buttons: { gap: space.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
