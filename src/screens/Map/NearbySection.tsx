import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';

/** Rows under a quiet heading, below the live lines. */
export function NearbySection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={3} variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
