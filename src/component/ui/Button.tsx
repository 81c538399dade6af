import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looks = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'sunken', ink: 'text' },
  danger: { fill: 'danger', ink: 'onAccent' },
  link: { fill: null, ink: 'accent' },
  dangerLink: { fill: null, ink: 'danger' },
  signLink: { fill: null, ink: 'onSignAccent' },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** 48 high instead of 56, for cards and dialogs. */
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

/** A labelled action, for the parts that draw their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = looks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        fill && !compact && styles.tall,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={fill ? 20 : 18} color={ink} />}
      <Text variant={fill ? 'heading' : 'label'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
  },
  filled: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  tall: { minHeight: size.mainButton },
  label: { flexShrink: 1 },
});
