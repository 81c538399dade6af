import { act } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { setAppState } from '../../utils/testing/nativeModules/appState';

export function moveApp(state: AppStateStatus) {
  act(() => setAppState(state));
}
