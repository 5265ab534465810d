import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CreateClubBody } from '@/api/generated/api.schemas';
import { buildClub } from '@test/builders/clubs';
import { createPage, dropConnection, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { createTestServices } from '@test/testServices';
import { fillField, pressButton, selectRadio } from '@test/userActions';

import { CreateClubScreen } from './CreateClubScreen';

const VALID_INPUT = {
  'Club name': ' Riverside Pickleball ',
  'Street address': '100 River Road',
  City: 'Austin',
  Coordinates: '30.26° N, 97.74° W',
  'Court price': '12,50',
};

async function selectOption(label: string, optionName: string) {
  await pressButton(new RegExp(`^${label}:`));
  await selectRadio(new RegExp(`^${optionName}`));
}

async function renderFilledForm(overrides: Partial<typeof VALID_INPUT> = {}) {
  const result = await renderScreen(CreateClubScreen);
  for (const [label, text] of Object.entries({ ...VALID_INPUT, ...overrides })) {
    await fillField(label, text);
  }
  await selectOption('Time zone', 'Denver');
  return result;
}

async function submitForm(): Promise<CreateClubBody> {
  await pressButton('Create club');
  await waitFor(() => expect(mockApi.getRequests('POST', '/clubs')).toHaveLength(1));
  return mockApi.getRequests('POST', '/clubs')[0]?.body as CreateClubBody;
}

beforeEach(() => {
  mockApi.get('/timezones', createPage([{ name: 'America/Denver', utcOffsetMinutes: -360 }]));
  mockApi.get('/currencies', createPage([{ code: 'JPY', name: 'Japanese yen', exponent: 0 }]));
  mockApi.post('/clubs', buildClub());
});

test('sends the parsed input', async () => {
  await renderFilledForm();

  expect(await submitForm()).toMatchObject({
    name: 'Riverside Pickleball',
    address: '100 River Road',
    city: 'Austin',
    lat: 30.26,
    lng: -97.74,
    timezone: 'America/Denver',
    currency: 'USD',
    slotPrice: 1250,
    courtCount: 4,
  });
});

test('opens the new club', async () => {
  const { navigationActions } = await renderFilledForm();

  await pressButton('Create club');

  await waitFor(() =>
    expect(navigationActions).toEqual([
      { type: 'REPLACE', name: 'ClubDetail', params: { clubId: 'club-1' } },
    ]),
  );
});

test("validates the price against the currency's decimals", async () => {
  await renderFilledForm();
  await selectOption('Currency', 'Japanese yen');

  await pressButton('Create club');

  expect(await screen.findByText('Enter a whole amount, like 1250.')).toBeOnTheScreen();
});

test('shows the errors of all invalid fields together', async () => {
  await renderFilledForm({ 'Club name': '', Coordinates: 'downtown', 'Court price': '' });

  await pressButton('Create club');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test('omits a deselected day from the opening hours', async () => {
  await renderFilledForm();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

  const { openingHours } = await submitForm();

  expect(openingHours.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('moves a day to the group of hours that selects it', async () => {
  await renderFilledForm();
  await pressButton('Different hours on some days');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday', checked: false }));

  const { openingHours } = await submitForm();
  expect(openingHours.filter(({ weekday }) => weekday === 0)).toHaveLength(1);
});

test("fills the coordinates from the phone's position", async () => {
  await renderScreen(CreateClubScreen);

  await pressButton('Use my location');

  expect(await screen.findByDisplayValue('30.26720, -97.74310')).toBeOnTheScreen();
});

test('offers Settings when location is refused', async () => {
  const services = createTestServices();
  services.location.permission.status = 'denied';
  await renderScreen(CreateClubScreen, { services });

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('keeps the input when the server is unreachable', async () => {
  mockApi.post('/clubs', dropConnection);
  await renderFilledForm();

  await pressButton('Create club');

  await screen.findByText(/can't reach Dinkline/);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Austin');
});
