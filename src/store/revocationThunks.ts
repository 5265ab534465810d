import { getAuthHeaders } from '@/api/client';
import { getApiError } from '@/api/errorText';
import { signOut } from '@/api/generated/auth';

import type { AppThunk } from './store';

/** Resolves to true if the server no longer accepts `token`. */
function revokeToken(token: string): Promise<boolean> {
  return signOut({ headers: getAuthHeaders(token) }).then(
    () => true,
    (error) => getApiError(error)?.code === 'unauthenticated',
  );
}

/** Revokes the current auth token. If that fails, `retryPendingRevocations` does it later. */
export function revokeCurrentToken(): AppThunk {
  return async (_dispatch, _getState, { tokenStore }) => {
    const credentials = await tokenStore.load();
    if (credentials !== null && !(await revokeToken(credentials.token))) {
      const pendingTokens = await tokenStore.loadPendingRevocations();
      await tokenStore.savePendingRevocations([...pendingTokens, credentials.token]);
    }
  };
}

export function retryPendingRevocations(): AppThunk {
  return async (_dispatch, _getState, { tokenStore }) => {
    for (const token of await tokenStore.loadPendingRevocations()) {
      if (await revokeToken(token)) {
        // A sign-out during the request can have added to the list.
        const pendingTokens = await tokenStore.loadPendingRevocations();
        await tokenStore.savePendingRevocations(pendingTokens.filter((other) => other !== token));
      }
    }
  };
}
