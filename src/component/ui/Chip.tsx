import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { floating as shadow, radius, size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` inside a ChipRow; alone, a chip is a checkbox. */
  role?: 'radio' | 'checkbox';
  floating?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
  floating = false,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'bg' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, floating && shadow, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minHeight: 36,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
