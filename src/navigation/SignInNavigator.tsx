import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInCodeScreen } from '@/screens/account/SignInCodeScreen';
import { SignInEmailScreen } from '@/screens/account/SignInEmailScreen';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { stackOptions } from './stackOptions';
import type { SignInParamList } from './types';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
