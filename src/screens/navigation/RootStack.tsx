import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from '../../component/theme/ThemeProvider';
import { useAppSelector } from '../../store/hooks';
import type { RootStackParams } from '../../types/navigation';
import { OnboardingScreen } from '../Onboarding/OnboardingScreen';
import { WriteScreen } from '../shared/writing/WriteScreen';
import { deferred, getItineraryScreen } from './deferred';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const asSheet: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

const useOnboarded = (): boolean => useAppSelector(({ preferences }) => preferences.onboarded);

/** A screen's own layout replaces the navigator's, so this one includes it. */
const asForm: typeof screenLayout = ({ route, children }) =>
  screenLayout({ route, children: <WriteScreen>{children}</WriteScreen> });

/** The intro stands in for the tabs, so a link opens over it even on a first visit. */
function Home(): ReactElement {
  return useOnboarded() ? <Tabs /> : <OnboardingScreen />;
}

/** Also styles the status bar, because iOS 27 ignores the calls that `StatusBar` makes. */
export function RootStack(): ReactElement {
  const onboarded = useOnboarded();
  const { scheme } = useTheme();
  // Every screen but the map lies under a black band.
  const barOver = (tab = 'Map'): 'dark' | 'light' =>
    onboarded && tab === 'Map' && scheme === 'light' ? 'dark' : 'light';
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, statusBarStyle: 'light' }}
    >
      <Stack.Screen
        name="Tabs"
        component={Home}
        options={({ route }) => ({ statusBarStyle: barOver(getFocusedRouteNameFromRoute(route)) })}
      />
      <Stack.Screen
        name="Search"
        getComponent={deferred('Search')}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="LineDetail" getComponent={deferred('LineDetail')} />
      <Stack.Screen name="InLine" getComponent={deferred('InLine')} />
      <Stack.Screen name="Review" getComponent={deferred('Review')} layout={asForm} />
      <Stack.Screen name="Place" getComponent={deferred('Place')} />
      <Stack.Screen name="Reviews" getComponent={deferred('Reviews')} />
      <Stack.Screen name="WaitedLines" getComponent={deferred('WaitedLines')} />
      <Stack.Screen name="MyReviews" getComponent={deferred('MyReviews')} />
      <Stack.Screen name="Chat" getComponent={deferred('Chat')} />
      <Stack.Screen name="Moderation" getComponent={deferred('Moderation')} />
      <Stack.Screen name="Blocked" getComponent={deferred('Blocked')} />
      <Stack.Screen name="Terms" getComponent={deferred('Terms')} />
      <Stack.Screen name="Privacy" getComponent={deferred('Privacy')} />
      <Stack.Screen name="EventDetail" getComponent={deferred('EventDetail')} />
      <Stack.Screen name="EventForm" getComponent={deferred('EventForm')} layout={asForm} />
      <Stack.Screen name="ItineraryDetail" getComponent={getItineraryScreen} />
      <Stack.Screen name="NewLine" getComponent={deferred('NewLine')} layout={asForm} />
      <Stack.Screen name="Inbox" getComponent={deferred('Inbox')} />
      <Stack.Screen name="Ask" getComponent={deferred('Ask')} options={asSheet} />
      <Stack.Screen name="ReportWait" getComponent={deferred('ReportWait')} options={asSheet} />
      <Stack.Screen
        name="SignIn"
        getComponent={deferred('SignIn')}
        options={{ presentation: 'fullScreenModal' }}
      />
    </Stack.Navigator>
  );
}
