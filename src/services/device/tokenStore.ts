import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStore } from '../types';

const STORAGE_KEY = 'credentials';

export const deviceTokenStore: TokenStore = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  save: (credentials) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
