import { LIMITS } from '../../../../core/contract/limits';
import { type Place, PLACE_DETAILS, type PlaceDetails } from '../../../../core/contract/places';
import { isInsideCity } from '../../../../core/rules/cityLimit';
import { textLength } from '../../../../core/rules/text';
import { formatAddress } from './address';
import type { Role } from './columns';
import type { TableRow } from './csvTable';
import { kindOf } from './kinds';
import { readCoordinates, readPoint, splitLocation } from './position';
import { plainNumber, tidy, titleCase } from './tidyText';

/** Why a row is left out, in the words of the import's summary. */
export const SKIP_REASONS = {
  noName: 'no name',
  missing: 'no position',
  unreadable: 'position not in decimal degrees',
  outside: 'outside the city',
  closed: 'closed',
  misaligned: 'more cells than the header',
  notUtf8: 'not UTF-8 text; save the file as "CSV UTF-8"',
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;
export type NewPlace = Omit<Place, 'id'>;

const MAX_DETAIL_LENGTH = 500;
const CLOSED_STATUS =
  /\b(?:closed|inactive|out of business|not? ?(?:operational|operating|open|active))(?:\b|_)/i;
const NOT_OPEN = /^(?:future|false|no|n|0)$/i;
const YES = /^(?:true|yes|y|1)$/i;

export function placeOf({
  cells,
  columns,
}: Pick<TableRow, 'cells' | 'columns'>): NewPlace | SkipReason {
  const raw = (role: Role): string => cells[columns.at[role] ?? -1]?.trim() ?? '';
  const text = (role: Role): string => tidy(raw(role));

  // An unquoted separator has moved the later cells into the wrong columns.
  if (cells.slice(columns.keys.length).some((cell) => cell.trim())) return 'misaligned';

  const location = splitLocation(raw('point'));
  let position = readCoordinates(text('lat'), text('lon'));
  if (typeof position === 'string') {
    const point = readPoint(tidy(location.point || location.address));
    if (typeof point !== 'string' || columns.at.lat === undefined) position = point;
  }
  if (typeof position === 'string') return position;
  if (!isInsideCity(position)) return 'outside';
  if (CLOSED_STATUS.test(raw('status')) || NOT_OPEN.test(raw('open')) || YES.test(raw('closed'))) {
    return 'closed';
  }

  const name = clip(titleCase(text('name')), LIMITS.placeName.max);
  if (!name) return 'noName';
  const street = text('street');
  const address = formatAddress({
    houseNumber: street && raw('houseNumber'),
    street:
      street || splitLocation(raw('address')).address || (location.point ? location.address : ''),
    borough: raw('borough'),
  });
  const kind =
    columns.kindOfAll ?? kindOf(name, plainNumber(text('kind')), plainNumber(text('subkind')));
  if (`${name}${address}${kind}`.includes('\ufffd')) return 'notUtf8';
  return {
    name,
    address: clip(address, LIMITS.address.max),
    lat: position.lat,
    lon: position.lon,
    kind,
  };
}

/** The details that the file has columns for. A blank cell gives `undefined`, which clears an older value. */
export function detailsIn({ cells, columns }: TableRow): PlaceDetails {
  const details: PlaceDetails = {};
  for (const detail of PLACE_DETAILS) {
    const at = columns.at[detail];
    if (at === undefined) continue;
    // The city's restroom file quotes some values twice.
    const lines = (cells[at] ?? '')
      .replace(/^"(.*)"$/s, '$1')
      .split(/[\r\n]/)
      .map(tidy);
    details[detail] = clip(lines.filter(Boolean).join('\n'), MAX_DETAIL_LENGTH) || undefined;
  }
  return details;
}

function clip(text: string, max: number): string {
  if (text.length <= max || textLength(text) <= max) return text;
  return `${[...text]
    .slice(0, max - 1)
    .join('')
    .trimEnd()}…`;
}
