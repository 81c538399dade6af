import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CITY_BBOX, isInsideCity } from './cityLimit';
import { bboxAround, bboxContains, distanceMeters } from './geo';

const region = fc.record({
  lat: fc.integer({ min: 40_300_000, max: 41_100_000 }).map((n) => n / 1e6),
  lon: fc.integer({ min: -74_400_000, max: -73_500_000 }).map((n) => n / 1e6),
});

it('measures a degree of latitude, and a degree of longitude in the city', () => {
  expect(distanceMeters({ lat: 40, lon: -74 }, { lat: 41, lon: -74 })).toBeCloseTo(111_195, 0);
  expect(distanceMeters({ lat: 40.7, lon: -74 }, { lat: 40.7, lon: -73 })).toBeCloseTo(84_300, -1);
});

it('draws a box that holds every point in reach', () => {
  fc.assert(
    fc.property(region, region, (centre, far) => {
      const near = {
        lat: centre.lat + (far.lat - centre.lat) / 30,
        lon: centre.lon + (far.lon - centre.lon) / 30,
      };
      expect(bboxContains(bboxAround(centre, distanceMeters(centre, near)), near)).toBe(true);
    }),
    { seed: 5 },
  );
});

it.each([
  ['Times Square', 40.758, -73.9855, true],
  ['Tottenville', 40.5126, -74.2519, true],
  ['the Statue of Liberty', 40.6892, -74.0445, true],
  ['Rockaway Beach', 40.586, -73.8116, true],
  ['Hoboken Terminal', 40.7349, -74.029, false],
  ['Yonkers', 40.9312, -73.8988, false],
  ['Valley Stream', 40.6643, -73.7085, false],
])('%s (%f, %f) is inside the city: %s', (_, lat, lon, isInside) => {
  expect(isInsideCity({ lat, lon })).toBe(isInside);
});

it("keeps the whole city inside the city's box", () => {
  fc.assert(
    fc.property(region, (point) => !isInsideCity(point) || bboxContains(CITY_BBOX, point)),
    { seed: 5, numRuns: 2000 },
  );
});
