import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { BulletShape } from './BulletShape';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  detail?: string;
  /** Replaces the three empty bullets. */
  icon?: IconName;
  action?: Action;
}

const shapes = ['circle', 'square', 'octagon'] as const;

export function EmptyState({ message, detail, icon, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.picture}>
        {icon ? (
          <Icon name={icon} size={40} color="muted" />
        ) : (
          shapes.map((shape) => (
            <BulletShape key={shape} shape={shape} size={40} fill="none" edge={colors.outline} />
          ))
        )}
      </View>
      <Text variant="subtitle" center>
        {message}
      </Text>
      {!!detail && (
        <Text color="muted" center>
          {detail}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  picture: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
