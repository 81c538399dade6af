import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Meter } from './Meter';
import { STAR_VALUES } from './Stars';

const DIGIT_WIDTH = 9;

/** How many reviews gave each number of stars, five first. */
export function StarCounts({ counts }: { counts: readonly number[] }): ReactElement {
  const most = Math.max(1, ...counts);
  const countWidth = { minWidth: DIGIT_WIDTH * most.toLocaleString('en-US').length };
  return (
    <View style={styles.rows}>
      {[...STAR_VALUES].reverse().map((stars) => {
        const count = counts[stars - 1] ?? 0;
        const spoken = `${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`;
        return (
          <View key={stars} accessible role="img" aria-label={spoken} style={styles.row}>
            <Text variant="caption" style={styles.figure}>
              {stars}
            </Text>
            <View style={styles.bar}>
              <Meter share={count / most} height={6} />
            </View>
            <Text variant="caption" color="muted" style={[styles.figure, countWidth]}>
              {count.toLocaleString('en-US')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
