import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stop } from '../../../core/contract/itineraries';
import { ListRow } from '../../component/ui/ListRow';
import { Sheet } from '../../component/ui/Sheet';
import { titleOf } from '../../utils/formatGone';

interface Props {
  stop: Stop;
  stopCount: number;
  onMove: (order: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Buttons for what dragging and swiping do. */
export function StopMenu({ stop, stopCount, onMove, onRemove, onClose }: Props): ReactElement {
  const moves = [
    { title: 'Move up', icon: 'arrow-up', order: stop.order - 1 },
    { title: 'Move down', icon: 'arrow-down', order: stop.order + 1 },
  ] as const;
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet
      title={titleOf(stop)}
      subtitle={`Stop ${stop.order + 1} of ${stopCount}`}
      onClose={onClose}
    >
      <View>
        {moves
          .filter(({ order }) => order >= 0 && order < stopCount)
          .map(({ order, ...row }) => (
            <ListRow key={order} trailing={null} onPress={closing(() => onMove(order))} {...row} />
          ))}
        <ListRow
          danger
          last
          icon="trash-outline"
          title="Remove stop"
          trailing={null}
          onPress={closing(onRemove)}
        />
      </View>
    </Sheet>
  );
}
