import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { RootStackParams } from '../../types/navigation';
import { BlockedScreen } from '../Blocked/BlockedScreen';
import { ChatScreen } from '../Chat/ChatScreen';
import { DataKeptScreen } from '../DataKept/DataKeptScreen';
import { EventDetailScreen } from '../EventDetail/EventDetailScreen';
import { EventFormScreen } from '../EventForm/EventFormScreen';
import { InboxScreen } from '../Inbox/InboxScreen';
import { ItineraryDetailScreen } from '../ItineraryDetail/ItineraryDetailScreen';
import { LineDetailScreen } from '../LineDetail/LineDetailScreen';
import { ModerationScreen } from '../Moderation/ModerationScreen';
import { MyReviewsScreen } from '../MyReviews/MyReviewsScreen';
import { NewLineScreen } from '../NewLine/NewLineScreen';
import { OnboardingScreen } from '../Onboarding/OnboardingScreen';
import { ReportWaitScreen } from '../ReportWait/ReportWaitScreen';
import { ReviewScreen } from '../Review/ReviewScreen';
import { ReviewsScreen } from '../Reviews/ReviewsScreen';
import { SearchScreen } from '../Search/SearchScreen';
import { SignInScreen } from '../SignIn/SignInScreen';
import { WaitedLinesScreen } from '../WaitedLines/WaitedLinesScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const asSheet: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** The intro stands in for the tabs, so a link opens over it even on a first visit. */
function Home(): ReactElement {
  const onboarded = useAppSelector(({ preferences }) => preferences.onboarded);
  return onboarded ? <Tabs /> : <OnboardingScreen />;
}

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Home} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="LineDetail" component={LineDetailScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="WaitedLines" component={WaitedLinesScreen} />
      <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
      <Stack.Screen name="ItineraryDetail" component={ItineraryDetailScreen} />
      <Stack.Screen name="DataKept" component={DataKeptScreen} />
      <Stack.Screen name="NewLine" component={NewLineScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="ReportWait" component={ReportWaitScreen} options={asSheet} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ presentation: 'fullScreenModal' }}
      />
    </Stack.Navigator>
  );
}
