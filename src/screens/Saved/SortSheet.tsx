import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../component/theme/tokens';
import { Icon, type IconName } from '../../component/ui/Icon';
import { Sheet } from '../../component/ui/Sheet';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { usePosition } from '../../store/device/position';
import type { Sort } from './board';

export const sorts: Record<Sort, { label: string; icon: IconName }> = {
  wait: { label: 'Shortest wait', icon: 'hourglass-outline' },
  distance: { label: 'Nearest', icon: 'navigate-outline' },
  verdict: { label: 'Most worth it', icon: 'thumbs-up-outline' },
  saved: { label: 'Recently saved', icon: 'bookmark-outline' },
};

interface Props {
  value: Sort;
  onChange: (sort: Sort) => void;
  onClose: () => void;
}

export function SortSheet({ value, onChange, onClose }: Props): ReactElement {
  const isLocated = usePosition() !== null;
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {(Object.keys(sorts) as Sort[]).map((sort) => {
          const needsLocation = sort === 'distance' && !isLocated;
          return (
            <Touchable
              key={sort}
              role="radio"
              aria-label={sorts[sort].label}
              aria-checked={sort === value}
              disabled={needsLocation}
              style={styles.option}
              onPress={() => onChange(sort)}
            >
              <Icon name={sorts[sort].icon} />
              <Text variant="heading" style={styles.label}>
                {sorts[sort].label}
              </Text>
              {needsLocation && <Text variant="meta">Needs your location</Text>}
              {sort === value && <Icon name="checkmark" color="accent" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: size.mainButton, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
