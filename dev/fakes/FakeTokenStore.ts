import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credentials, TokenStore } from '@/services/types';

const STORAGE_KEY = 'dev-credentials';

/** Keeps the credentials unencrypted, because the browser preview has no secure storage. */
export class FakeTokenStore implements TokenStore {
  async load() {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as Credentials | null;
  }

  save(credentials: Credentials) {
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  }

  clear() {
    return AsyncStorage.removeItem(STORAGE_KEY);
  }
}
