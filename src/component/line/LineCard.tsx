import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { LineRow, type LineRowProps } from './LineRow';

interface Props extends Omit<LineRowProps, 'onPress' | 'large' | 'last'> {
  onDetails: () => void;
  onReport: () => void;
}

/** The card that a pin opens over the map. */
export function LineCard({ onDetails, onReport, trailing = null, ...row }: Props): ReactElement {
  return (
    <Card floating testID="line-card" style={styles.card}>
      <LineRow last large trailing={trailing} onPress={onDetails} {...row} />
      <ButtonPair
        secondary={{ label: 'Details', onPress: onDetails }}
        main={{ label: 'Report wait', onPress: onReport }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
