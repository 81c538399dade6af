import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Glyph } from './Glyph';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
