import fc from 'fast-check';
import { expect, it } from 'vitest';
import { type AskSubject, findAskToJoin, SAME_CROWD_M } from './asks';
import { distanceMeters } from './geo';

const onOneBlock = fc.record({
  lat: fc.integer({ min: 0, max: 200 }).map((n) => 40.72 + n / 1e5),
  lon: fc.integer({ min: 0, max: 200 }).map((n) => -74 + n / 1e5),
  lineId: fc.constant(null),
  placeId: fc.constant(null),
});

it('leaves no two question marks within 50 m, and gives every asker the nearest', () => {
  fc.assert(
    fc.property(fc.array(onOneBlock, { minLength: 10, maxLength: 30 }), (spots) => {
      const open: AskSubject[] = [];
      for (const spot of spots) {
        const nearest = Math.min(...open.map((ask) => distanceMeters(ask, spot)));
        const joined = findAskToJoin(open, spot);
        expect(joined && distanceMeters(joined, spot)).toBe(
          nearest <= SAME_CROWD_M ? nearest : undefined,
        );
        if (!joined) open.push(spot);
      }
    }),
    { seed: 5 },
  );
});

it('at one door, joins a line with its place but not with another line or a spot', () => {
  const spot = { lat: 40.72, lon: -74, lineId: null, placeId: null };
  const place = { ...spot, placeId: 'bakery' };
  const line = { ...place, lineId: 'croissants' };
  const others = [spot, { ...place, lineId: 'coffee' }, { ...spot, placeId: 'deli' }];
  expect(findAskToJoin(others, line)).toBeUndefined();
  expect(findAskToJoin([...others, place], line)).toBe(place);
  expect(findAskToJoin([spot, line], place)).toBe(line);
  expect(findAskToJoin([place, line], spot)).toBeUndefined();
});
