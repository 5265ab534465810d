import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useAppTheme } from '@/shared/hooks/useAppTheme';

import type { IconName } from './display/Icon';

type PaperIconProps = { name: string; color?: string; size: number };

const paperSettings = {
  icon: ({ name, color, size }: PaperIconProps) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { paper } = useAppTheme();
  return (
    <PaperProvider theme={paper} settings={paperSettings}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
