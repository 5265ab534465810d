import { accountScreens } from './accountScreens';
import { playerScreens } from './playerScreens';
import { staffScreens } from './staffScreens';
import type { CatalogueView, ScreenEntry, ScreenName } from './types';

// `npm run typecheck` fails here when a registered route has no entry.
const screens: Record<ScreenName, ScreenEntry> = {
  ...accountScreens,
  ...playerScreens,
  ...staffScreens,
};

/** The `SCREENS` environment variable is a regular expression that selects views by name. */
const nameFilter = new RegExp(process.env.SCREENS ?? '', 'i');

export const catalogueViews: CatalogueView[] = Object.entries(screens)
  .flatMap(([screenName, { variants = {}, ...mainView }]) => [
    { ...mainView, screenName, name: screenName, isVariant: false },
    ...Object.entries(variants).map(([variantName, variant]) => ({
      ...mainView,
      ...variant,
      screenName,
      name: `${screenName}-${variantName}`,
      isVariant: true,
    })),
  ])
  .filter(({ name }) => nameFilter.test(name));
