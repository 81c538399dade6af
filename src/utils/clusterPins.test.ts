import fc from 'fast-check';
import { CITY_BBOX } from '../../core/rules/cityLimit';
import { clusterPins, MAX_ZOOM } from './clusterPins';

const pin = (id: string, lat: number, lon = -73.98) => ({ kind: 'line' as const, id, lat, lon });
const pins = fc
  .array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 60 })
  .map((spots) => spots.map(([y, x], i) => pin(`line-${i}`, 40.73 + y / 1e4, -74 + x / 1e4)));
const zooms = fc.double({ min: 5, max: 21, noNaN: true });
const seeded = { seed: 7, numRuns: 60 };

it('draws every pin exactly once, alone or in a cluster', () => {
  fc.assert(
    fc.property(pins, zooms, (items, zoom) => {
      const { singles, clusters } = clusterPins(items)(CITY_BBOX, zoom);
      const drawn = [...singles, ...clusters.flatMap(({ members }) => members)];
      expect(drawn.map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
    }),
    seeded,
  );
});

it('groups the same way whatever order the pins arrive in', () => {
  fc.assert(
    fc.property(pins, zooms, (items, zoom) => {
      const reversed = clusterPins([...items].reverse())(CITY_BBOX, zoom);
      expect(reversed).toEqual(clusterPins(items)(CITY_BBOX, zoom));
    }),
    seeded,
  );
});

it('splits neighbours at the zoom it names', () => {
  const inView = clusterPins([pin('a', 40.75), pin('b', 40.7507)]);
  const splitsAt = inView(CITY_BBOX, 12).clusters[0]!.splitsAt!;
  expect(inView(CITY_BBOX, splitsAt - 1).singles).toHaveLength(0);
  expect(inView(CITY_BBOX, splitsAt - 0.001).singles).toHaveLength(2);
});

it('never lets pins on one spot hide each other', () => {
  const inView = clusterPins([pin('a', 40.75), pin('b', 40.75)]);
  expect(inView(CITY_BBOX, 12).clusters).toMatchObject([{ splitsAt: null }]);
  expect(inView(CITY_BBOX, MAX_ZOOM + 3).clusters).toHaveLength(1);
});
