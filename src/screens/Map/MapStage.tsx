import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Ask } from '../../../core/contract/asks';
import type { CityEvent } from '../../../core/contract/events';
import type { Pin } from '../../../core/contract/lines';
import { MIDTOWN } from '../../../core/rules/geo';
import { ZOOM } from '../../component/map/camera';
import { MapCanvas } from '../../component/map/MapCanvas';
import { column, space } from '../../component/theme/tokens';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import type { SheetHeights } from '../../component/ui/PullUpSheet';
import { usePosition } from '../../store/device/position';
import { useServerConfig } from '../../store/connection/serverConfig';
import type { MapCanvasProps, MapPlace, MapTarget } from '../../types/map';
import type { Camera } from './useCamera';
import type { Selection } from './useSelection';

/** What floats over the map on a phone. */
interface Cover {
  header: ReactNode;
  /** Takes the place of the sheet and the buttons. */
  card: ReactNode;
  sheet: (heights: SheetHeights) => ReactNode;
  /** The map has little on it, so the closed sheet takes more room. */
  isQuiet: boolean;
}

interface Props {
  camera: Camera;
  lines: Pin[];
  forecasts: CityEvent[];
  places: MapPlace[];
  asks: Ask[];
  isHidden: boolean;
  now: number;
  selection: Selection | null;
  onSelect: (selection: Selection | null) => void;
  onStackPress: (targets: MapTarget[]) => void;
  buttons: ReactNode;
  /** Null beside a panel, which then holds all of this. */
  cover: Cover | null;
}

/** A place that has a line is marked by that line's pin, which a pointer would cover. */
function markOf(
  selection: Selection | null,
  lines: Pin[],
): Pick<MapCanvasProps, 'selectedId' | 'droppedPin'> {
  if (!selection) return {};
  if ('id' in selection) return { selectedId: selection.id };
  if (selection.kind === 'point') return { droppedPin: selection.point };
  const { place } = selection;
  const line = lines.find(({ lat, lon }) => lat === place.lat && lon === place.lon);
  return line ? { selectedId: line.id } : { droppedPin: place };
}

/** The search bar and the chips. The map goes to the user before they have been measured. */
const USUAL_HEADER = 128;
/** The sheet's title and three rows. */
const PEEK = { height: 232, share: 1 / 3 };
/** The hint, three places and a restroom. */
const QUIET_PEEK = { height: 408, share: 0.52 };

/** Closed, the sheet takes only a share of a small screen. Open, it stops under the header. */
function sheetHeights(stage: number, header: number, isQuiet = false): SheetHeights {
  const { height, share } = isQuiet ? QUIET_PEEK : PEEK;
  return {
    peek: Math.min(height, Math.round(stage * share)),
    // Large text and banners can make the header too tall to be spared.
    full: Math.max(stage - header, Math.round(stage * 0.75)),
  };
}

/** The map, with a header floating over its top, and a sheet or a card over its bottom. */
export function MapStage({
  camera,
  forecasts,
  selection,
  onSelect,
  buttons,
  cover,
  ...canvas
}: Props): ReactElement {
  const position = usePosition();
  const config = useServerConfig();
  const { top: statusBar, left, right } = useSafeAreaInsets();
  const [top, setTop] = useState(statusBar + USUAL_HEADER);
  const [cardHeight, setCardHeight] = useState(0);
  const [stageHeight, setStageHeight] = useState(useWindowDimensions().height);
  const heights = sheetHeights(stageHeight, top, cover?.isQuiet);
  const isCovered = cover !== null;
  // A quiet sheet is `lift` taller, and the map ends that much higher to keep its centre in sight. When
  // a card replaces the sheet, the map grows by `lift` at both ends, so its centre stays where it was.
  const lift = heights.peek - sheetHeights(stageHeight, top).peek;
  const [above, below] = cover?.card ? [lift, 0] : [0, lift];
  const bottom = cover?.card ? cardHeight : heights.peek - lift;
  const insets = useMemo(
    () => (isCovered ? { top: top + above, bottom } : undefined),
    [isCovered, top, above, bottom],
  );
  const dashed = useMemo(
    () => forecasts.map(({ id, title, place: { lat, lon } }) => ({ id, title, lat, lon })),
    [forecasts],
  );
  return (
    <View
      style={styles.stage}
      // A screen under another one has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setStageHeight(layout.height)}
    >
      <View
        style={[styles.header, { left, right }]}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTop(layout.height)}
      >
        <AfterFirstFrame>{cover?.header}</AfterFirstFrame>
      </View>
      <View style={[styles.buttons, { left, right, bottom: cover ? heights.peek : 0 }]}>
        <AfterFirstFrame>{!cover?.card && buttons}</AfterFirstFrame>
      </View>
      <View style={[styles.dock, { left, right }]}>
        <AfterFirstFrame>
          {cover?.card ? (
            <View
              style={styles.card}
              onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
            >
              {cover.card}
            </View>
          ) : (
            cover?.sheet(heights)
          )}
        </AfterFirstFrame>
      </View>
      <View style={{ marginTop: -above }} />
      {/* Last, so that the keyboard and screen readers reach the controls before hundreds of pins. */}
      <MapCanvas
        ref={camera.mapRef}
        initialCenter={MIDTOWN}
        initialZoom={ZOOM.neighborhood}
        insets={insets}
        styleUrl={config?.mapStyleUrl}
        userPosition={position}
        {...markOf(selection, canvas.lines)}
        onViewportChange={camera.onViewportChange}
        onUnavailable={camera.onUnavailable}
        forecasts={dashed}
        onPinPress={onSelect}
        onPlacePress={(place) => onSelect({ kind: 'place', place })}
        onMapPress={() => onSelect(null)}
        onMapLongPress={(point) => onSelect({ kind: 'point', point })}
        {...canvas}
      />
      <View style={{ height: below }} />
    </View>
  );
}

const overlay = { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  header: { ...overlay, top: 0 },
  // The map's credit runs along the edge below them.
  buttons: { ...overlay, paddingHorizontal: space.md, paddingBottom: space.xl },
  dock: { ...overlay, bottom: 0 },
  card: { ...column, padding: space.md, paddingTop: 0, pointerEvents: 'box-none' },
});
