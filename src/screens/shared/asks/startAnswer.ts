import type { Ask } from '../../../../core/contract/asks';
import { navigationRef } from '../navigationRef';

/** Opens the form that answers an ask: a report where it has a line, and otherwise a new line. */
export function startAnswer(ask: Ask): void {
  const { lineId, placeId, placeName, placeKind, address, lat, lon } = ask;
  if (lineId) return navigationRef.navigate('ReportWait', { lineId });
  const where =
    placeId && placeName
      ? { place: { id: placeId, name: placeName, address, lat, lon, kind: placeKind ?? '' } }
      : { point: { lat, lon } };
  navigationRef.navigate('NewLine', { ...where, ask });
}
