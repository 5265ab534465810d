import type { Page } from '@playwright/test';

import type {
  ActivityTabParamList,
  MainTabParamList,
  RouteName,
  SignInParamList,
} from '@/navigation/types';

import type { DemoUsers } from './demoData';

/** Every registered route that draws a screen. `Tabs` and `Activity` only contain other routes. */
export type ScreenName = Exclude<
  | RouteName
  | keyof MainTabParamList
  | keyof ActivityTabParamList
  | keyof SignInParamList
  | 'Welcome',
  'Tabs' | 'Activity'
>;

/** The accessible name of a control to press, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

interface ScreenView {
  /** Null opens the app signed out. */
  user: keyof DemoUsers | null;
  /** A deep link. Each `:name` is replaced with that field of `DemoIds`. */
  path: string;
  steps?: Step[];
}

export interface ScreenEntry extends ScreenView {
  /** The screen's sheets, steps and other data, as differences from its main view. */
  variants?: Record<string, Partial<ScreenView>>;
}

export type ScreenEntries = { [Name in ScreenName]?: ScreenEntry };

export interface CatalogueView extends ScreenView {
  name: string;
  screenName: string;
  isVariant: boolean;
}
