import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import type { BackgroundFetchConfig } from 'react-native-background-fetch';
import { device } from './device';

const EVENT = { taskId: 'react-native-background-fetch', timeout: false };
const [DENIED, AVAILABLE] = [1, 2];
const android = Platform.OS === 'android';
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let isConfigured = false;
let wake: { finish: () => void; fail: (error: Error) => void } | undefined;

/** Stands in for the library's native half only. */
export const backgroundFetchNativeModule = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  status: async () => (device.backgroundRefreshAllowed ? AVAILABLE : DENIED),
  async configure(config: BackgroundFetchConfig) {
    if (!device.backgroundRefreshAllowed) throw new Error(String(DENIED));
    if (android) wake?.fail(new Error('Configuring cancels the job under way'));
    else if (wake && !isConfigured) DeviceEventEmitter.emit('fetch', EVENT);
    isConfigured = true;
    device.backgroundFetch = config;
    return AVAILABLE;
  },
  async stop() {
    wake?.fail(new Error('A wake that is stopped can no longer be finished'));
    isConfigured = false;
    device.backgroundFetch = null;
  },
  finish(taskId: string) {
    if (taskId === EVENT.taskId) wake?.finish();
    wake = undefined;
  },
};

/** The system wakes the app, starting it if need be. Resolves once the app has finished. */
export function deliverWake(startJavaScript: () => void) {
  return new Promise<void>((finish, fail) => {
    const config = device.backgroundFetch;
    if (!config) throw new Error('The app has not asked to be woken');
    wake = { finish, fail };
    if (isConfigured) return DeviceEventEmitter.emit('fetch', EVENT);
    startJavaScript();
    if (!android) return undefined;
    if (config.stopOnTerminate !== false || !config.enableHeadless || !config.startOnBoot) {
      throw new Error('The job did not outlive the app');
    }
    const [, provideTask] = headlessTasks.mock.calls.find(([name]) => name === 'BackgroundFetch')!;
    return void provideTask()(EVENT);
  });
}
