import { NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType } from 'react';

import { DeepLinkContext } from '@/providers/DeepLinkProvider';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { linkingConfig } from './linkingConfig';
import { MainTabs } from './MainTabs';
import { stackRoutes } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { stackOptions } from './stackOptions';

// StackRoutes has already checked each screen against its parameters.
const Stack = createNativeStackNavigator<ParamListBase>();

export function MainNavigator() {
  const { linkSource } = useServices();
  const deepLinks = use(DeepLinkContext);
  const theme = useAppTheme();
  // In Expo Go the URL has its `/--/` separator only if the path is not empty.
  const prefixes = [linkSource.createUrl('/'), 'dinkline://'];

  return (
    <NavigationContainer
      theme={theme.navigation}
      linking={{ prefixes, config: linkingConfig, ...deepLinks }}
    >
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(stackRoutes).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
