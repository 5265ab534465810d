import { render } from '@testing-library/react-native';

import { App } from '@/App';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { createTestServices, storeCredentials } from './testServices';

/** Launches the whole app. It starts signed out unless `services` holds credentials. */
export async function renderApp(services: FakeServices = createTestServices()) {
  const { unmount } = await render(<App services={services} />);
  return { services, unmount };
}

export async function renderSignedInApp(services: FakeServices = createTestServices()) {
  await storeCredentials(services);
  return renderApp(services);
}
