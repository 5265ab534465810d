import * as Linking from 'expo-linking';

import type { LinkSource } from '../types';

/** Links opened from other apps. */
export const urlLinkSource: LinkSource = {
  createUrl: (path) => Linking.createURL(path),
  getLaunchUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
