import fc from 'fast-check';
import { CITY_BBOX } from '../../core/rules/cityLimit';
import { CLUSTER_ROOM, clusterLevel, clusterPins } from './clusterPins';
import { eastward, MAX_ZOOM, southward, WORLD_WIDTH } from './zoom';

const pin = (id: string, lat: number, lon = -73.98) => ({ kind: 'line' as const, id, lat, lon });
const pins = fc
  .array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 60 })
  .map((spots) => spots.map(([y, x], i) => pin(`line-${i}`, 40.73 + y / 1e4, -74 + x / 1e4)));
const zooms = fc.double({ min: 5, max: 21, noNaN: true });
const seeded = { seed: 7, numRuns: 60 };
const drawnAt = (items: ReturnType<typeof pin>[], zoom: number) =>
  clusterPins(items, clusterLevel(zoom))(CITY_BBOX);

it('draws every pin exactly once, alone or in a cluster', () => {
  fc.assert(
    fc.property(pins, zooms, (items, zoom) => {
      const { singles, clusters } = drawnAt(items, zoom);
      const drawn = [...singles, ...clusters.flatMap(({ members }) => members)];
      expect(drawn.map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
    }),
    seeded,
  );
});

it('leaves room for a plate around everything that it draws', () => {
  fc.assert(
    fc.property(pins, fc.integer({ min: 11, max: 15 }), (items, zoom) => {
      const { singles, clusters } = drawnAt(items, zoom);
      const scale = WORLD_WIDTH * 2 ** zoom;
      const covered = [...singles, ...clusters].filter((a, _index, drawn) =>
        drawn.some(
          (b) =>
            a !== b &&
            Math.abs(eastward(a.lon) - eastward(b.lon)) * scale < CLUSTER_ROOM.width &&
            Math.abs(southward(a.lat) - southward(b.lat)) * scale < CLUSTER_ROOM.height,
        ),
      );
      expect(covered).toEqual([]);
    }),
    seeded,
  );
});

it('groups the same way whatever order the pins arrive in', () => {
  fc.assert(
    fc.property(pins, zooms, (items, zoom) => {
      const reversed = drawnAt([...items].reverse(), zoom);
      expect(reversed).toEqual(drawnAt(items, zoom));
    }),
    seeded,
  );
});

it('splits a cluster at the zoom it names, and no sooner', () => {
  fc.assert(
    fc.property(pins, zooms, (items, zoom) => {
      for (const { members, splitsAt } of drawnAt(items, zoom).clusters) {
        const lastWhole = drawnAt(members, (splitsAt ?? Infinity) - 1);
        expect(lastWhole.clusters).toMatchObject([{ members }]);
        if (!splitsAt) continue;
        const { singles, clusters } = drawnAt(members, splitsAt - 0.001);
        expect(singles.length + clusters.length).toBeGreaterThan(1);
      }
    }),
    seeded,
  );
});

it('never lets pins on one spot hide each other', () => {
  const stacked = [pin('a', 40.75), pin('b', 40.75)];
  expect(drawnAt(stacked, 12).clusters).toMatchObject([{ splitsAt: null }]);
  expect(drawnAt(stacked, MAX_ZOOM + 3).clusters).toHaveLength(1);
});
