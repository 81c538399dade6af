import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** Quotes the post that a sheet acts on. */
export function Excerpt({ text, lines }: { text: string; lines?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text numberOfLines={lines}>{text}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: {
    marginTop: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.hairline,
  },
}));
