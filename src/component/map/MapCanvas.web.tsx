import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { BrowserMap, BrowserMapEvents } from '../../../web/basemap/BrowserMap';
import type { MapCanvasProps, MapHandle, MapUnavailableReason, MapViewport } from '../../types/map';
import { useTheme } from '../theme/ThemeProvider';
import { NEIGHBORHOOD_ZOOM, NO_INSETS } from './camera';
import { PlacedMarker } from './PlacedMarker.web';
import { useMarkers } from './useMarkers';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { initialCenter, initialZoom = NEIGHBORHOOD_ZOOM, insets = NO_INSETS, styleUrl } = props;
  const { scheme, colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  // Moves asked for while MapLibre is still loading decide where it opens.
  const opening = useRef({ center: initialCenter, zoom: initialZoom });
  const camera: MapHandle = map ?? {
    moveTo: (center, zoom = opening.current.zoom) => void (opening.current = { center, zoom }),
    zoomBy: (levels) => void (opening.current.zoom += levels),
  };
  useImperativeHandle(props.ref, () => camera);
  const { markers, selected, pressMarker } = useMarkers(props, viewport, camera);

  const onRest = useEffectEvent<BrowserMapEvents['onRest']>((settled) => {
    setViewport(settled);
    props.onViewportChange?.(settled);
  });
  const onPress = useEffectEvent<BrowserMapEvents['onPress']>((at) => props.onMapPress?.(at));
  const onLongPress = useEffectEvent<BrowserMapEvents['onPress']>((at) =>
    props.onMapLongPress?.(at),
  );
  const onUnavailable = useEffectEvent((why: MapUnavailableReason) => props.onUnavailable?.(why));

  useEffect(() => {
    let created: BrowserMap | undefined;
    let isMounted = true;
    import('../../../web/basemap/BrowserMap').then(
      ({ BrowserMap }) => {
        if (!isMounted || !container.current) return;
        try {
          created = new BrowserMap(container.current, opening.current, {
            onRest,
            onPress,
            onLongPress,
          });
          setMap(created);
        } catch {
          onUnavailable('no-webgl');
        }
      },
      () => onUnavailable('load-failed'),
    );
    return () => {
      isMounted = false;
      created?.remove();
    };
  }, []);

  useEffect(() => map?.setLook(scheme, styleUrl), [map, scheme, styleUrl]);
  useEffect(
    () => map?.setInsets({ top: insets.top, bottom: insets.bottom }),
    [map, insets.top, insets.bottom],
  );
  const revealSelected = useEffectEvent(() => selected && map?.reveal(selected));
  useEffect(() => void revealSelected(), [map, selected?.id, insets.bottom]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ flex: 1, isolation: 'isolate', background: colors.sunken }}
    >
      {map &&
        markers.map((marker) => (
          <PlacedMarker key={marker.id} {...marker} map={map} onPress={pressMarker} />
        ))}
    </div>
  );
}
