import { AttributionControl, type LngLat, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { Point } from '../../core/rules/geo';
import { MOVE_MS, NO_INSETS } from '../../src/component/map/camera';
import type { Theme } from '../../src/component/theme/theme';
import type { MapHandle, MapInsets, MapViewport } from '../../src/types/map';
import { MAX_ZOOM, MIN_ZOOM } from '../../src/utils/zoom';
import { BASE_MAP_BBOX } from './extent';
import type { MarkerSheet, View } from './MarkerSheet';
import { baseMapStyle } from './style';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

setWorkerUrl(workerUrl);

/** The room kept between a revealed pin's centre and whatever covers the map. */
const REVEAL_MARGIN = 52;

export interface BrowserMapEvents {
  onRest(viewport: MapViewport): void;
  onPress(at: Point): void;
  onLongPress(at: Point): void;
}

const pointOf = ({ lat, lng }: LngLat): Point => ({ lat, lon: lng });

function reportPresses(map: MapLibre, events: BrowserMapEvents): void {
  // Some browsers follow a held finger with a click.
  let wasHeld = false;
  map.on('touchstart', () => (wasHeld = false));
  map.on('contextmenu', ({ lngLat, originalEvent }) => {
    // MapLibre makes up the event for a held finger; a right click is the browser's own.
    wasHeld = !originalEvent.isTrusted;
    events.onLongPress(pointOf(lngLat));
  });
  map.on('click', ({ lngLat, originalEvent }) => {
    if (!wasHeld && originalEvent.target === map.getCanvas()) events.onPress(pointOf(lngLat));
    wasHeld = false;
  });
}

function carry(map: MapLibre, sheet: MarkerSheet): void {
  // Beside the canvas, a drag that starts on a marker moves the map. It must not select text too.
  map.getCanvasContainer().append(sheet.element);
  sheet.element.addEventListener('mousedown', (event) => event.preventDefault());
  const follow = (): void => sheet.show({ center: pointOf(map.getCenter()), zoom: map.getZoom() });
  map.on('move', follow);
  follow();
}

/** Everything that needs MapLibre, so that it loads as a chunk of its own. Throws without WebGL2. */
export class BrowserMap implements MapHandle {
  private readonly map: MapLibre;
  private insets = NO_INSETS;

  constructor(
    private readonly container: HTMLElement,
    sheet: MarkerSheet,
    opening: View,
    events: BrowserMapEvents,
  ) {
    const map = new MapLibre({
      container,
      ...opening,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: BASE_MAP_BBOX,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
    });
    this.map = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.addControl(new AttributionControl({ compact: false }), 'bottom-left');

    carry(map, sheet);

    // A screen under another one has no size, and what it would show then means nothing.
    const rest = (): void => void (container.clientWidth > 0 && events.onRest(this.viewport()));
    map.on('moveend', rest);
    reportPresses(map, events);
    map.on('sourcedata', ({ tile }) => tile && (container.dataset.hasTiles = 'true'));
    // Lets a screenshot wait until everything is drawn.
    map.on('idle', () => (container.dataset.idle = 'true'));
    map.on('render', () => delete container.dataset.idle);
    events.onRest(this.viewport());
  }

  setLook(scheme: Theme['scheme'], styleUrl?: string | null): void {
    this.container.dataset.scheme = scheme;
    this.map.setStyle(styleUrl ?? baseMapStyle(scheme));
    if (!styleUrl) return;
    // Offline, or with a wrong address, the bundled map is better than none.
    void this.map.once(
      'error',
      () => this.map.getStyle() ?? this.map.setStyle(baseMapStyle(scheme)),
    );
  }

  setInsets(insets: MapInsets): void {
    this.insets = insets;
    this.container.style.setProperty('--covered-bottom', `${insets.bottom}px`);
  }

  moveTo(center: Point, zoom = this.map.getZoom()): void {
    this.map.easeTo({ center, zoom, offset: [0, this.centerShift()], duration: MOVE_MS });
  }

  zoomBy(levels: number): void {
    this.moveTo(this.viewport().center, this.map.getZoom() + levels);
  }

  /** Pans no further than it takes to bring a point clear of the edges and the insets. */
  reveal(point: Point): void {
    if (this.map.isMoving()) return void this.map.once('moveend', () => this.reveal(point));
    const { x, y } = this.map.project(point);
    const { clientWidth: width, clientHeight: height } = this.container;
    const beyond = (at: number, from: number, to: number): number =>
      at - Math.min(Math.max(at, from + REVEAL_MARGIN), to - REVEAL_MARGIN);
    const across = beyond(x, 0, width);
    const down = beyond(y, this.insets.top, height - this.insets.bottom);
    if (width > 0 && (across || down)) this.map.panBy([across, down], { duration: MOVE_MS });
  }

  remove(): void {
    this.map.remove();
  }

  private centerShift(): number {
    return (this.insets.top - this.insets.bottom) / 2;
  }

  private viewport(): MapViewport {
    const { map } = this;
    const bounds = map.getBounds();
    const { x, y } = map.project(map.getCenter());
    return {
      bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      center: pointOf(map.unproject([x, y + this.centerShift()])),
      zoom: map.getZoom(),
    };
  }
}
