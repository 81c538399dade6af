import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../core/contract/account';
import { Card } from '../../component/ui/Card';
import { Text } from '../../component/ui/Text';

export function Counts({ counts }: Pick<User, 'counts'>): ReactElement {
  const figures = { report: counts.reports, line: counts.lines, review: counts.reviews };
  return (
    <Card style={styles.card}>
      {Object.entries(figures).map(([name, count]) => (
        <View key={name} accessible testID={`count-${name}`} style={styles.figure}>
          <Text variant="title">{count.toLocaleString('en-US')}</Text>
          <Text variant="meta" color="muted">
            {count === 1 ? name : `${name}s`}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center' },
});
