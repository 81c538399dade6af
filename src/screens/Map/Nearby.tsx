import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityEvent } from '../../../core/contract/events';
import type { Place } from '../../../core/contract/places';
import { space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';
import type { MapFilter } from '../../store/device/mapFilter';
import { ExpectedLines } from './ExpectedLines';
import { LineList, type LineListProps } from './LineList';
import { NearestRestrooms } from './NearestRestrooms';
import type { MapNotice } from './useMapNotice';

interface Props extends LineListProps {
  notice: MapNotice | null;
  filter: MapFilter;
  forecasts: CityEvent[];
  onPlacePress: (place: Place) => void;
}

/** What the sheet and the side panel hold: any notice, the live lines, then the other sections. */
export function Nearby({ notice, filter, forecasts, onPlacePress, ...list }: Props): ReactElement {
  return (
    <>
      {notice && <Notice notice={notice} isTitle={list.lines.length === 0} />}
      <LineList {...list} />
      <ExpectedLines events={forecasts} now={list.now} />
      {filter === 'restroom' && <NearestRestrooms near={list.origin} onPress={onPlacePress} />}
    </>
  );
}

/** With no line to count, the notice's message is the title above it. */
function Notice({ notice, isTitle }: { notice: MapNotice; isTitle: boolean }): ReactElement {
  if (!isTitle) return <Banner tone="info" {...notice} />;
  return (
    <View style={styles.notice}>
      {!!notice.detail && <Text color="muted">{notice.detail}</Text>}
      <Button compact variant={notice.detail ? 'primary' : 'secondary'} {...notice.action} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.md, paddingTop: space.xs } });
