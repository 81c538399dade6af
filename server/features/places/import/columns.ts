import { ImportError } from './importError';

/** Headers by role, best first, in lower case without spaces or punctuation. */
const HEADERS = {
  name:
    'dba dbaname facilityname featurename stopname name placename businessname restaurantname ' +
    'storename stationname sitename venuename locationname venue place business restaurant title',
  lat: 'latitude lat gtfslatitude stoplat y',
  lon: 'longitude lon lng long gtfslongitude stoplon x',
  point:
    'thegeom georeference geometry geom wkt point coordinates coords latlon latlng latlong ' +
    'position locationpoint location1 location',
  houseNumber: 'building streetnumber housenumber addressnumber number',
  street: 'street streetname',
  address: 'address streetaddress fulladdress addressline1 address1 addr',
  borough: 'boro borough boroughcode county',
  kind: 'cuisinedescription cuisine kind category facilitytype type',
  subkind: 'facilitydomains',
  status: 'status businessstatus operatingstatus',
  open: 'open isopen active',
  closed: 'closed isclosed permanentlyclosed',
  hours: 'hoursofoperation openinghours hours',
  accessibility: 'accessibility',
  changingTable: 'changingstations changingstation changingtable',
};

export type Role = keyof typeof HEADERS;

/** The headers that the user named with flags. */
export type NamedColumns = Partial<
  Record<'name' | 'lat' | 'lon' | 'point' | 'address' | 'kind', string>
>;

export interface Columns {
  readonly at: Partial<Record<Role, number>>;
  /** Every header, in the form in which headers are compared. */
  readonly keys: readonly string[];
  /** Set when the headers show that every row is one kind of place. */
  readonly kindOfAll: string | undefined;
}

const KIND_BY_HEADER = {
  restroomtype: 'restroom',
  changingstations: 'restroom',
  gtfsstopid: 'station',
  establishmenttype: 'grocery',
};

/** "Latitude (WGS84)" and " latitude" are both `latitude`. */
function keyOf(header: string): string {
  return header.toLowerCase().replace(/(?<=\S\s*)[([].*|[^\p{L}\p{N}]/gu, '');
}

/** Takes a row for the header, or says what it lacks to be one. */
export function recogniseColumns(row: readonly string[], named: NamedColumns): Columns | string[] {
  const keys = row.map(keyOf);
  const find = (wanted: string[]): number | undefined =>
    wanted.map((key) => keys.indexOf(key)).find((index) => index >= 0);
  const at: Columns['at'] = {};
  for (const [role, headers] of Object.entries(HEADERS))
    at[role as Role] = find(headers.split(' '));

  // In a list of events the title names the event, and the location names the place.
  if (keys[at.name ?? -1] === 'title' && keys.some((key) => key.startsWith('start'))) {
    at.name = find(['location']);
  }
  if (named.point) at.lat = at.lon = undefined;
  if (named.address) at.street = undefined;

  const lacks: string[] = [];
  for (const [role, header] of Object.entries(named)) {
    const asWritten = row.findIndex((cell) => cell.trim() === header);
    at[role as Role] = asWritten >= 0 ? asWritten : find([keyOf(header)]);
    if (at[role as Role] === undefined) lacks.push(`"${header}"`);
  }
  if (at.point === at.name) at.point = undefined;
  if (lacks.length > 0) return lacks;

  if (at.name === undefined) lacks.push('name');
  const hasCoordinates = at.lat !== undefined && at.lon !== undefined;
  // Older portal exports end an address with its position.
  if (!hasCoordinates) at.point ??= at.address;
  if (!hasCoordinates && at.point === undefined) lacks.push('position');
  if (lacks.length > 0) return lacks;

  const telling = named.kind
    ? undefined
    : Object.entries(KIND_BY_HEADER).find(([key]) => keys.includes(key));
  return { at, keys, kindOfAll: telling?.[1] };
}

export function missingColumnsError(header: readonly string[], lacks: string[]): ImportError {
  const shown = header
    .filter(Boolean)
    .slice(0, 30)
    .join(', ')
    .replace(/\p{Cc}/gu, ' ')
    .slice(0, 400);
  return new ImportError(
    `it has no ${lacks.join(' or ')} column (its columns are ${shown}); ` +
      'name the columns with --name and either --lat and --lon or --point',
  );
}
