import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

/** Shown between sign-in and the tabs, until the user has a loaded and complete profile. */
export function WelcomeNavigator() {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
