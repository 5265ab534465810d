import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type ActivityTabParamList = {
  Games: undefined;
  Bookings: undefined;
  Coaching: undefined;
  Receipts: undefined;
};

export type MainTabParamList = {
  Home: undefined;
  Play: { view?: 'sessions' | 'courts' } | undefined;
  Crews: undefined;
  Activity: NavigatorScreenParams<ActivityTabParamList> | undefined;
  Console: undefined;
};

export type SignInParamList = {
  SignInEmail: undefined;
  SignInCode: { email: string };
};

// Each file in routes/ adds its screens to this interface, which also types `useNavigation()`.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;

export type RootStackParamList = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

interface StackRoute<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link pattern, such as `clubs/:clubId`. Other parameters come from the query string. */
  path: string;
  options?: NativeStackNavigationOptions;
}

export type StackRoutes = { [Name in RouteName]?: StackRoute<Name> };
