import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FlaggedItem } from '../../../core/contract/moderation';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, size, space } from '../../component/theme/tokens';
import { ListRow } from '../../component/ui/ListRow';
import { Text } from '../../component/ui/Text';
import { describeItem, describeReasons } from './describeCase';

interface Props {
  item: FlaggedItem;
  onPress: () => void;
}

export function CaseRow({ item, onPress }: Props): ReactElement {
  const styles = useStyles();
  const reasons = describeReasons(item);
  return (
    <ListRow
      testID="case"
      title={item.excerpt}
      detail={describeItem(item)}
      onPress={onPress}
      leading={
        <View style={styles.plate}>
          <Text variant="subtitle">{item.count}</Text>
          <Text variant="caption" color="muted">
            {item.count === 1 ? 'flag' : 'flags'}
          </Text>
        </View>
      }
    >
      {!!reasons && <Text variant="label">{reasons}</Text>}
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    minWidth: size.target,
    minHeight: size.target,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
    backgroundColor: colors.sunken,
  },
}));
