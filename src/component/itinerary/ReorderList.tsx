import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { space } from '../theme/tokens';
import { LIST_WINDOW } from '../ui/listWindow';

// The library wants each row's place in the content. A browser would subtract the scroll from it,
// unless the scroller is neither positioned nor transformed, and so is no row's offset parent.
const unpositioned = Platform.select<object>({ web: { position: 'static', transform: 'none' } });

interface Props<Item> extends Omit<DraggableFlatListProps<Item>, 'onDragEnd'> {
  onMove: (item: Item, index: number) => void;
}

/** A screen-high list whose rows are dragged by a Grip. */
export function ReorderList<Item>({ onMove, ...list }: Props<Item>): ReactElement {
  return (
    <DraggableFlatList<Item>
      {...LIST_WINDOW}
      // Leaves sideways moves to the rows.
      activationDistance={10}
      style={unpositioned}
      containerStyle={styles.list}
      onDragEnd={({ from, to }) => {
        const item = list.data[from];
        if (item && from !== to) onMove(item, to);
      }}
      {...list}
    />
  );
}

// A margin, as a row flung into padding would overlap no other row and drop back.
const styles = StyleSheet.create({ list: { flex: 1, marginTop: space.sm } });
