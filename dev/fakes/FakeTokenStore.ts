import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credentials, TokenStore } from '@/services/types';

const CREDENTIALS_KEY = 'dev-credentials';
const REVOCATIONS_KEY = 'dev-pending-revocations';

/** Keeps the credentials unencrypted, because the browser preview has no secure storage. */
export class FakeTokenStore implements TokenStore {
  async load() {
    return JSON.parse(
      (await AsyncStorage.getItem(CREDENTIALS_KEY)) ?? 'null',
    ) as Credentials | null;
  }

  save(credentials: Credentials) {
    return AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  clear() {
    return AsyncStorage.removeItem(CREDENTIALS_KEY);
  }

  async loadPendingRevocations() {
    return JSON.parse((await AsyncStorage.getItem(REVOCATIONS_KEY)) ?? '[]') as string[];
  }

  savePendingRevocations(tokens: string[]) {
    return AsyncStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens));
  }
}
