import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/component/theme/ThemeProvider';
import { InputRoot } from './src/component/ui/InputRoot';
import { Navigation } from './src/screens/navigation/Navigation';
import { RecoveryBoundary } from './src/screens/navigation/RecoveryBoundary';
import { StoreProvider } from './src/store/StoreProvider';

export function App(): ReactElement {
  return (
    <InputRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <RecoveryBoundary>
            <StoreProvider>
              <Navigation />
            </StoreProvider>
          </RecoveryBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
