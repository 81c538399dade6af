import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

/** An icon over its label. Several share a row equally. */
export function ActionButton({ icon, label, ...props }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <Icon name={icon} size={24} color="accent" />
      <Text variant="caption" color="accent" center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: size.mainButton,
    minHeight: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
});
