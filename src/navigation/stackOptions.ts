import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own header. */
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
};
