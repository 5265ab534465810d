import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { BookingsScreen } from '@/screens/booking/BookingsScreen';
import { ReceiptsScreen } from '@/screens/checkout/ReceiptsScreen';
import { CoachingScreen } from '@/screens/coaching/CoachingScreen';
import { GamesScreen } from '@/screens/queue/GamesScreen';
import { ChipTabBar, Screen } from '@/shared/components';

import type { ActivityTabParamList } from './types';

const Tab = createBottomTabNavigator<ActivityTabParamList>();

const tabOptions: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarPosition: 'top',
  // Shows the gradient of the surrounding Screen.
  sceneStyle: { backgroundColor: 'transparent' },
};

export function ActivityTabs() {
  return (
    <Screen header="large" title="My activity" scroll={false}>
      <Tab.Navigator
        initialRouteName="Bookings"
        backBehavior="none"
        tabBar={(props) => <ChipTabBar {...props} />}
        screenOptions={tabOptions}
      >
        <Tab.Screen name="Games" component={GamesScreen} />
        <Tab.Screen name="Bookings" component={BookingsScreen} />
        <Tab.Screen name="Coaching" component={CoachingScreen} />
        <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      </Tab.Navigator>
    </Screen>
  );
}
