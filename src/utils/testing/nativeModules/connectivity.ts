import { AppState } from 'react-native';
import { device } from './device';

const NodeWebSocket = require('ws');
const nodeFetch = globalThis.fetch;

export const netInfo = {
  configure: () => undefined,
  refresh: async () => void device.events.emit('online'),
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    // A change that happens in the background is never reported.
    const report = () =>
      AppState.currentState !== 'background' && listener({ isConnected: device.online });
    device.events.on('online', report);
    report();
    return () => device.events.off('online', report);
  },
};

export const deviceFetch: typeof fetch = (...request) =>
  device.online ? nodeFetch(...request) : Promise.reject(new TypeError('Failed to fetch'));

export class DeviceWebSocket extends NodeWebSocket {
  constructor(...options: unknown[]) {
    super(...options);
    const dropIfOffline = () => device.online || this.terminate();
    device.events.on('online', dropIfOffline);
    this.on('close', () => device.events.off('online', dropIfOffline));
    // A socket closed while connecting reports an error after its owner has stopped listening.
    this.on('error', () => undefined);
    queueMicrotask(dropIfOffline);
  }
}
