import type { Point } from '../../core/rules/geo';
import { NO_INSETS } from '../../src/component/map/camera';
import { regionAround, viewportOf } from '../../src/component/map/region';
import type { MapHandle, MapInsets, MapViewport } from '../../src/types/map';
import type { MarkerSheet, View } from './MarkerSheet';

/** Holds the pins in their places while MapLibre loads, which takes longer than all the rest. */
export class StillMap implements MapHandle {
  private insets = NO_INSETS;
  private readonly frame;

  constructor(
    private readonly container: HTMLElement,
    private readonly sheet: MarkerSheet,
    /** Where MapLibre is to open. */
    public view: View,
    private readonly onRest: (viewport: MapViewport) => void,
  ) {
    const { clientWidth: width, clientHeight: height } = container;
    this.frame = { width, height, insets: NO_INSETS };
    container.append(sheet.element);
    this.show(view);
  }

  setInsets(insets: MapInsets): void {
    this.insets = insets;
  }

  /** Centres the point between the insets, as the real map does. */
  moveTo({ lat, lon }: Point, zoom = this.view.zoom): void {
    const shift = (this.insets.top - this.insets.bottom) / 2;
    const perPixel = regionAround({ lat, lon }, zoom, { width: 1, height: 1, insets: NO_INSETS });
    this.show({ center: { lat: lat + shift * perPixel.latitudeDelta, lon }, zoom });
  }

  zoomBy(levels: number): void {
    this.show({ ...this.view, zoom: this.view.zoom + levels });
  }

  /** Runs what moves the pins to the real map. Moving an element drops its focus and any press on it. */
  async handOver(move: () => void): Promise<void> {
    while (this.container.matches(':active')) await new Promise(requestAnimationFrame);
    const focused = document.activeElement;
    move();
    if (focused instanceof HTMLElement) focused.focus({ preventScroll: true });
  }

  private show(view: View): void {
    this.view = view;
    this.sheet.show(view);
    // A screen under another one has no size.
    if (this.frame.width === 0) return;
    this.onRest(viewportOf(regionAround(view.center, view.zoom, this.frame), this.frame));
  }
}
