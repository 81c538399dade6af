import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AskButton } from '../../component/ask/AskButton';
import { space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';

interface Props {
  onLocate?: () => void;
  onAsk?: () => void;
  onAdd: () => void;
}

export function MapButtons({ onLocate, onAsk, onAdd }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {onAsk && <AskButton onPress={onAsk} />}
      {onLocate && (
        <IconButton
          variant="floating"
          icon="locate"
          label="Locate me"
          color="accent"
          onPress={onLocate}
        />
      )}
      <IconButton variant="primary" icon="add" label="New line" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
});
