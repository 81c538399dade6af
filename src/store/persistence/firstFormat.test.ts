import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { nameStoredLines } from '../lines/nameStoredLines';
import { selectMapLoadedAt, selectMapPins } from '../lines/selectLines';
import { selectSavesById } from '../saved/saved';
import { createStore } from '../store';
import deviceStorage from '../testing/firstFormat.generated.json';
import { openStore } from '../testing/openStore';

const SLICE_PREFIX = 'persist:';

/** Each slice as the first release held it. */
const slices = Object.entries(deviceStorage)
  .filter(([key]) => key.startsWith(SLICE_PREFIX))
  .map(([key, text]) => {
    const { _persist, ...stored } = JSON.parse(text) as Record<string, string>;
    const values = Object.entries(stored).map(([name, value]) => [name, JSON.parse(value)]);
    return [key.slice(SLICE_PREFIX.length), Object.fromEntries(values)];
  });

// The first release wrote the fixture. Never edit or regenerate it: phones hold the same.
test('what the first release stored opens whole, and again after being written back', async () => {
  device.storage = new Map(Object.entries(deviceStorage));
  device.keychain.set('sessionToken', 'the-token');

  const opened = await openStore(createStore());
  const { pins, saved, ...unchanged } = Object.fromEntries(slices);
  expect(opened).toMatchObject(unchanged);
  expect(selectMapPins(opened)).toMatchObject(Object.values(pins.cache.byId));
  for (const pin of selectMapPins(opened)) expect(pin.headlineMin).toBe(pin.estimateMin);
  expect(selectMapLoadedAt(opened)).toBe(pins.cache.loadedAt);
  expect(selectSavesById(opened)).toMatchObject(saved.list.byId);
  expect(opened.saved.list.loadedAt).toBe(saved.list.loadedAt);
  expect(opened.reviewDrafts.byLine[opened.lineTimer.timer!.lineId]?.text).toBe('Still warm 🥐');
  expect(await secureToken.get()).toBe('the-token');
  expect(await openStore(createStore())).toEqual(opened);
});

test('a saved line that the first release had not kept for the map stays saved, and off the map', async () => {
  device.storage = new Map(Object.entries(deviceStorage));
  const cache = JSON.stringify({ byId: { damaged: {} }, loadedAt: null, demo: false });
  const { _persist } = JSON.parse(deviceStorage['persist:pins']);
  device.storage.set('persist:pins', JSON.stringify({ cache, _persist }));

  const store = createStore();
  await openStore(store, () => nameStoredLines(store));
  const reopened = await openStore(createStore());
  expect(selectSavesById(reopened)).toMatchObject(Object.fromEntries(slices).saved.list.byId);
  expect(selectMapPins(reopened)).toEqual([]);
});
