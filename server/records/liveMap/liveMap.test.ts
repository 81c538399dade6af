import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATEGORIES } from '../../../core/contract/lines';
import { bboxContains, type Bbox } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { MINUTE } from '../../../core/time/durations';
import { LiveMap } from './liveMap';
import { toPin, type LineRow } from '../lines/pin';

/** A few cells' worth, so that lines share cells and boxes cut through them. */
const lat = fc.integer({ min: 0, max: 12 }).map((step) => 40.75 + step / 1000);
const lon = fc.integer({ min: 0, max: 12 }).map((step) => -73.99 + step / 1000);
const category = fc.constantFrom(...CATEGORIES.slice(0, 2));

const steps = fc.array(
  fc.record({
    minutes: fc.integer({ min: -20, max: 120 }),
    write: fc.option(
      fc.record({ id: fc.constantFrom(...'abcdef'), lat, lon, category, hidden: fc.boolean() }),
      { freq: 3 },
    ),
    corner: fc.tuple(lon, lat),
    filter: fc.option(category, { nil: undefined, freq: 2 }),
  }),
  { minLength: 10, maxLength: 40 },
);

it('shows what the rows and the clock say, through any writes and moves of the clock', () => {
  fc.assert(
    fc.property(steps, (all) => {
      let now = Date.parse('2027-01-15T15:00:00Z');
      const liveMap = new LiveMap({ now: () => now });
      const rows = new Map<string, LineRow>();
      all.forEach(({ minutes, write, corner, filter }, version) => {
        // The odd millisecond keeps any two lines from being equally fresh.
        now += minutes * MINUTE + 1;
        if (write) {
          const row = {
            ...write,
            place: { id: write.id, lat: write.lat, lon: write.lon },
            lastReportAt: now,
            recentReports: [[now, 0, 15]],
            endedAt: null,
            mergedInto: null,
            version,
          } as unknown as LineRow;
          rows.set(row.id, row);
          liveMap.put(row);
        }

        const box: Bbox = [-73.99, 40.75, ...corner];
        const expected = [...rows.values()]
          .sort((a, b) => b.lastReportAt - a.lastReportAt)
          .map((row) => toPin(row, now))
          .filter((pin) => isLive(pin.status) && bboxContains(box, pin))
          .filter((pin) => !filter || pin.category === filter);
        const { lines } = JSON.parse(liveMap.viewport(box, filter).toString());
        expect(lines).toEqual(expected);
      });
    }),
    { seed: 1 },
  );
});
