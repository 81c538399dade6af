import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/component/theme/ThemeProvider';
import { Navigation } from './src/screens/navigation/Navigation';
import { RecoveryBoundary } from './src/screens/navigation/RecoveryBoundary';
import { StoreProvider } from './src/store/StoreProvider';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <RecoveryBoundary>
              <StoreProvider>
                <Navigation />
              </StoreProvider>
            </RecoveryBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
