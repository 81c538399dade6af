import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { Dimensions } from 'react-native';
import type { BrowserMap, BrowserMapEvents } from '../../../web/basemap/BrowserMap';
import { MarkerSheet } from '../../../web/basemap/MarkerSheet';
import { StillMap, viewportIn } from '../../../web/basemap/StillMap';
import type { MapCanvasProps, MapHandle, MapUnavailableReason } from '../../types/map';
import { useTheme } from '../theme/ThemeProvider';
import { NO_INSETS, ZOOM } from './camera';
import { MarkerList } from './MarkerList.web';
import { OVERSCAN, useMarkers } from './useMarkers';

/** Only for the first render, before there is an element to measure. */
const NO_CAMERA: MapHandle = { moveTo() {}, zoomBy() {} };

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { initialCenter, initialZoom = ZOOM.neighborhood, insets = NO_INSETS, styleUrl } = props;
  const { scheme, colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [opening] = useState({ center: initialCenter, zoom: initialZoom });
  const [sheet] = useState(() => new MarkerSheet(opening));
  const [still, setStill] = useState<StillMap | null>(null);
  const [map, setMap] = useState<BrowserMap>();
  // The window stands in for the map until that is measured, so the first render has its pins.
  const [viewport, setViewport] = useState(() => viewportIn(Dimensions.get('window'), opening));

  const surface = map ?? still;
  const camera = surface ?? NO_CAMERA;
  useImperativeHandle(props.ref, () => camera);
  // Set once the first pins are drawn. MapLibre and the pins out of sight wait for that.
  const drawn = useDeferredValue(still);
  // Later pins are deferred, so that React draws them in slices, between the frames of a drag.
  const { markers, selected, pressMarker } = useMarkers(
    { ...props, lines: useDeferredValue(props.lines) },
    useDeferredValue(viewport),
    camera,
    drawn ? OVERSCAN : 0,
  );

  const onRest = useEffectEvent<BrowserMapEvents['onRest']>((settled) => {
    setViewport(settled);
    props.onViewportChange?.(settled);
  });
  const onPress = useEffectEvent<BrowserMapEvents['onPress']>((at) => props.onMapPress?.(at));
  const onLongPress = useEffectEvent<BrowserMapEvents['onPress']>((at) =>
    props.onMapLongPress?.(at),
  );
  const onUnavailable = useEffectEvent((why: MapUnavailableReason) => props.onUnavailable?.(why));

  useLayoutEffect(() => container.current?.append(sheet.element), [sheet]);
  useEffect(() => {
    if (container.current) setStill(new StillMap(container.current, sheet, opening, onRest));
  }, [sheet, opening]);

  useEffect(() => {
    if (!drawn) return undefined;
    let created: BrowserMap | undefined;
    let isMounted = true;
    import('../../../web/basemap/BrowserMap').then(
      ({ BrowserMap }) =>
        drawn.handOver(() => {
          if (!isMounted || !container.current) return;
          try {
            created = new BrowserMap(container.current, sheet, drawn.view, {
              onRest,
              onPress,
              onLongPress,
            });
            setMap(created);
          } catch {
            onUnavailable('no-webgl');
          }
        }),
      () => onUnavailable('load-failed'),
    );
    return () => {
      isMounted = false;
      created?.remove();
    };
  }, [sheet, drawn]);

  useEffect(() => map?.setLook(scheme, styleUrl), [map, scheme, styleUrl]);
  useEffect(
    () => surface?.setInsets({ top: insets.top, bottom: insets.bottom }),
    [surface, insets.top, insets.bottom],
  );
  const revealSelected = useEffectEvent(() => selected && map?.reveal(selected));
  useEffect(() => void revealSelected(), [map, selected?.id, insets.bottom]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{
        flex: 1,
        position: 'relative',
        overflow: 'hidden',
        isolation: 'isolate',
        background: colors.sunken,
      }}
    >
      {createPortal(<MarkerList markers={markers} onPress={pressMarker} />, sheet.element)}
    </div>
  );
}
