import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useMe } from '@/hooks/apis/account/useMe';
import { useUserId } from '@/hooks/useUserId';

import { BackgroundSync } from './BackgroundSync';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';
import { WelcomeNavigator } from './WelcomeNavigator';

export function RootNavigator() {
  const isSignedIn = useUserId() !== null;
  useEffect(() => SplashScreen.hide(), []);
  return isSignedIn ? <AccountNavigator /> : <SignInNavigator />;
}

function AccountNavigator() {
  const { data: me } = useMe();
  if (!me?.displayName) {
    return <WelcomeNavigator />;
  }
  return (
    <>
      <MainNavigator />
      <BackgroundSync />
    </>
  );
}
