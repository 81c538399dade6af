import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The reason an input was refused, placed beside it. Draws nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="meta" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  message: { flexShrink: 1 },
});
