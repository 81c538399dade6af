import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, typography } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  /** Nothing is drawn without one. */
  text: string | null;
  color?: 'muted' | 'text';
  /** Zero for as many as it takes. */
  numberOfLines?: number;
}

/** One more line of a row, led by a small icon. */
export function Fact({
  icon,
  text,
  color = 'muted',
  numberOfLines = 1,
}: Props): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <View style={styles.mark}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="meta" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.xs },
  mark: { height: typography.meta.lineHeight, justifyContent: 'center' },
  text: { flex: 1 },
});
