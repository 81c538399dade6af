import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { size } from '../../component/theme/tokens';
import { useNow } from '../../store/connection/clock';
import { useFollowPosition } from '../../store/device/position';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { LineList, type ListSort } from './LineList';
import { LineListSheet, type Listing } from './LineListSheet';
import { ListPanel } from './ListPanel';
import { MapButtons } from './MapButtons';
import { categoryOf, type MapFilter, mapFiltered } from '../../store/device/mapFilter';
import { MapHeader } from './MapHeader';
import { MapNotice } from './MapNotice';
import { MapStage } from './MapStage';
import { SelectionCard } from './SelectionCard';
import { useCamera, ZOOM } from './useCamera';
import { useLocateMe } from './useLocateMe';
import { useMapForecasts } from './useMapForecasts';
import { useMapLines } from './useMapLines';
import { useSelection } from './useSelection';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const wide = useWindowDimensions().width >= size.wideScreen;
  const now = useNow();
  useFollowPosition(focused);

  const dispatch = useAppDispatch();
  const filter = useAppSelector(({ mapFilter }) => mapFilter);
  const setFilter = (chosen: MapFilter): unknown => dispatch(mapFiltered(chosen));
  const [sort, setSort] = useState<ListSort>('distance');
  const [listing, setListing] = useState<Listing | null>(null);
  const camera = useCamera();
  const lines = useMapLines(camera.bbox, filter, now);
  const forecasts = useMapForecasts(camera.bbox, filter);
  const { selection, select, show } = useSelection(camera, () => setFilter(null));
  const locateMe = useLocateMe((point) => camera.moveTo(point, ZOOM.neighborhood));
  const hasPanel = wide || !camera.hasMap;

  const openLine = ({ id }: Pin): void => navigation.navigate('LineDetail', { lineId: id });
  const list = { origin: camera.origin, now, sort, onSortChange: setSort };
  const narrow = useLatestCallback((chosen: MapFilter) => {
    setFilter(chosen);
    select(null);
  });
  const search = useLatestCallback(() => navigation.navigate('Search', { near: camera.origin }));

  const header = (
    <MapHeader
      floating={!hasPanel}
      filter={filter}
      onFilterChange={narrow}
      onSearch={search}
      onEnableLocation={locateMe}
    />
  );
  const buttons = (
    <MapButtons
      lineCount={hasPanel || selection ? 0 : lines.inView.length}
      onList={() => setListing('inView')}
      onLocate={camera.hasMap ? locateMe : undefined}
      onAdd={() => navigation.navigate('NewLine', { category: categoryOf(filter) })}
    />
  );
  const card = selection ? (
    <SelectionCard
      selection={selection}
      forecasts={forecasts}
      now={now}
      onClose={() => select(null)}
    />
  ) : (
    <MapNotice
      lines={lines}
      filter={filter}
      camera={camera}
      onShowAll={() => narrow(null)}
      onPlacePress={(place) => show({ place })}
    />
  );

  return (
    <View style={styles.screen}>
      {hasPanel && (
        <ListPanel
          whyNoMap={camera.whyNoMap}
          count={lines.inView.length}
          header={header}
          footer={
            <>
              {!camera.hasMap && buttons}
              {card}
            </>
          }
        >
          <LineList
            lines={lines.inView}
            {...list}
            onPress={camera.hasMap ? ({ id }) => select({ kind: 'line', id }) : openLine}
          />
        </ListPanel>
      )}
      {camera.hasMap && (
        <MapStage
          camera={camera}
          lines={lines.all}
          forecasts={forecasts}
          now={now}
          selection={selection}
          onSelect={select}
          onStackPress={setListing}
          header={hasPanel ? null : header}
          dock={
            <>
              {(hasPanel || !selection) && buttons}
              {!hasPanel && card}
            </>
          }
        />
      )}
      {listing && focused && (
        <LineListSheet
          listing={listing}
          lines={lines}
          forecasts={forecasts}
          {...list}
          onPress={openLine}
          onClose={() => setListing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: 'row' } });
