import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { floating as shadow, radius, size, space } from '../theme/tokens';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  sign: { fill: 'sign', edge: 'outline', mark: 'onSign', ink: 'onSign', quiet: 'onSignMuted' },
  info: { fill: 'accentSoft', edge: 'accentSoft', mark: 'accent', ink: 'text', quiet: 'muted' },
  danger: { fill: 'dangerSoft', edge: 'dangerSoft', mark: 'danger', ink: 'text', quiet: 'muted' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  message: string;
  detail?: string;
  /** `sign` for the app's state (offline, location off), `danger` for a refusal. */
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: Action;
  floating?: boolean;
}

export function Banner({
  message,
  detail,
  tone = 'sign',
  icon = tone === 'danger' ? 'alert-circle' : undefined,
  action,
  floating = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, edge, mark, ink, quiet } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        floating && shadow,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={mark} />}
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {message}
        </Text>
        {!!detail && (
          <Text variant="meta" color={quiet}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant={tone === 'sign' ? 'signLink' : 'link'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  words: { flex: 1, paddingVertical: space.sm + 2 },
});
