import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CityEvent } from '../../../core/contract/events';
import type { Pin } from '../../../core/contract/lines';
import { MIDTOWN } from '../../../core/rules/geo';
import { MapCanvas } from '../../component/map/MapCanvas';
import { size, space } from '../../component/theme/tokens';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import { usePosition } from '../../store/device/position';
import { useServerConfig } from '../../store/connection/serverConfig';
import type { MapCanvasProps, MapTarget } from '../../types/map';
import { type Camera, ZOOM } from './useCamera';
import type { Selection } from './useSelection';

interface Props {
  camera: Camera;
  lines: Pin[];
  forecasts: CityEvent[];
  now: number;
  selection: Selection | null;
  onSelect: (selection: Selection | null) => void;
  onStackPress: (targets: MapTarget[]) => void;
  /** Null beside a panel, which then holds the header and the cards. */
  header: ReactNode;
  dock: ReactNode;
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

/** The map, with a header floating over its top and a dock over its bottom. */
export function MapStage({
  camera,
  forecasts,
  selection,
  onSelect,
  header,
  dock,
  ...canvas
}: Props): ReactElement {
  const position = usePosition();
  const config = useServerConfig();
  const { left, right } = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const isCovered = header !== null;
  const insets = useMemo(() => (isCovered ? { top, bottom } : undefined), [isCovered, top, bottom]);
  const dashed = useMemo(
    () => forecasts.map(({ id, title, place: { lat, lon } }) => ({ id, title, lat, lon })),
    [forecasts],
  );
  return (
    <View style={styles.stage}>
      <View
        style={[styles.header, { left, right }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <AfterFirstFrame>{header}</AfterFirstFrame>
      </View>
      <View
        style={[styles.dock, { right }]}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        <AfterFirstFrame>{dock}</AfterFirstFrame>
      </View>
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
        onMapPress={() => onSelect(null)}
        onMapLongPress={(point) => onSelect({ kind: 'point', point })}
        {...canvas}
      />
    </View>
  );
}

const overlay = { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  stage: { flex: 1 },
  header: { ...overlay, top: 0 },
  dock: {
    ...overlay,
    bottom: 0,
    width: '100%',
    maxWidth: size.content,
    padding: space.md,
    gap: space.md,
  },
});
