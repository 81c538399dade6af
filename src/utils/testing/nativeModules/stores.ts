import { device } from './device';

export class MMKVLoader {
  initialize() {
    return {
      getString: (key: string) => device.storage.get(key) ?? null,
      setString: (key: string, value: string) => Boolean(device.storage.set(key, value)),
      removeItem: (key: string) => device.storage.delete(key),
    };
  }
}

export const sensitiveInfo = {
  async getItem(key: string) {
    if (device.keychainLocked) throw new Error('User interaction is not allowed');
    return device.keychain.has(key) ? { key, value: device.keychain.get(key) } : null;
  },
  async setItem(key: string, value: string, options?: { accessControl?: string }) {
    if (options?.accessControl !== 'none') throw new Error('This would ask for a fingerprint');
    device.keychain.set(key, value);
  },
  async deleteItem(key: string) {
    if (device.keychainLocked) throw new Error('User interaction is not allowed');
    return device.keychain.delete(key);
  },
};
