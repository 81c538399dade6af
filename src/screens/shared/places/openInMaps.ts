import { Linking } from 'react-native';
import type { Point } from '../../../../core/rules/geo';
import { showToast } from '../../../store/device/toasts';
import { mapsLink } from '../../../utils/platform/mapsLink';

export function openInMaps(point: Point, name: string): void {
  Linking.openURL(mapsLink(point, name)).catch(() => showToast('No maps app was found'));
}
