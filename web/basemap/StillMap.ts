import type { Point } from '../../core/rules/geo';
import { NO_INSETS } from '../../src/component/map/camera';
import { regionAround, viewportOf } from '../../src/component/map/region';
import type { MapHandle, MapInsets, MapViewport } from '../../src/types/map';
import type { MarkerSheet, View } from './MarkerSheet';

interface Size {
  width: number;
  height: number;
}

export function viewportIn({ width, height }: Size, { center, zoom }: View): MapViewport {
  const frame = { width, height, insets: NO_INSETS };
  return viewportOf(regionAround(center, zoom, frame), frame);
}

/** Holds the pins in their places while MapLibre loads, which takes longer than all the rest. */
export class StillMap implements MapHandle {
  private insets = NO_INSETS;
  private readonly size: Size;

  constructor(
    private readonly container: HTMLElement,
    private readonly sheet: MarkerSheet,
    /** Where MapLibre is to open. */
    public view: View,
    private readonly onRest: (viewport: MapViewport) => void,
  ) {
    this.size = { width: container.clientWidth, height: container.clientHeight };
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
    if (this.size.width === 0) return;
    this.onRest(viewportIn(this.size, view));
  }
}
