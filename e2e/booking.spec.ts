import type { Page } from '@playwright/test';

import type { Club } from '@/api/generated/api.schemas';

import { bookCourt, holdCourt } from './support/bookings';
import { getButton } from './support/buttons';
import { createTestClub } from './support/clubs';
import { setServerTime } from './support/devServer';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

const getGridPath = (club: Club) => `/clubs/${club.id}/courts?date=2027-06-03`;
const getCell = (page: Page, name: string) => page.getByRole('checkbox', { name });

async function createClubWithPlayers(courtCount = 4) {
  const [otherPlayer, player] = await Promise.all([createUser('Sam Kim'), createUser()]);
  return { otherPlayer, player, club: await createTestClub(otherPlayer, { courtCount }) };
}

test('a player books a range of slots and finds it in Bookings', async ({ page, openApp }) => {
  const { club, player } = await createClubWithPlayers();
  await openApp(player, `/clubs/${club.id}/courts`);

  await page.getByRole('radio', { name: 'Thursday, June 3' }).click();
  await getCell(page, 'Court 2, 6:30 AM').click();
  await getCell(page, 'Court 2, 7:30 AM').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText(/^Held for/)).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay $30.00').click();
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Activity' }).click();

  await expect(page.getByRole('button', { name: /6:30–8:00 AM · \$30\.00/ })).toContainText(
    'Confirmed',
  );
});

test('acceptance check 3: a booked cell is taken for another user', async ({ page, openApp }) => {
  const { club, player, otherPlayer } = await createClubWithPlayers();
  await bookCourt(otherPlayer, club);
  await openApp(player, getGridPath(club));

  // The lower half of the block is 10:30.
  await getButton(page, 'Court 1, 10:00–11:00 AM, Taken').click({ position: { x: 30, y: 70 } });
  await expect(page.getByText('Court 1 is taken')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getCell(page, 'Court 1, 10:30 AM')).toHaveCount(0);
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('acceptance check 4: an unpaid hold is free after 10 minutes', async ({ page, openApp }) => {
  const { club, player, otherPlayer } = await createClubWithPlayers();
  await holdCourt(otherPlayer, club);
  await openApp(player, getGridPath(club));
  await expect(getButton(page, 'Court 1, 10:00–11:00 AM, Taken')).toBeVisible();

  await setServerTime('2027-06-01T07:10:00-05:00');

  await expect(getCell(page, 'Court 1, 10:00 AM')).toBeVisible({ timeout: 30_000 });
});

test('acceptance check 12: offline shows cached bookings and disables Book', async ({
  page,
  context,
  openApp,
}) => {
  const { club, player } = await createClubWithPlayers();
  await bookCourt(player, club);
  await openApp(player, '/activity/bookings');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('cancelDeadline'));

  // The preview needs the network to restart, so only the API is cut off until it has loaded.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('My activity')).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByText("You're offline.").filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Court 1 · Riverside Pickleball')).toBeVisible();
  await expect(getButton(page, 'Book a court')).toBeDisabled();
});

test('the last of 24 courts scrolls into view under its header', async ({ page, openApp }) => {
  const { club, player } = await createClubWithPlayers(24);
  await openApp(player, getGridPath(club));
  await getCell(page, 'Court 1, 8:00 AM').hover();

  await page.mouse.wheel(5000, 0);

  await expect(getCell(page, 'Court 24, 8:00 AM')).toBeInViewport();
  await expect(page.getByText('Court 24', { exact: true })).toBeInViewport();
  await expect(getCell(page, 'Court 10, 8:00 AM')).toHaveCount(0);
});
