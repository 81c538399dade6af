import { DeviceWebSocket, deviceFetch } from './connectivity';
import { device } from './device';

Object.assign(globalThis, { fetch: deviceFetch, WebSocket: DeviceWebSocket });
// The preset's mock would record React's millions of calls.
performance.now = Date.now;
beforeEach(() => device.reset());
// Metro gives Socket.IO the transport that uses the global WebSocket. Jest would pick Node's.
jest.mock('../../../../node_modules/engine.io-client/build/cjs/transports/websocket.node.js', () =>
  require('../../../../node_modules/engine.io-client/build/cjs/transports/websocket.js'),
);
jest.mock('@react-native-community/netinfo', () => require('./connectivity').netInfo);
jest.mock('@react-native-community/geolocation', () => require('./geolocation').geolocation);
jest.mock('react-native-permissions', () => require('./permissions').permissions);
jest.mock('react-native-mmkv-storage', () => require('./stores'));
jest.mock('react-native-sensitive-info', () => require('./stores').sensitiveInfo);
jest.mock('react-native-haptic-feedback', () => ({
  trigger: (kind: string) => require('./device').device.haptics.push(kind),
}));
jest.mock('react-native-maps', () => {
  const { MapView, Marker } = require('./maps');
  return { __esModule: true, default: MapView, Marker };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = require('./notifee').notifeeNativeModule;
  return jest.requireActual('@notifee/react-native');
});
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  __esModule: true,
  default: require('./backgroundFetch').backgroundFetchNativeModule,
}));
jest.mock('@invertase/react-native-apple-authentication', () => require('./signInSheets').apple);
jest.mock('@react-native-google-signin/google-signin', () => require('./signInSheets').google);
