// The tests share a database, so each search uses a location of its own.
import type { Page } from '@playwright/test';

import { getClub, listMyClubs, updateClub } from '@/api/generated/clubs';

import { createTestClub } from './support/clubs';
import { expect, test } from './support/fixtures';
import { signUp } from './support/signIn';
import { createUser } from './support/users';

function getClubResults(page: Page) {
  return page.getByTestId('club-results').getByRole('button');
}

test('acceptance check 1: a new player who grants location sees clubs by distance', async ({
  page,
  context,
}) => {
  const staff = await createUser();
  const location = { city: 'Lisbon', lng: -9.14 };
  await createTestClub(staff, { ...location, name: 'Middle Club', lat: 38.75 });
  await createTestClub(staff, { ...location, name: 'Far Club', lat: 38.8 });
  await createTestClub(staff, { ...location, name: 'Near Club', lat: 38.73 });
  await context.setGeolocation({ latitude: 38.72, longitude: -9.14 });
  await page.goto('/');
  await signUp(page);
  const locationButton = page.getByRole('button', { name: 'Use my location' });
  await expect(locationButton).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await locationButton.click();

  await expect(getClubResults(page).nth(0)).toContainText('Near Club0.7 mi');
  await expect(getClubResults(page).nth(1)).toContainText('Middle Club2.1 mi');
  await expect(getClubResults(page).nth(2)).toContainText('Far Club5.5 mi');
});

test('acceptance check 2: with location refused, a city search lists its clubs', async ({
  context,
  openApp,
}) => {
  const staff = await createUser();
  await createTestClub(staff, { name: 'Plateau Pickleball', city: 'Montréal' });
  await createTestClub(staff, { name: 'Harbourfront Dinks', city: 'Toronto' });
  // Chromium denies every permission that is absent from this list.
  await context.grantPermissions([]);
  const page = await openApp(await createUser());
  await expect(page.getByText(/Location is off/)).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search by city' }).fill(' montreal');

  await expect(getClubResults(page)).toHaveText([/Plateau Pickleball/]);
});

test('acceptance check 11: a club with coaching off has no Coaches entry', async ({ openApp }) => {
  const staff = await createUser();
  const club = await createTestClub(staff);
  await updateClub(club.id, { features: { coaching: false } }, staff.auth);

  const page = await openApp(await createUser(), `/clubs/${club.id}`);

  await expect(page.getByRole('button', { name: /^Sessions/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Coaches/ })).toBeHidden();
});

test('acceptance check 11: a club with coaching on has a Coaches entry', async ({ openApp }) => {
  const club = await createTestClub(await createUser());

  const page = await openApp(await createUser(), `/clubs/${club.id}`);

  await expect(page.getByRole('button', { name: /^Coaches/ })).toBeVisible();
});

test('a joined club appears on Home', async ({ openApp }) => {
  const club = await createTestClub(await createUser(), { name: 'Kitchen Yard' });
  const page = await openApp(await createUser(), `/clubs/${club.id}`);

  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Kitchen Yard/ })).toBeVisible();
});

test('a user creates a club and becomes its staff member', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, '/create-club');

  await page.getByLabel('Club name').fill('Harbour Pickleball');
  await page.getByLabel('Street address').fill('1 Quay Street');
  await page.getByRole('textbox', { name: 'City', exact: true }).fill('Auckland');
  await page.getByLabel('Coordinates').fill('36.8485° S, 174.7633° E');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('auck');
  await page.getByRole('radio', { name: /^Auckland/ }).click();
  await page.getByRole('button', { name: 'Increase Courts' }).click();
  await page.getByLabel('Court price').fill('12,50');
  await page.getByRole('button', { name: 'Create club' }).click();

  await expect(page.getByRole('heading', { name: 'Harbour Pickleball' })).toBeVisible();
  const { items } = await listMyClubs({}, owner.auth);
  expect(await getClub(items[0]?.id ?? '', {}, owner.auth)).toMatchObject({
    role: 'staff',
    lat: -36.8485,
    lng: 174.7633,
    timezone: 'Pacific/Auckland',
    courtCount: 5,
    slotPrice: 1250,
  });
});
