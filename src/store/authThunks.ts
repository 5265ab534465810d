import { setAuthToken } from '@/api/client';
import { removePersistedCache } from '@/api/persistedCache';
import type { Credentials } from '@/services/types';

import { signedIn, signedOut } from './authSlice';
import { preferencesChanged } from './preferencesSlice';
import { loadPreferences } from './preferencesStorage';
import type { AppThunk } from './store';

/** Resumes the account that was signed in when the app last ran. */
export function restoreAccount(): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    // Secure storage is unreadable after a restore from another phone's backup.
    const credentials = await tokenStore.load().catch(() => null);
    setAuthToken(credentials?.token ?? null);
    if (credentials === null) {
      dispatch(signedOut());
      return;
    }
    dispatch(preferencesChanged(await loadPreferences()));
    dispatch(signedIn(credentials.userId));
  };
}

export function activateAccount(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.save(credentials);
    setAuthToken(credentials.token);
    dispatch(signedIn(credentials.userId));
  };
}

/** Removes the account's auth token, cache and reminders from this phone. */
export function clearAccount(): AppThunk {
  return async (dispatch, getState, { tokenStore, reminderScheduler }) => {
    const { userId } = getState().auth;
    if (userId === null) {
      return;
    }
    setAuthToken(null);
    dispatch(signedOut());
    await Promise.all([
      tokenStore.clear(),
      removePersistedCache(userId),
      reminderScheduler.clear(),
    ]);
  };
}
