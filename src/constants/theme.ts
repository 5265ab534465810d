import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

export type AppTheme = {
  isDark: boolean;
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
};

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    // Each weight is a separate font family, so a fontWeight would make Android synthesise bold.
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryText,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primaryText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      // The calendar draws this colour at 70% opacity, where `textSecondary` lacks contrast.
      onSurfaceVariant: colors.text,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.accent,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

function createNavigationTheme(isDark: boolean, colors: Colors): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightColors,
  paper: createPaperTheme(MD3LightTheme, lightColors),
  navigation: createNavigationTheme(false, lightColors),
};

export const darkTheme: AppTheme = {
  isDark: true,
  colors: darkColors,
  paper: createPaperTheme(MD3DarkTheme, darkColors),
  navigation: createNavigationTheme(true, darkColors),
};
