import { randomUUID } from 'node:crypto';
import type { Pin } from '../../../core/contract/lines';
import { CITY_BBOX } from '../../../core/rules/cityLimit';
import { MIDTOWN } from '../../../core/rules/geo';
import { lineRemoved, pinReceived, viewportLoaded } from '../../api/signals';
import { selectPinsById } from './pins';
import { rootReducer } from '../rootReducer';
import { createStore } from '../store';
import deviceStorage from '../testing/firstFormat.generated.json';
import { openStore } from '../testing/openStore';

const pin = (fields: Partial<Pin> = {}) =>
  ({ id: 'a', category: 'food', version: 1, validUntil: null, ...MIDTOWN, ...fields }) as Pin;

const BEFORE = Date.now() - 60_000;
const AFTER = Date.now() + 3_600_000;

const answer = (askedAt: number, lines: Pin[], asked = {}) =>
  viewportLoaded({ askedAt, lines, bbox: CITY_BBOX, truncated: false, now: '', ...asked });

function pinsAfter(...actions: { type: string }[]) {
  const initial = rootReducer(undefined, { type: 'start' });
  return selectPinsById(actions.reduce((state, action) => rootReducer(state, action), initial));
}

test('an older pin never replaces a newer one, however it arrives', () => {
  const newer = pin({ version: 3 });
  expect(pinsAfter(pinReceived(newer), pinReceived(pin())).a).toBe(newer);
  expect(pinsAfter(pinReceived(newer), answer(BEFORE, [pin()])).a).toBe(newer);
});

test('a slow answer neither removes a new line nor brings back a removed one', () => {
  expect(pinsAfter(pinReceived(pin()), answer(BEFORE, []))).toHaveProperty('a');
  expect(pinsAfter(lineRemoved('a'), answer(BEFORE, [pin()]))).toEqual({});
  expect(pinsAfter(lineRemoved('a'), answer(AFTER, [pin()]))).toHaveProperty('a');
});

test('an answer removes missing lines only within its box and category', () => {
  const known = [pin(), pin({ id: 'far', lat: 0 }), pin({ id: 'sale', category: 'sample_sale' })];
  const pins = pinsAfter(answer(BEFORE, known), answer(AFTER, [], { category: 'food' }));
  expect(Object.keys(pins)).toEqual(['far', 'sale']);
});

test('an unchanged pin keeps its identity', () => {
  const first = pin();
  expect(pinsAfter(answer(BEFORE, [first]), answer(AFTER, [pin()])).a).toBe(first);
});

test('the cache keeps the thousand lines heard of last', () => {
  const batch = (lat: number) =>
    answer(
      BEFORE + lat,
      Array.from({ length: 500 }, (_, n) => pin({ id: `${lat}-${n}`, lat })),
    );
  const kept = Object.values(pinsAfter(batch(1), batch(2), batch(3)));
  expect(kept).toHaveLength(1000);
  expect(kept.some(({ lat }) => lat === 1)).toBe(false);
});

test('the five hundred heard of last outlive a restart, and give way to newer ones after it', async () => {
  const [storedPin] = Object.values<Pin>(
    JSON.parse(JSON.parse(deviceStorage['persist:pins']).cache).byId,
  );
  const pins = (count: number, lat: number) =>
    Array.from({ length: count }, () => ({ ...storedPin, id: randomUUID(), lat }));
  const latsAfterRestart = async (...answers: Pin[][]) => {
    const store = createStore();
    await openStore(store, () =>
      answers.forEach((lines, n) =>
        store.dispatch(answer(BEFORE + n, lines, { bbox: [0, 0, 0, 0] })),
      ),
    );
    return Object.values(selectPinsById(await openStore(createStore()))).map(({ lat }) => lat);
  };
  const lats = (...runs: [count: number, lat: number][]) =>
    runs.flatMap(([count, lat]) => Array(count).fill(lat));

  expect(await latsAfterRestart(pins(300, 1), pins(300, 2))).toEqual(lats([300, 2], [200, 1]));
  expect(await latsAfterRestart(pins(300, 3))).toEqual(lats([300, 3], [200, 2]));
});
