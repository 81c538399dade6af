import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { radius, size } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  text: string;
  /** What a screen reader says. */
  label: string;
  selected: boolean;
  disabled?: boolean;
  /** Draws a well under it while it is not selected. */
  filled?: boolean;
  onPress: () => void;
}

/** One choice in a grid of days, hours or minutes. The cells of a row share its width. */
export function PickerCell({ text, label, selected, filled, ...touch }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.cell, filled && styles.filled, selected && styles.selected]}
      {...touch}
    >
      <Text variant="heading" color={selected ? 'bg' : 'text'} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.sunken },
  selected: { backgroundColor: colors.text },
}));
