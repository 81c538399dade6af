import { Platform } from 'react-native';
import type { OldestApp } from '../../../core/contract/config';

/** Where this phone gets a newer app, if the server has said. */
export function storeListing({ appStoreUrl, playStoreUrl }: OldestApp): string | null {
  return Platform.OS === 'ios' ? appStoreUrl : playStoreUrl;
}
