import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from '../../types/navigation';

/** For code that navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
