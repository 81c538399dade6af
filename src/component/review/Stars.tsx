import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { Icon } from '../ui/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** Stars stay neutral, since colour means wait length. */
export function Stars({ count }: { count: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={formatCount(count, 'star')} style={styles.stars}>
      {STAR_VALUES.map((star) => (
        <Icon
          key={star}
          name={star <= count ? 'star' : 'star-outline'}
          color={star <= count ? 'text' : 'outline'}
          size={14}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
