import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { typography } from '../../component/theme/tokens';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import { Icon, type IconName } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import type { TabParams } from '../../types/navigation';
import { MapScreen } from '../Map/MapScreen';
import { deferred } from './deferred';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabParams>();

const ICON_ROOM = 42;
/** Any larger, and five labels no longer fit side by side. */
const LABEL_MAX_SCALE = 1.3;

function tab(label: string, icon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        color={focused ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_MAX_SCALE}
      >
        {label}
      </Text>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : idleIcon} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactElement {
  const labelScale = Math.min(useWindowDimensions().fontScale, LABEL_MAX_SCALE);
  const { bottom } = useSafeAreaInsets();
  const barStyle = { height: ICON_ROOM + typography.caption.lineHeight * labelScale + bottom };
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      tabBar={(props) => (
        <AfterFirstFrame placeholder={<View style={barStyle} />}>
          <BottomTabBar {...props} />
        </AfterFirstFrame>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: barStyle,
      }}
    >
      <Tab.Screen name="Map" component={MapScreen} options={tab('Map', 'map', 'map-outline')} />
      <Tab.Screen
        name="Saved"
        getComponent={deferred('Saved')}
        options={tab('Saved', 'bookmark', 'bookmark-outline')}
      />
      <Tab.Screen
        name="Calendar"
        getComponent={deferred('Calendar')}
        options={tab('Calendar', 'calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Itinerary"
        getComponent={deferred('Itinerary')}
        options={tab('Itinerary', 'list', 'list-outline')}
      />
      <Tab.Screen
        name="Profile"
        getComponent={deferred('Profile')}
        options={tab('Profile', 'person-circle', 'person-circle-outline')}
      />
    </Tab.Navigator>
  );
}
