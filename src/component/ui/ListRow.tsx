import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits outside the row's own target, so it may be a button. Replaces the chevron. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says, when the visible words are not enough. */
  label?: string;
  danger?: boolean;
  /** Drops the rule under the row. */
  last?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  onPress,
  label,
  danger = false,
  last = false,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = danger ? 'danger' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={ink} /> : leading}
      <View style={styles.words}>
        <Text variant="heading" color={ink} numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  return (
    <View testID={testID} style={[styles.row, !last && styles.ruled]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  main: {
    flex: 1,
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
}));
