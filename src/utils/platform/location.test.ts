import { Platform } from 'react-native';
import { device } from '../testing/nativeModules/device';
import { location } from './location';

const ios = Platform.OS === 'ios';
const bakery = { lat: 40.7252, lon: -74.003 };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const openStreams = () => device.events.listenerCount('position');

describe('permission', () => {
  test('locating never prompts', async () => {
    expect(await location.locate()).toEqual({ ok: false, cause: 'notAllowed' });
    expect(await location.permission()).toBe('undetermined');
  });

  test.each(['granted', 'approximate', 'denied', 'blocked'] as const)(
    'the answer "%s" is reported and kept',
    async (answer) => {
      device.answers.location = answer;
      // iOS never asks twice.
      const expected = ios && answer === 'denied' ? 'blocked' : answer;
      expect(await location.requestPermission()).toBe(expected);
      expect(await location.permission()).toBe(expected);
    },
  );

  test('"Turn on" opens Settings only once the prompt is spent', async () => {
    device.answers.location = 'blocked';
    await location.enable();
    expect(device.settingsOpened).toBe(0);
    await location.enable();
    expect(device.settingsOpened).toBe(1);
  });

  test('"Turn on" lifts approximate location to precise', async () => {
    device.permissions.location = 'approximate';
    expect(await location.enable()).toBe('granted');
    expect(device.settingsOpened).toBe(0);
  });
});

describe('locating', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    device.permissions.location = 'granted';
    device.setPosition(bakery);
  });
  afterEach(() => jest.useRealTimers());

  test('overlapping calls share one stream, which then closes', async () => {
    device.setPosition(null);
    const results = Promise.all([location.locate(), location.locate()]);
    await pass(1000);
    expect(openStreams()).toBe(1);
    device.setPosition(bakery);
    const found = { ok: true, fix: { ...bakery, quality: 'good' } };
    expect(await results).toMatchObject([found, found]);
    expect(openStreams()).toBe(0);
  });

  test('with no signal it gives up after 15 seconds', async () => {
    device.setPosition(null);
    const done = jest.fn();
    void location.locate().then(done);
    await pass(14_999);
    expect(done).not.toHaveBeenCalled();
    await pass(1);
    expect(done).toHaveBeenCalledWith({ ok: false, cause: 'noSignal' });
    expect(openStreams()).toBe(0);
  });

  test('a weak fix gets a moment to improve, and the best one wins', async () => {
    device.setPosition({ ...bakery, accuracy: 900 });
    const result = location.locate();
    for (const accuracy of [150, 400]) {
      await pass(1000);
      device.setPosition({ ...bakery, accuracy });
    }
    await pass(1000);
    expect(await result).toMatchObject({ fix: { accuracy: 150, quality: 'weak' } });
  });

  test('approximate location is told apart from a weak signal', async () => {
    device.permissions.location = 'approximate';
    device.setPosition({ ...bakery, accuracy: 2000 });
    expect(await location.locate()).toMatchObject({ fix: { quality: 'approximate' } });
  });

  test('location switched off fails at once', async () => {
    device.locationServicesOn = false;
    expect(await location.locate()).toEqual({ ok: false, cause: 'servicesOff' });
  });

  test('while watching, the most accurate fix counts for a minute', async () => {
    const stop = location.watch(jest.fn());
    await pass(30_000);
    device.setPosition({ ...bakery, accuracy: 60 });
    expect(await location.locate()).toMatchObject({ fix: { accuracy: 10 } });
    await pass(30_000);
    expect(await location.locate()).toMatchObject({ fix: { accuracy: 60 } });
    stop();
  });

  test('someone who has walked on is not held to where they stood', async () => {
    const stop = location.watch(jest.fn());
    await pass(40_000);
    device.setPosition({ lat: bakery.lat + 0.0005, lon: bakery.lon, accuracy: 20 });
    expect(await location.locate()).toMatchObject({ fix: { accuracy: 20 } });
    stop();
  });

  test('a watch gone quiet is measured again, and keeps reporting', async () => {
    const onFix = jest.fn();
    const stop = location.watch(onFix);
    await pass(120_000);
    expect(await location.locate()).toMatchObject({ fix: { at: Date.now() } });
    device.setPosition({ lat: 40.8, lon: -73.95 });
    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 40.8 }));
    stop();
    expect(openStreams()).toBe(0);
  });

  test('a watch stopped at once leaves no stream open', async () => {
    location.watch(jest.fn())();
    await pass(1);
    expect(openStreams()).toBe(0);
  });

  if (ios) {
    test.each([{ ageMs: 60_000 }, { accuracy: -1 }])('a fix with %o is ignored', async (flaw) => {
      device.setPosition({ ...bakery, ...flaw });
      const result = location.locate();
      await pass(15_000);
      expect(await result).toEqual({ ok: false, cause: 'noSignal' });
    });
  }
});
