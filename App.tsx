import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/component/theme/ThemeProvider';
import { InputRoot } from './src/component/ui/InputRoot';
import { Navigation } from './src/screens/navigation/Navigation';
import { RecoveryBoundary } from './src/screens/navigation/RecoveryBoundary';
import { UpdateGate } from './src/screens/navigation/UpdateGate';
import { StoreProvider } from './src/store/StoreProvider';

interface Props {
  /** The link that started the app on iOS, where the scene learns of it too late for `Linking`. */
  launchUrl?: string;
}

export function App({ launchUrl }: Props): ReactElement {
  return (
    <InputRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <RecoveryBoundary>
            <StoreProvider>
              <UpdateGate>
                <Navigation launchUrl={launchUrl} />
              </UpdateGate>
            </StoreProvider>
          </RecoveryBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
