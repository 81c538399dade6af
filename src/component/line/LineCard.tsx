import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LineRow, type LineRowProps } from './LineRow';

interface Props extends Omit<LineRowProps, 'onPress' | 'bulletSize' | 'last'> {
  onDetails: () => void;
  onReport: () => void;
}

/** The card that a pin opens over the map. */
export function LineCard({ onDetails, onReport, trailing = null, ...row }: Props): ReactElement {
  return (
    <Card floating testID="line-card" style={styles.card}>
      <LineRow last bulletSize={56} trailing={trailing} onPress={onDetails} {...row} />
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          label="Details"
          onPress={onDetails}
          style={styles.button}
        />
        <Button compact label="Report wait" onPress={onReport} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
