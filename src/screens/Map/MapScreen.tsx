import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { ZOOM } from '../../component/map/camera';
import { size } from '../../component/theme/tokens';
import { Deferred } from '../../component/ui/Deferred';
import { PullUpSheet, type SheetHeights } from '../../component/ui/PullUpSheet';
import { useNow } from '../../store/connection/clock';
import { categoryOf, type MapFilter, mapFiltered } from '../../store/device/mapFilter';
import { useFollowPosition } from '../../store/device/position';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { MapTarget } from '../../types/map';
import { takeBackButton } from '../../utils/platform/backButton';
import { useLatestCallback } from '../../utils/useLatestCallback';
import type { ListSort } from './LineList';
import { ListPanel } from './ListPanel';
import { MapButtons } from './MapButtons';
import { MapHeader } from './MapHeader';
import { MapStage } from './MapStage';
import { Nearby } from './Nearby';
import { SelectionCard } from './SelectionCard';
import { StackSheet } from './StackSheet';
import { useCamera } from './useCamera';
import { useIsQuiet } from './useIsQuiet';
import { useLocateMe } from './useLocateMe';
import { useMapAsks } from './useMapAsks';
import { useMapForecasts } from './useMapForecasts';
import { useMapLines } from './useMapLines';
import { nearbyTitle, useMapNotice } from './useMapNotice';
import { useSelection } from './useSelection';
import { useSpots } from './useSpots';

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
  const [stack, setStack] = useState<MapTarget[] | null>(null);
  const [isPulledUp, setPulledUp] = useState(false);
  const camera = useCamera();
  const lines = useMapLines(camera.bbox, filter, now);
  const forecasts = useMapForecasts(camera.bbox, filter);
  const asks = useMapAsks(camera.bbox, filter);
  const spots = useSpots(camera.origin, filter, lines, now);
  const isQuiet = useIsQuiet(camera.bbox, lines, spots) && filter !== 'saved';
  const { selection, select, show } = useSelection(camera, () => setFilter(null));
  const locateMe = useLocateMe((point) => camera.moveTo(point, ZOOM.neighborhood));
  const hasPanel = wide || !camera.hasMap;

  // A card takes the sheet's place, and leaves it closed.
  if (isPulledUp && (selection || hasPanel)) setPulledUp(false);
  const takesBack = focused && isPulledUp;
  useEffect(() => (takesBack ? takeBackButton(() => setPulledUp(false)) : undefined), [takesBack]);

  const openLine = ({ id }: Pin): void => navigation.navigate('LineDetail', { lineId: id });
  const narrow = useLatestCallback((chosen: MapFilter) => {
    setFilter(chosen);
    select(null);
  });
  const search = useLatestCallback(() => navigation.navigate('Search', { near: camera.origin }));
  const notice = useMapNotice(lines, filter, camera, () => narrow(null));
  const title = nearbyTitle(lines, notice);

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
      onLocate={camera.hasMap ? locateMe : undefined}
      onAsk={notice?.isHint ? undefined : () => navigation.navigate('Ask')}
      onAdd={() => navigation.navigate('NewLine', { category: categoryOf(filter) })}
    />
  );
  const card = selection && (
    <SelectionCard
      selection={selection}
      forecasts={forecasts}
      now={now}
      onClose={() => select(null)}
    />
  );
  const nearby = (
    <Deferred>
      <Nearby
        brief={!hasPanel && !isPulledUp}
        notice={notice}
        filter={filter}
        lines={lines.inView}
        forecasts={forecasts}
        origin={camera.origin}
        now={now}
        sort={sort}
        onSortChange={setSort}
        onPress={openLine}
        spots={spots}
        asks={asks}
        onAskPress={(ask) => show({ ask })}
      />
    </Deferred>
  );
  const sheet = (heights: SheetHeights): ReactElement => (
    <PullUpSheet
      testID="nearby"
      title={title}
      heights={heights}
      expanded={isPulledUp}
      onExpandedChange={setPulledUp}
    >
      {nearby}
    </PullUpSheet>
  );

  return (
    <View style={styles.screen}>
      {hasPanel && (
        <ListPanel
          whyNoMap={camera.whyNoMap}
          title={title}
          header={header}
          footer={
            <>
              {!camera.hasMap && buttons}
              {card}
            </>
          }
        >
          {nearby}
        </ListPanel>
      )}
      {camera.hasMap && (
        <MapStage
          camera={camera}
          lines={lines.all}
          forecasts={forecasts}
          now={now}
          places={spots.dots}
          asks={asks.all}
          isHidden={!focused}
          selection={selection}
          onSelect={select}
          onStackPress={setStack}
          buttons={!isPulledUp && buttons}
          cover={hasPanel ? null : { header, card, sheet, isQuiet }}
        />
      )}
      {stack && focused && (
        <StackSheet
          stack={stack}
          lines={lines.all}
          forecasts={forecasts}
          now={now}
          onPress={openLine}
          onClose={() => setStack(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: 'row' } });
