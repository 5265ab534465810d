import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { useMe } from '@/hooks/apis/account/useMe';
import { HomeScreen } from '@/screens/clubs/HomeScreen';
import { ConsoleScreen } from '@/screens/console/ConsoleScreen';
import { CrewsScreen } from '@/screens/crews/CrewsScreen';
import { PlayScreen } from '@/screens/sessions/PlayScreen';
import { Icon, TabBar, type IconName } from '@/shared/components';

import { ActivityTabs } from './ActivityTabs';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { MainTabParamList } from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'primaryText' : 'textSecondary'} />
    ),
  };
}

export function MainTabs() {
  const { data: me } = useMe();
  // The route always exists, so a link to it survives a cached profile that is not yet staff.
  const hiddenRouteName: keyof MainTabParamList | undefined = me?.isStaff ? undefined : 'Console';

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} hiddenRouteName={hiddenRouteName} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('home')} />
      <Tab.Screen name="Play" component={PlayScreen} options={createTabOptions('tennis-ball')} />
      <Tab.Screen
        name="Crews"
        component={CrewsScreen}
        options={createTabOptions('account-group')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityTabs}
        options={createTabOptions('calendar-check')}
      />
      <Tab.Screen
        name="Console"
        component={ConsoleScreen}
        options={createTabOptions('view-dashboard')}
      />
    </Tab.Navigator>
  );
}
