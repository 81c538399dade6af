import type { Permission, Unsubscribe } from './platform';

export type LocationPermission = Permission | 'approximate';

export interface Reading {
  lat: number;
  lon: number;
  /** Radius of uncertainty, in metres. */
  accuracy: number;
  /** When it was measured, by the device's clock. */
  at: number;
}

export interface Fix extends Reading {
  /** Why the fix may be off: a `weak` signal, or precise location switched off. */
  quality: 'good' | 'weak' | 'approximate';
}

export type LocationFailure = 'notAllowed' | 'servicesOff' | 'noSignal';
export type LocateResult = { ok: true; fix: Fix } | { ok: false; cause: LocationFailure };

export interface LocationAccess {
  permission(): Promise<LocationPermission>;
  /** Shows the system's prompt where it still can, including the one for precise location. */
  requestPermission(): Promise<LocationPermission>;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface DeviceLocation extends LocationAccess {
  /** For a "Turn on" button: prompts, and opens Settings when prompting cannot help. */
  enable(): Promise<LocationPermission>;
  /** The most accurate fix of the last minute. Never prompts or rejects, and gives up after 15 s. */
  locate(): Promise<LocateResult>;
  /** Follows the device, which also lets `locate` answer at once. Never prompts. */
  watch(onFix: (fix: Fix) => void, onFailure?: (cause: LocationFailure) => void): Unsubscribe;
}

/** The part that differs between phone and browser. At most one stream is open at a time. */
export interface LocationSource extends LocationAccess {
  stream(listener: {
    precise: boolean;
    onReading(reading: Reading): void;
    onFailure(cause: Exclude<LocationFailure, 'noSignal'>): void;
  }): Unsubscribe;
}
