import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { floating, radius, space } from '../theme/tokens';
import { Button } from '../ui/Button';

/** Floats over the map. It has a word, because a question mark alone reads as "Help". */
export function AskButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Button
      variant="link"
      icon="help-circle-outline"
      label="Ask"
      aria-label="Ask about a line"
      style={styles.pill}
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    ...floating,
    // At the far edge, it stays clear of the user's dot.
    marginRight: 'auto',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
