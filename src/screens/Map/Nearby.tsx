import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ask } from '../../../core/contract/asks';
import type { CityEvent } from '../../../core/contract/events';
import { space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { ButtonPair } from '../../component/ui/ButtonPair';
import { Text } from '../../component/ui/Text';
import type { MapFilter } from '../../store/device/mapFilter';
import { WHAT_LINE } from '../../utils/formatAsk';
import { ExpectedLines } from './ExpectedLines';
import { KnownPlaces } from './KnownPlaces';
import { LineList, type LineListProps } from './LineList';
import { NearbyAsks } from './NearbyAsks';
import { NearestRestrooms } from './NearestRestrooms';
import type { MapAsks } from './useMapAsks';
import type { MapNotice } from './useMapNotice';
import type { NearbySpots } from './useSpots';

/** How many rows places and restrooms share. */
const PLACE_ROWS = { brief: 4, full: 8 };
/** A closed sheet keeps most of its rows for the lines. */
const ASK_ROWS = { brief: 1, full: 10 };

interface Props extends LineListProps {
  notice: MapNotice | null;
  filter: MapFilter;
  forecasts: CityEvent[];
  spots: NearbySpots;
  asks: MapAsks;
  onAskPress: (ask: Ask) => void;
}

/** What the sheet and the side panel hold: any notice, the live lines, then the other sections. */
export function Nearby({
  notice,
  filter,
  forecasts,
  spots,
  asks,
  onAskPress,
  ...list
}: Props): ReactElement {
  const rows = list.brief ? PLACE_ROWS.brief : PLACE_ROWS.full;
  const restrooms = spots.restrooms.slice(0, filter === 'restroom' ? rows : 1);
  const known = spots.known.slice(0, rows - restrooms.length);
  const limit = list.brief ? ASK_ROWS.brief : ASK_ROWS.full;
  const askRows = { limit, origin: list.origin, now: list.now, onPress: onAskPress };
  return (
    <>
      {notice && <Notice notice={notice} isTitle={list.lines.length === 0} />}
      <NearbyAsks asks={asks.atHand} {...askRows} />
      <LineList {...list} />
      <NearbyAsks title="People are asking" asks={asks.further} {...askRows} />
      <ExpectedLines events={forecasts} now={list.now} />
      <KnownPlaces spots={known} origin={list.origin} now={list.now} />
      <NearestRestrooms restrooms={restrooms} origin={list.origin} />
    </>
  );
}

/** With no line to count, the notice's message is the title above it. */
function Notice({ notice, isTitle }: { notice: MapNotice; isTitle: boolean }): ReactElement {
  const navigation = useNavigation();
  if (!isTitle) return <Banner tone="info" {...notice} />;
  const ask = { label: WHAT_LINE, onPress: () => navigation.navigate('Ask') };
  return (
    <View style={styles.notice}>
      {!!notice.detail && <Text color="muted">{notice.detail}</Text>}
      {notice.isHint ? (
        <ButtonPair secondary={ask} main={notice.action} />
      ) : (
        <Button compact variant={notice.detail ? 'primary' : 'secondary'} {...notice.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.md, paddingTop: space.xs } });
