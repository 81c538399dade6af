import { CITY_BBOX } from '../../../../core/rules/cityLimit';
import { bboxContains, type Point } from '../../../../core/rules/geo';

/** A position, `missing` for empty cells and 0,0, or `unreadable` for anything else. */
export type ReadPosition = Point | 'missing' | 'unreadable';

const DEGREES = /^([-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?)\s*°?\s*([nsew])?$/i;
const PAIR =
  /^(?:point)?[\s([]*([-+]?\d+(?:[.,]\d+)?)[\s,;]+([-+]?\d+(?:[.,]\d+)?)[\s)\]]*(?:;|$)/i;
const CLOSING_PAIR = /(?:(?:multi)?point\s*)?\(\s*[-−]?\d+\.\d+[\s,]+[-−]?\d+\.\d+\s*\)$/i;

/** Reads decimal degrees, with a point or a comma. Blank and placeholder cells come in as ''. */
export function readCoordinates(latText: string, lonText: string): ReadPosition {
  if (!latText || !lonText) return 'missing';
  const lat = degrees(latText);
  const lon = degrees(lonText);
  if (lat === 0 || lon === 0) return 'missing';
  // No list of New York's places holds one in Antarctica, so the two are swapped.
  if (bboxContains(CITY_BBOX, { lat: lon, lon: lat })) return { lat: lon, lon: lat };
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : 'unreadable';
}

/** Reads `POINT (lon lat)` or a bare pair, in which New York's longitude is the negative number. */
export function readPoint(text: string): ReadPosition {
  if (!text) return 'missing';
  const [, first, second] = PAIR.exec(text.replaceAll('−', '-')) ?? [];
  if (!first || !second) return 'unreadable';
  const isLonFirst = /^point/i.test(text) || first.startsWith('-');
  return isLonFirst ? readCoordinates(second, first) : readCoordinates(first, second);
}

/** Divides a cell such as "12 Spring St⏎New York, NY 10012⏎(40.72, -73.99)". Either part may be empty. */
export function splitLocation(cell: string): { address: string; point: string } {
  const point = CLOSING_PAIR.exec(cell)?.[0] ?? '';
  const lines = cell.slice(0, cell.length - point.length).split(/[\r\n]+/);
  return { address: lines.filter((line) => line.trim()).join(', '), point };
}

function degrees(text: string): number {
  const [, number, side = ''] = DEGREES.exec(text.replace(/^[−–]/, '-')) ?? [];
  const value = Number(number?.replace(',', '.'));
  // Six decimals are 11 cm, and make ids independent of how many digits an export kept.
  return Math.round((/[sw]/i.test(side) ? -Math.abs(value) : value) * 1e6) / 1e6;
}
