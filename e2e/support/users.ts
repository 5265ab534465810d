import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';

import { sendRequest } from '@/api/client';

import { getSignInCode } from './devServer';
import { API_URL } from './environment';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** The last argument of a generated API function, to call it as this user. */
  auth: AxiosRequestConfig;
}

export function createEmailAddress(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(displayName = 'Maya Ortiz', skill = 3.5): Promise<TestUser> {
  const email = createEmailAddress();
  const anonymous = { baseURL: API_URL };
  await sendRequest({ method: 'POST', url: '/auth/code', data: { email } }, anonymous);
  const code = await getSignInCode(email);
  const { token, user } = await sendRequest<{ token: string; user: { id: string } }>(
    { method: 'POST', url: '/auth/verify', data: { email, code } },
    anonymous,
  );
  const auth = { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } };
  await sendRequest({ method: 'PATCH', url: '/me', data: { displayName, skill } }, auth);
  return { id: user.id, email, token, auth };
}
