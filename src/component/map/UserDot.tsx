import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** The halo is wider than a pin, so it still shows when the user stands in a line. */
export function UserDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={64} height={64} viewBox="-32 -32 64 64">
      <Circle r={32} fill={colors.accent} fillOpacity={0.16} />
      <Circle r={8} fill={colors.accent} stroke={colors.onSign} strokeWidth={3} />
    </Svg>
  );
}
