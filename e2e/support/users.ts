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

export async function signInUser(email: string, baseURL = API_URL): Promise<TestUser> {
  const anonymous = { baseURL };
  await requestCode({ email }, anonymous);
  const { token, user } = await verifyCode(
    { email, code: await getSignInCode(email, baseURL) },
    anonymous,
  );
  const auth = { baseURL, headers: { Authorization: `Bearer ${token}` } };
  return { id: user.id, email, token, auth };
}

export async function createUser(displayName = 'Maya Ortiz', skill = 3.5): Promise<TestUser> {
  const user = await signInUser(createEmailAddress());
  await updateMe({ displayName, skill }, user.auth);
  return user;
}
