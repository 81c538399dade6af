import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** A pointer whose tip is the centre of its box. */
export function DroppedPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={36} height={88} viewBox="-18 -44 36 88">
      <Path
        d="M0 0 L-12.5 -18.7 A15 15 0 1 1 12.5 -18.7 Z"
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-27} r={5.5} fill={colors.onAccent} />
    </Svg>
  );
}
