import { tmpdir } from 'node:os';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { scratchFiles } from '../testing/files';
import type { NamedColumns } from './columns';
import { readPlaces } from './readPlaces';

const file = scratchFiles();
const read = (content: string | Buffer, columns?: NamedColumns) =>
  readPlaces(file(content), [], { columns });
const namesIn = async (content: string) => (await read(content)).places.map(({ name }) => name);

const CLEAN = `name,address,kind,latitude,longitude
Café Quill,12 Spring St,Bakery,40.7221,-73.9951
"Odd, Even & Co",3 Main St,Deli,40.7032,-73.9906
`;
const SEMICOLONS = `name;address;kind;latitude;longitude
Café Quill;12 Spring St;Bakery;40,7221;-73,9951
Odd, Even & Co;3 Main St;Deli;40,7032;-73,9906
`;

describe('the form of a file', () => {
  it('reads names, addresses, kinds and positions', async () => {
    expect((await read(CLEAN)).places).toMatchObject([
      { name: 'Café Quill', address: '12 Spring St', kind: 'bakery', lat: 40.7221, lon: -73.9951 },
      { name: 'Odd, Even & Co', address: '3 Main St', kind: 'deli', lat: 40.7032, lon: -73.9906 },
    ]);
  });

  it.each<[string, string | Buffer]>([
    ['gzip', gzipSync(CLEAN)],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['semicolons and decimal commas', SEMICOLONS],
    ['tabs', SEMICOLONS.replaceAll(';', '\t')],
    ['bars', SEMICOLONS.replaceAll(';', '|')],
    ['spaces round the separators', SEMICOLONS.replaceAll(';', ' ; ')],
    ['other headers', CLEAN.replace(/.*/, ' Place Name ,ADDRESS,Category,Lat (WGS84),LNG')],
    ['blank rows', `\n${CLEAN.replaceAll('\n', '\n\n,,,,\n')}`],
    ['a title', `Places, by name\nExported on Monday\n\n${SEMICOLONS}`],
    ['a repeated header', CLEAN + CLEAN],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['compass points', CLEAN.replace('40.7221,-73.9951', '40.7221° N,73.9951° W')],
    ['latitude and longitude swapped', CLEAN.replace('latitude,longitude', 'longitude,latitude')],
    ...['address', 'Location 1'].map((header): [string, string] => [
      `the position on the last line of ${header}`,
      CLEAN.replace('address,kind,latitude,longitude', `${header},kind`).replace(
        /,(\d+ \w+ St),(\w+),(.*),(.*)/g,
        ',"$1\n($3, $4)",$2',
      ),
    ]),
    [
      'a point column',
      CLEAN.replace('latitude,longitude', 'the_geom').replace(/(40\.\d+),(.*)/g, 'POINT ($2 $1)'),
    ],
    [
      'a column of pairs',
      CLEAN.replace('latitude,longitude', 'location').replace(/(40\.\d+),(.*)/g, '"($1, $2)"'),
    ],
  ])('gives the same places with %s', async (_, content) => {
    const { places, skipped } = await read(content);
    expect(places).toEqual((await read(CLEAN)).places);
    expect(skipped.size).toBe(0);
  });

  it('takes the columns that flags name', async () => {
    const content = 'name,Laden,Breite,Länge\n17,Quill,40.72,-73.99\n';
    const { places } = await read(content, { name: 'laden', lat: 'Breite', lon: 'Länge' });
    expect(places).toMatchObject([{ name: 'Quill', lat: 40.72, lon: -73.99 }]);
    await expect(read(content, { name: 'Shop' })).rejects.toThrow('no "Shop" column');
  });

  it('takes the venue, not the title, from a list of events', async () => {
    const content = 'title,start date,location,coordinates\nYoga,05/01,Quill Lawn,"40.78, -73.96"';
    expect(await namesIn(content)).toEqual(['Quill Lawn']);
  });

  it('keeps a quote inside a name', async () => {
    expect(await namesIn('name,lat,lon\nThe 12" Pie,40.72,-73.99')).toEqual(['The 12" Pie']);
  });

  it.each<[string, string | Buffer]>([
    ['it is empty', ''],
    ['no position column (its columns are name, phone)', 'name,phone\nQuill,555'],
    ['name their columns with --lat', 'name,address\nQuill,12 Spring St'],
    ['no name column', 'shop,lat,lon\nQuill,40.72,-73.99'],
    ['not a text file', Buffer.from([0x50, 0x4b, 3, 4, 0, 0, 8])],
    ['cut short', gzipSync(CLEAN).subarray(0, -12)],
    ['not valid CSV', `${CLEAN}"Quill,1 Main St,Deli,40.7,-73.9\n`],
    ['a quote in row 2 is never closed', CLEAN.replace('Café', '"Café')],
    ['not decimal degrees', 'name,x,y\nQuill,987654,201234'],
    ['more cells than its header', 'name,lat,lon\nQuill,40,72,-73,99'],
  ])('refuses a file with the cause: %s', async (cause, content) => {
    await expect(read(content)).rejects.toThrow(cause);
  });

  it('refuses what is not a file', async () => {
    await expect(readPlaces(`${file('')}.gone`, [])).rejects.toThrow('no such file');
    await expect(readPlaces(tmpdir(), [])).rejects.toThrow('folder');
  });
});

describe('rows', () => {
  it('counts the rows it skips by reason', async () => {
    const rows = [
      'name,status,lat,lon',
      'Open Door,Operational,40.72,-73.99',
      'Null Island,,0,0',
      'Nowhere,,,',
      'Newark,,40.73,-74.17',
      'Shut,Not Operational,40.72,-73.99',
      'Being Built,Closed for Construction,40.72,-73.99',
      'N/A,,40.72,-73.99',
      'Vague,,north,west',
      'Odd, Even,,40.72,-73.99',
      'Café,,40.72,-73.99',
    ];
    const { places, skipped } = await read(Buffer.from(rows.join('\n'), 'latin1'));
    expect(places).toMatchObject([{ name: 'Open Door' }]);
    expect(Object.fromEntries(skipped)).toEqual({
      missing: { count: 2, firstRow: 3 },
      outside: { count: 1, firstRow: 5 },
      closed: { count: 2, firstRow: 6 },
      noName: { count: 1, firstRow: 8 },
      unreadable: { count: 1, firstRow: 9 },
      misaligned: { count: 1, firstRow: 10 },
      notUtf8: { count: 1, firstRow: 11 },
    });
  });

  it.each([
    ["MCNALLY'S BAR AND GRILL", "McNally's Bar and Grill"],
    ["O'HARA'S NYC BBQ", "O'Hara's NYC BBQ"],
    ['THE  3RD\u00a0ST CAFÉ', 'The 3rd St Café'],
    ['QUILL\u0092S', 'Quill’s'],
    ['iQuill deLuxe', 'iQuill deLuxe'],
    ['NOT JUST QUILLS', 'Not Just Quills'],
  ])('presents the name %s as %s', async (raw, shown) => {
    expect(await namesIn(`name,lat,lon\n${raw},40.72,-73.99`)).toEqual([shown]);
  });

  it.each([
    ['351,WEST   52 STREET,Manhattan', '351 West 52nd Street, Manhattan'],
    ['13621,MAIN ST ###,QUEENS', '136-21 Main St, Queens'],
    ['25.0,AVENUE B,1', '25 Avenue B, Manhattan'],
    ['"1,007",PARK AVE,2.0', '1007 Park Ave, Bronx'],
    ['201,EAST 49th STREET,', '201 East 49th Street'],
    ['NKA,OCEAN PKWY,KINGS', 'Ocean Pkwy, Brooklyn'],
    ['000,BROADWAY,0', 'Broadway'],
    ['12,N/A,Bronx', expect.stringMatching(/^Near \w/)],
  ])('presents the address %s', async (raw, address) => {
    const { places } = await read(`dba,building,street,boro,lat,lon\nQuill,${raw},40.72,-73.99`);
    expect(places).toMatchObject([{ address }]);
  });

  it.each([
    ['cuisine', 'Bagels/Pretzels', 'bagels, pretzels'],
    ['cuisine', 'Not Listed/Not Applicable', ''],
    ['Restroom Type', '', 'restroom'],
    ['GTFS Stop ID', 'A01', 'station'],
    ['FACILITY TYPE,FACILITY DOMAINS', '3.0,4.0', 'museum'],
  ])('takes the kind from %s', async (header, cells, kind) => {
    const { places } = await read(`name,${header},lat,lon\nQuill,${cells},40.72,-73.99`);
    expect(places).toMatchObject([{ kind }]);
  });
});

describe('folding', () => {
  const HEADER = 'name,address,kind,lat,lon\n';
  const FIRST = `${HEADER}Quill's Deli & Grocery,10 Main St,,40.7200,-73.99\n`;

  // 0.0001 degrees of latitude are 11 m.
  it.each([
    ['QUILLS DELICATESSEN AND GROCERY INC,10 MAIN STREET,,40.7211', 0],
    ["Quill's Deli & Grocery #12,,,40.7207", 0],
    ["Quill's Deli & Grocery,2 Side St,,40.7201", 0],
    ["Quill's,10 Main St,,40.7203", 0],
    ["Quill's Grocery Restaurant,10 Main St,,40.7203", 0],
    ["Quill's Deli & Grocery,31 Main St,,40.7205", 1],
    ["Quill's Deli & Grocery,10 Main St,,40.7300", 1],
    ["Quill's Pizza,10 Main St,,40.7200", 1],
    ["Quill's Deli & Grocery,,restroom,40.7200", 1],
  ])('after a first file, %s adds %i', async (row, added) => {
    const { places } = await read(FIRST);
    const second = await readPlaces(file(`${HEADER}${row},-73.99`), places);
    expect([second.places.length, second.alreadyKnown]).toEqual([added, 1 - added]);
  });

  it('folds repeats within a file, and finds nothing new the second time', async () => {
    const path = file(
      `${FIRST}QUILLS DELI & GROCERY,,,40.7201,-73.99\nQuill's,10 Main St,,40.72,-73.99`,
    );
    const first = await readPlaces(path, []);
    expect([first.places.length, first.repeated]).toEqual([2, 1]);
    expect(await readPlaces(path, first.places)).toMatchObject({ places: [], alreadyKnown: 3 });
  });
});
