import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { stackOptions } from '@/navigation/stackOptions';
import { AppProviders } from '@/providers/AppProviders';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { createTestServices, storeCredentials } from './testServices';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions {
  params?: object;
  services?: FakeServices;
}

/**
 * Renders one screen for the signed-in test user. `navigationActions` collects each navigation
 * away from it, such as `{ type: 'NAVIGATE', name: 'ClubDetail', params: { clubId } }`.
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, services = createTestServices() }: RenderScreenOptions = {},
) {
  const navigationActions: { type: string; name?: string; params?: object }[] = [];
  const recordAction = ({ type, payload }: NavigationAction) => {
    const { name, params: actionParams } = (payload ?? {}) as { name?: string; params?: object };
    navigationActions.push({ type, name, params: actionParams });
  };
  await storeCredentials(services);

  await render(
    <AppProviders services={services}>
      <NavigationContainer onUnhandledAction={recordAction}>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={Screen as ComponentType}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, navigationActions };
}
