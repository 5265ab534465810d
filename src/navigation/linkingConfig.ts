import type { LinkingOptions } from '@react-navigation/native';

import { stackRoutes } from './routes';
import type { RootStackParamList } from './types';

const stackPaths = Object.fromEntries(
  Object.entries(stackRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

export const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  // Puts the tabs beneath a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Play: 'play',
        Crews: 'crews',
        Activity: {
          path: 'activity',
          screens: {
            Games: 'games',
            Bookings: 'bookings',
            Coaching: 'coaching',
            Receipts: 'receipts',
          },
        },
        Console: 'console',
      },
    },
    ...stackPaths,
  },
};
