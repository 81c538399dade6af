import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';

export function Prompt({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.prompt}>
      <Text role="heading" aria-level={2} variant="subtitle">
        {title}
      </Text>
      <Text color="muted">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: space.xs, marginVertical: space.sm } });
