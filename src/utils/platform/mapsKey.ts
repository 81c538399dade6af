import { Platform } from 'react-native';
import { buildSettings } from './buildSettings';

/** Android draws Google's map, which stays blank without a key. Only the native map asks. */
export function isMapsKeyMissing(): boolean {
  return Platform.OS === 'android' && !buildSettings.googleMapsApiKey();
}
