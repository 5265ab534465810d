import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { fontAssets } from '@/constants/fonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/services/types';

// RootNavigator hides it once the fonts and the stored account are loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError !== null) && <RootNavigator />}
    </AppProviders>
  );
}
