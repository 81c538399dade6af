import { randomUUID } from 'node:crypto';
import type { Pin } from '../../../core/contract/lines';
import { CITY_BBOX } from '../../../core/rules/cityLimit';
import { MIDTOWN } from '../../../core/rules/geo';
import {
  lineAnswered,
  linePushed,
  lineRemoved,
  linesListed,
  nextMoment,
  viewportLoaded,
} from '../../api/signals';
import { gapFound } from '../connection/connection';
import { rootReducer } from '../rootReducer';
import { createStore } from '../store';
import deviceStorage from '../testing/firstFormat.generated.json';
import { openStore } from '../testing/openStore';
import { selectLineId, selectMapLoadedAt, selectMapPins, selectPin } from './selectLines';

const pin = (fields: Partial<Pin> = {}) =>
  ({
    id: 'a',
    category: 'food',
    version: 1,
    validUntil: null,
    lastThrough: null,
    ...MIDTOWN,
    ...fields,
  }) as Pin;

const BEFORE = nextMoment();
const AFTER = 1e9;

const answer = (askedAt: number, lines: Pin[], asked = {}) =>
  viewportLoaded({ askedAt, lines, bbox: CITY_BBOX, truncated: false, now: '', ...asked });
const push = (line: Pin, at = '') => linePushed({ line, at });
const list = (askedAt: number, lines: Pin[]) => linesListed({ askedAt, lines, goneIds: [] });

const stateAfter = (...actions: { type: string }[]) =>
  actions.reduce(
    (state, action) => rootReducer(state, action),
    rootReducer(undefined, { type: 'start' }),
  );
const pinsAfter = (...actions: { type: string }[]) =>
  Object.fromEntries(selectMapPins(stateAfter(...actions)).map((shown) => [shown.id, shown]));

test('an older pin never replaces a newer one, however it arrives', () => {
  const newer = pin({ version: 3 });
  for (const older of [push(pin()), answer(BEFORE, [pin()]), list(BEFORE, [pin()])]) {
    expect(pinsAfter(push(newer), older).a).toBe(newer);
  }
});

test('an answer that nothing overtook holds even with a lower version, as after a restore', () => {
  expect(pinsAfter(push(pin({ version: 3 })), answer(AFTER, [pin()])).a?.version).toBe(1);
});

test('a slow answer neither removes a new line nor brings back a removed one', () => {
  const removal = lineRemoved({ id: 'a' });
  expect(pinsAfter(push(pin()), answer(BEFORE, []))).toHaveProperty('a');
  expect(pinsAfter(removal, answer(BEFORE, [pin()]), list(BEFORE, [pin()]))).toEqual({});
  expect(pinsAfter(removal, answer(AFTER, [pin()]))).toHaveProperty('a');
});

test('an answer takes missing lines off the map only within its box and category', () => {
  const known = [pin(), pin({ id: 'far', lat: 0 }), pin({ id: 'sale', category: 'sample_sale' })];
  const actions = [answer(BEFORE, known), answer(AFTER, [], { category: 'food' })];
  expect(Object.keys(pinsAfter(...actions))).toEqual(['far', 'sale']);
  expect(selectPin(stateAfter(...actions), 'a')).toBe(known[0]);
});

test('an unchanged pin keeps its identity', () => {
  const first = pin();
  expect(pinsAfter(answer(BEFORE, [first]), answer(AFTER, [pin()])).a).toBe(first);
});

test('a line merged twice leads to the last one', () => {
  const merge = (id: string, intoId: string) => lineRemoved({ id, intoId });
  const state = stateAfter(push(pin()), push(pin({ id: 'c' })), merge('a', 'b'), merge('b', 'c'));
  expect([selectLineId(state, 'a'), selectPin(state, 'a')?.id]).toEqual(['c', 'c']);
  expect(selectMapPins(state)).toHaveLength(1);
});

test('an update adds, changes and removes reports, unless it does not follow on', () => {
  const now = '2027-01-08T12:00:00.000Z';
  const report = (id: string, minute: number, waitMin = 5) => ({
    id,
    waitMin,
    createdAt: `2027-01-08T11:0${minute}:00.000Z`,
  });
  const update = (since: number, version: number, fields: object) =>
    ({
      ...pin({ version }),
      since,
      now,
      verdict: {},
      reports: [],
      removedReportIds: [],
      ...fields,
    }) as never;
  const whole = update(0, 2, { reports: [report('y', 2), report('x', 1)], nextReportAt: now });
  const state = stateAfter(
    lineAnswered({ line: whole, askedAt: BEFORE }),
    push(update(2, 4, { reports: [report('z', 3), report('y', 2, 50)], removedReportIds: ['x'] })),
    push(update(5, 6, { reports: [report('after a gap', 4)] })),
  );
  expect(state.lines.details.a).toMatchObject({
    version: 4,
    nextReportAt: now,
    reports: [report('z', 3), report('y', 2, 50)],
  });
  expect(selectPin(state, 'a')).toEqual(pin({ version: 6 }));
});

test("the map's time follows pushes, but not past a gap", () => {
  const actions = [answer(BEFORE, [], { now: '9:00' }), push(pin(), '9:30')];
  expect(selectMapLoadedAt(stateAfter(...actions))).toBe('9:30');
  expect(selectMapLoadedAt(stateAfter(...actions, gapFound(), push(pin(), '11:00')))).toBe('9:30');
});

test('the cache keeps the thousand lines heard of last, and those that a list names', () => {
  const batch = (lat: number) =>
    answer(
      BEFORE + lat,
      Array.from({ length: 500 }, (_, n) => pin({ id: `${lat}-${n}`, lat })),
    );
  const named = list(BEFORE, [pin({ lat: 0 })]);
  const kept = Object.values(pinsAfter(named, batch(1), batch(2), batch(3)));
  expect(kept).toHaveLength(1001);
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
    return selectMapPins(await openStore(createStore())).map(({ lat }) => lat);
  };
  const lats = (...runs: [count: number, lat: number][]) =>
    runs.flatMap(([count, lat]) => Array(count).fill(lat));

  expect(await latsAfterRestart(pins(300, 1), pins(300, 2))).toEqual(lats([300, 2], [200, 1]));
  expect(await latsAfterRestart(pins(300, 3))).toEqual(lats([300, 3], [200, 2]));
});
