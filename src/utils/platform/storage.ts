import { MMKVLoader } from 'react-native-mmkv-storage';
import type { KeyValueStorage } from '../../types/platform';

const mmkv = new MMKVLoader().initialize();

export const storage: KeyValueStorage = {
  getItem: async (key) => mmkv.getString(key) ?? null,
  setItem: async (key, value) => {
    if (!mmkv.setString(key, value)) throw new Error(`Could not store ${key}`);
  },
  removeItem: async (key) => {
    mmkv.removeItem(key);
  },
};
