import type { LinkingOptions } from '@react-navigation/native';

import { dateSchema } from '@/shared/helpers/schemas';

import { stackRoutes } from './routes';
import type { RootStackParamList } from './types';

/** A link can carry any text as `date`, and formatting an invalid date throws. */
function parseDateParam(text: string): string | undefined {
  return dateSchema.safeParse(text).data;
}

const stackPaths = Object.fromEntries(
  Object.entries(stackRoutes).map(([name, { path }]) => [
    name,
    { path, parse: { date: parseDateParam } },
  ]),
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
