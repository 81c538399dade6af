import { toXY, type XY } from './plane';

// The grid of 1811, in metres from Fifth Avenue and 14th Street, as the bus stops on it measure it.
const ORIGIN = toXY([-73.9936, 40.736]);
const TILT = (29 * Math.PI) / 180;
const LAST_STREET = 109;

/** How far uptown the wide streets lie. The streets between them are evenly spaced. */
const MEASURED: [street: number, uptown: number][] = [
  [1, -1000],
  [8, -475],
  [14, 0],
  [23, 702],
  [34, 1579],
  [42, 2218],
  [57, 3422],
  [72, 4628],
  [79, 5205],
  [86, 5782],
  [96, 6588],
  [110, 7725],
];

/** How far east each avenue lies. Twelfth stands in for Riverside Drive, and A for York Avenue. */
const AVENUES = {
  12: -1872,
  11: -1690,
  10: -1410,
  9: -1138,
  8: -860,
  7: -586,
  6: -310,
  5: 0,
  madison: 155,
  park: 310,
  lexington: 465,
  3: 620,
  2: 835,
  1: 1065,
  a: 1282,
  b: 1505,
  c: 1725,
  d: 1940,
};

type Avenue = keyof typeof AVENUES;
type Stretch = [firstStreet: number, lastStreet: number, west: Avenue, east: Avenue];

const STREETS: Stretch[] = [
  [2, 7, 3, 'd'],
  [8, 8, 6, 3],
  [9, 13, 6, 'd'],
  [14, 58, 12, 1],
  [59, 59, 12, 8],
  [54, 92, 1, 'a'],
  [60, 71, 11, 8],
  [72, LAST_STREET, 12, 8],
  [59, LAST_STREET, 5, 1],
];

const BUILT_OVER: Stretch[] = [
  [5, 5, 1, 'a'], // Village View
  [31, 32, 12, 10], // Hudson Yards
  [32, 32, 9, 7], // Penn Station
  [31, 32, 2, 1], // Kips Bay Towers
  [35, 39, 12, 11], // Javits Center
  [43, 44, 'madison', 'lexington'], // Grand Central
  [61, 64, 11, 10], // Amsterdam Houses
  [61, 61, 10, 9], // Fordham
  [63, 64, 10, 9], // Lincoln Center
  [67, 69, 11, 10], // Lincoln Towers
  [78, 80, 9, 8], // American Museum of Natural History
  [98, 99, 10, 8], // Park West Village
  [98, 103, 3, 2], // Washington Houses
  [101, 103, 10, 9], // Douglass Houses
];

function uptownOf(street: number): number {
  const next = MEASURED.findIndex(([measured]) => measured >= street);
  const [[low, from] = [0, 0], [high, to] = [0, 0]] = MEASURED.slice(next - 1);
  return from + ((to - from) * (street - low)) / (high - low);
}

const onGrid = (east: number, uptown: number): XY => [
  ORIGIN[0] + east * Math.cos(TILT) + uptown * Math.sin(TILT),
  ORIGIN[1] - east * Math.sin(TILT) + uptown * Math.cos(TILT),
];

/** Manhattan's numbered streets below 110th and West End Avenue, a block at a time. */
export function gridBlocks(): { name: string; line: [XY, XY] }[] {
  const avenues = Object.values(AVENUES).sort((a, b) => a - b);
  const blocks = [];
  for (let street = 1; street <= LAST_STREET; street++) {
    for (const [index, west] of avenues.entries()) {
      const east = avenues[index + 1] ?? Infinity;
      const covers = ([first, last, from, to]: Stretch): boolean =>
        street >= first && street <= last && west >= AVENUES[from] && east <= AVENUES[to];
      if (!STREETS.some(covers) || BUILT_OVER.some(covers)) continue;
      const line: [XY, XY] = [onGrid(west, uptownOf(street)), onGrid(east, uptownOf(street))];
      blocks.push({ name: `${west < 0 ? 'W' : 'E'} ${street} St`, line });
    }
  }
  for (let street = 59; street < 106; street++) {
    const line: [XY, XY] = [
      onGrid(AVENUES[11], uptownOf(street)),
      onGrid(AVENUES[11], uptownOf(street + 1)),
    ];
    blocks.push({ name: 'West End Av', line });
  }
  return blocks;
}
