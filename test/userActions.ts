import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi } from './mockApi';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the route has received a request, and returns the body of each one. */
export async function waitForRequestBodies(...route: Parameters<typeof mockApi.getRequests>) {
  await waitFor(() => expect(mockApi.getRequests(...route)).not.toEqual([]));
  return mockApi.getRequestBodies(...route);
}
