import fc from 'fast-check';
import type { Itinerary, Stop } from '../../core/contract/itineraries';
import { applyEdit, type ItineraryEdit } from './itineraryEdit';

const stopOf = (targetId: string, plannedAt: string | null = null): Stop => ({
  targetType: 'line',
  targetId,
  order: 0,
  plannedAt,
  checkedIn: false,
});

const start: Itinerary = {
  id: 'plan',
  name: 'Day out',
  date: '2027-03-13',
  version: 1,
  stops: [stopOf('a', '2027-03-13T15:30:00.000Z'), stopOf('b'), stopOf('c')],
};

const targetId = fc.constantFrom('a', 'b', 'c', 'd');
const order = fc.nat(5);
const edits = fc.oneof(
  fc.record({ kind: fc.constant('rename'), date: fc.constantFrom('2027-03-14', '2027-11-07') }),
  fc.record({ kind: fc.constant('remove'), targetId }),
  fc.record({ kind: fc.constant('move'), targetId, order }),
  fc.record({
    kind: fc.constant('update'),
    targetId,
    change: fc.record({ checkedIn: fc.boolean() }),
  }),
  fc
    .tuple(targetId, order)
    .map(([id, at]) => ({ kind: 'add', stop: { ...stopOf(id), order: at } })),
) as fc.Arbitrary<ItineraryEdit>;

test('an edit that the server already has changes nothing, and no stop is ever doubled', () => {
  fc.assert(
    fc.property(fc.array(edits), edits, (earlier, edit) => {
      const once = applyEdit(earlier.reduce(applyEdit, start), edit);
      expect(applyEdit(once, edit)).toEqual(once);
      expect(new Set(once.stops.map((stop) => stop.targetId)).size).toBe(once.stops.length);
    }),
    { seed: 9 },
  );
});

test('a planned time keeps its time of day when the date moves over a clock change', () => {
  const { stops } = applyEdit(start, { kind: 'rename', date: '2027-03-15' });
  expect(stops.map(({ plannedAt }) => plannedAt)).toEqual(['2027-03-15T14:30:00.000Z', null, null]);
});
