import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { type TextVariant, typography } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

const HERO_MAX_SCALE = 1.2;

export function Text({
  variant = 'body',
  color = 'text',
  center = false,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' ? HERO_MAX_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
