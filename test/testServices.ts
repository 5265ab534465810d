import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { API_BASE_URL } from './mockApi';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_AUTH_TOKEN = 'test-auth-token';

export function createTestServices(): FakeServices {
  return createFakeServices(API_BASE_URL);
}

export function storeCredentials({ tokenStore }: FakeServices): Promise<void> {
  return tokenStore.save({ token: TEST_AUTH_TOKEN, userId: TEST_USER_ID });
}
