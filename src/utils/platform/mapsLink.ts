import { Platform } from 'react-native';
import type { Point } from '../../../core/rules/geo';

/** The address that shows a place in the device's own maps app. */
export function mapsLink({ lat, lon }: Point, name: string): string {
  const at = `${lat},${lon}`;
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${at}&q=${encodeURIComponent(name)}`,
    // Android reads the label from between brackets, so the name can hold none.
    android: `geo:0,0?q=${at}(${encodeURIComponent(name.replace(/[()]/g, ''))})`,
    default: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(at)}`,
  });
}
