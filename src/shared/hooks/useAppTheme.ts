import { useColorScheme } from 'react-native';

import { type AppTheme, darkTheme, lightTheme } from '@/constants/theme';

export function useAppTheme(): AppTheme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
