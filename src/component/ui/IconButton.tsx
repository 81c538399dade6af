import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { makeStyles } from '../theme/makeStyles';
import { floating, radius, size } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  /** `floating` and `primary` sit over the map. */
  variant?: 'plain' | 'floating' | 'primary';
}

export function IconButton({
  icon,
  label,
  color = 'text',
  variant = 'plain',
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={isPrimary ? 30 : 24} color={isPrimary ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  floating: {
    ...floating,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  primary: {
    ...floating,
    width: size.mainButton,
    height: size.mainButton,
    backgroundColor: colors.accent,
  },
}));
