import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';

import { updateMe } from '@/api/generated/account';
import { requestCode, verifyCode } from '@/api/generated/auth';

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
  await requestCode({ email }, anonymous);
  const { token, user } = await verifyCode({ email, code: await getSignInCode(email) }, anonymous);
  const auth = { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } };
  await updateMe({ displayName, skill }, auth);
  return { id: user.id, email, token, auth };
}
