import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../component/theme/ThemeProvider';
import { size, typography } from '../../component/theme/tokens';
import { Icon, type IconName } from '../../component/ui/Icon';
import type { TabParams } from '../../types/navigation';
import { CalendarScreen } from '../Calendar/CalendarScreen';
import { ItinerariesScreen } from '../Itineraries/ItinerariesScreen';
import { MapScreen } from '../Map/MapScreen';
import { ProfileScreen } from '../Profile/ProfileScreen';
import { SavedScreen } from '../Saved/SavedScreen';

const Tab = createBottomTabNavigator<TabParams>();

function tab(label: string, icon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : idleIcon} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { ...typography.caption, fontWeight: 'normal' },
        tabBarStyle: { height: size.mainButton + 2 + bottom },
      }}
    >
      <Tab.Screen name="Map" component={MapScreen} options={tab('Map', 'map', 'map-outline')} />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={tab('Saved', 'bookmark', 'bookmark-outline')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={tab('Calendar', 'calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Itinerary"
        component={ItinerariesScreen}
        options={tab('Itinerary', 'list', 'list-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={tab('Profile', 'person-circle', 'person-circle-outline')}
      />
    </Tab.Navigator>
  );
}
