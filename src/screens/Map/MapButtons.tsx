import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { floating, radius, size, space } from '../../component/theme/tokens';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { formatCount } from '../../utils/formatCount';

interface Props {
  /** Zero hides the list button. */
  lineCount: number;
  onList: () => void;
  onLocate?: () => void;
  onAdd: () => void;
}

export function MapButtons({ lineCount, onList, onLocate, onAdd }: Props): ReactElement {
  const styles = useStyles();
  const listLabel = `${formatCount(lineCount, 'line')} here`;
  return (
    <View style={styles.row}>
      {lineCount > 0 && (
        <Touchable aria-label={listLabel} onPress={onList} style={styles.list}>
          <Icon name="list" size={20} />
          <Text variant="label">{listLabel}</Text>
        </Touchable>
      )}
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

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  list: {
    ...floating,
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: 'auto',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
