import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Point } from '../../../core/rules/geo';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { IconButton } from '../../component/ui/IconButton';
import { ListRow } from '../../component/ui/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMayStandAnywhere, standAt } from '../../store/device/position';
import { WHAT_LINE } from '../../utils/formatAsk';
import { formatDistance } from '../../utils/formatDistance';
import { useDistanceTo } from '../shared/places/useDistanceTo';

interface Props {
  point: Point;
  onClose: () => void;
}

/** What a long press on the map opens. */
export function PointCard({ point, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const mayStand = useAppSelector(selectMayStandAnywhere);
  const meters = useDistanceTo()(point);

  function report(): void {
    onClose();
    navigation.navigate('NewLine', { point });
  }
  function standHere(): void {
    dispatch(standAt(point));
    onClose();
  }

  return (
    <Card floating style={styles.card}>
      <ListRow
        last
        icon="pin-outline"
        title="Dropped pin"
        detail={meters === null ? undefined : `${formatDistance(meters)} away`}
        trailing={<IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
      />
      {mayStand && <Button compact variant="secondary" label="Stand here" onPress={standHere} />}
      <Button
        compact
        variant="secondary"
        label={WHAT_LINE}
        onPress={() => navigation.navigate('Ask', { point })}
      />
      <Button compact label="Report a line here" onPress={report} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, gap: space.sm } });
