import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
