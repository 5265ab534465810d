import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from './preferencesSlice';

const STORAGE_KEY = 'preferences';

export async function loadPreferences(): Promise<Partial<Preferences>> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>;
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
