import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStore } from '../types';

const CREDENTIALS_KEY = 'credentials';
const REVOCATIONS_KEY = 'pending-revocations';

export const deviceTokenStore: TokenStore = {
  async load() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  save: (credentials) => SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
  async loadPendingRevocations() {
    return JSON.parse((await SecureStore.getItemAsync(REVOCATIONS_KEY)) ?? '[]') as string[];
  },
  savePendingRevocations: (tokens) =>
    SecureStore.setItemAsync(REVOCATIONS_KEY, JSON.stringify(tokens)),
};
