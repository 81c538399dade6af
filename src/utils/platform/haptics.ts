import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../types/platform';

export const haptics: Haptics = {
  success: () => trigger('notificationSuccess'),
  warning: () => trigger('notificationWarning'),
  selection: () => trigger('selection'),
};
