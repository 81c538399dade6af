import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { fonts } from '../theme/tokens';

export const LABEL_SIZE = 11;

export function ChartLabel(props: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText fill={colors.muted} fontFamily={fonts.semibold} fontSize={LABEL_SIZE} {...props} />
  );
}
