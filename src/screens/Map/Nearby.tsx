import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityEvent } from '../../../core/contract/events';
import { space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';
import type { MapFilter } from '../../store/device/mapFilter';
import { ExpectedLines } from './ExpectedLines';
import { KnownPlaces } from './KnownPlaces';
import { LineList, type LineListProps } from './LineList';
import { NearestRestrooms } from './NearestRestrooms';
import type { MapNotice } from './useMapNotice';
import type { NearbySpots } from './useSpots';

/** Of places and restrooms together. */
const PLACE_ROWS = { brief: 4, full: 8 };

interface Props extends LineListProps {
  notice: MapNotice | null;
  filter: MapFilter;
  forecasts: CityEvent[];
  spots: NearbySpots;
}

/** What the sheet and the side panel hold: any notice, the live lines, then the other sections. */
export function Nearby({ notice, filter, forecasts, spots, ...list }: Props): ReactElement {
  const rows = list.brief ? PLACE_ROWS.brief : PLACE_ROWS.full;
  const restrooms = spots.restrooms.slice(0, filter === 'restroom' ? rows : 1);
  const known = spots.known.slice(0, rows - restrooms.length);
  return (
    <>
      {notice && <Notice notice={notice} isTitle={list.lines.length === 0} />}
      <LineList {...list} />
      <ExpectedLines events={forecasts} now={list.now} />
      <KnownPlaces spots={known} origin={list.origin} now={list.now} />
      <NearestRestrooms restrooms={restrooms} origin={list.origin} />
    </>
  );
}

/** With no line to count, the notice's message is the title above it. */
function Notice({ notice, isTitle }: { notice: MapNotice; isTitle: boolean }): ReactElement {
  if (!isTitle) return <Banner tone="info" {...notice} />;
  return (
    <View style={styles.notice}>
      {!!notice.detail && <Text color="muted">{notice.detail}</Text>}
      <Button
        compact
        variant={notice.detail || notice.isHint ? 'primary' : 'secondary'}
        {...notice.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.md, paddingTop: space.xs } });
