import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { createStore } from '../store';
import deviceStorage from '../testing/firstFormat.generated.json';
import { openStore } from '../testing/openStore';

const SLICE_PREFIX = 'persist:';

/** Each slice as the first release held it. When an upgrade reshapes one, reshape it here too. */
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
  expect(opened).toMatchObject(Object.fromEntries(slices));
  expect(opened.reviewDrafts.byLine[opened.lineTimer.timer!.lineId]?.text).toBe('Still warm 🥐');
  expect(await secureToken.get()).toBe('the-token');
  expect(await openStore(createStore())).toEqual(opened);
});
