import { Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../../types/platform';
import { oneAtATime } from '../oneAtATime';

const CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  // The rest is for Android.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

// Wakes, starts and stops take turns. On iOS, a stop during a wake would keep it from being reported done.
const inTurn = oneAtATime();
let task: (() => Promise<void>) | undefined;
let isStarted = false;

const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

const wake = (taskId: string): Promise<void> =>
  inTurn(() => Promise.resolve(task?.()).finally(() => finish(taskId)));

function start(): void {
  void inTurn(async () => {
    // It is refused while Background App Refresh is off, and is tried again at the next call.
    if (!isStarted) await BackgroundFetch.configure(CONFIG, wake, finish);
    isStarted = true;
  });
}

export const backgroundRefresh: BackgroundRefresh | null = {
  onWake(work) {
    task = work;
    // iOS delivers a wake only after `configure`. On Android, that call would cancel the wake under way.
    if (Platform.OS === 'ios') return start();
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : wake(taskId),
    );
  },
  start,
  stop() {
    void inTurn(() => {
      isStarted = false;
      return BackgroundFetch.stop();
    });
  },
  isAllowed: async () => (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
};
