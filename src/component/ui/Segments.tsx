import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, size, space, type TextVariant } from '../theme/tokens';
import type { ChipOption } from './ChipRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  small: { minHeight: size.target, gap: space.xs, text: 'label' },
  large: { minHeight: 64, gap: space.md, text: 'heading' },
} as const satisfies Record<string, { minHeight: number; gap: number; text: TextVariant }>;

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly (ChipOption<Value> & { spoken?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  size?: keyof typeof looks;
  disabled?: boolean;
}

/** One choice among a few equal keys that fill the row. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  size: look = 'small',
  disabled,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { minHeight, gap, text } = looks[look];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, { gap }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'bg' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spoken ?? option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.key, { minHeight }, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} color={ink} />}
            <Text variant={text} color={ink} selectable={false} maxFontSizeMultiplier={1.3}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.text },
}));
