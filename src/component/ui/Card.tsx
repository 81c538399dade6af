import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { floating as shadow, radius, space } from '../theme/tokens';

interface Props extends ViewProps {
  floating?: boolean;
  /** For ListRows and ToggleRows, which bring their own vertical padding. */
  rows?: boolean;
}

export function Card({ floating = false, rows = false, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, rows && styles.rows, floating && shadow, style]} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  rows: { paddingVertical: 0 },
}));
