import { NativeModules, Platform, Share } from 'react-native';
import { setAppState } from '../testing/nativeModules/appState';
import { device } from '../testing/nativeModules/device';
import { haptics } from './haptics';
import { isMapsKeyMissing } from './mapsKey';
import { network } from './network';
import { serverUrl } from './serverUrl';
import { shareLink } from './share';
import { storage } from './storage';

const ios = Platform.OS === 'ios';
const configure = (env: Record<string, string>) => jest.replaceProperty(process, 'env', env);

beforeEach(() => configure({}));
afterEach(() => jest.restoreAllMocks());

test('storage keeps a value until it is removed', async () => {
  await storage.setItem('pins', '[1]');
  expect(await storage.getItem('pins')).toBe('[1]');
  await storage.removeItem('pins');
  expect(await storage.getItem('pins')).toBeNull();
});

test('the network reports its state, then only changes', () => {
  const states: boolean[] = [];
  const stop = network.subscribe((online) => states.push(online));
  [true, false, false, true].forEach(device.setOnline);
  stop();
  device.setOnline(false);
  expect(states).toEqual([true, false, true]);
});

test('the network catches up with a change that happened in the background', () => {
  const states: boolean[] = [];
  device.setOnline(false);
  const stop = network.subscribe((online) => states.push(online));
  setAppState('background');
  device.setOnline(true);
  setAppState('active');
  stop();
  expect(states).toEqual([false, true]);
});

test('haptics use the system patterns', () => {
  haptics.success();
  haptics.warning();
  haptics.selection();
  expect(device.haptics).toEqual(['notificationSuccess', 'notificationWarning', 'selection']);
});

test.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8080'],
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8080'],
  ['http://[fd00::7]:8081/index.bundle', 'http://[fd00::7]:8080'],
  ['file:///app/main.jsbundle', 'http://localhost:8080'],
])('a bundle from %s talks to %s', (scriptURL, expected) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  expect(serverUrl()).toBe(expected);
});

test("the server's address can be set", () => {
  configure({ SERVER_URL: 'https://lines.example/' });
  expect(serverUrl()).toBe('https://lines.example');
});

test('only Android needs a Maps key', () => {
  expect(isMapsKeyMissing()).toBe(!ios);
  configure({ GOOGLE_MAPS_API_KEY: 'key' });
  expect(isMapsKeyMissing()).toBe(false);
});

test('sharing carries the link and tells how it went', async () => {
  const link = { title: 'Croissant drop', url: 'https://lines.example/app/line/1' };
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.sharedAction })
    .mockResolvedValueOnce({ action: Share.dismissedAction })
    .mockRejectedValueOnce(new Error('No activity'));
  const outcomes = [await shareLink(link), await shareLink(link), await shareLink(link)];
  expect(outcomes).toEqual(['shared', 'dismissed', 'failed']);
  expect(share.mock.calls[0]![0]).toHaveProperty(
    ios ? 'url' : 'message',
    expect.stringContaining(link.url),
  );
});
