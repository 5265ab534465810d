import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { cancelBooking } from '@/api/generated/bookings';

import { bookCourt } from './support/bookings';
import { getButton } from './support/buttons';
import { createTestClub } from './support/clubs';
import { runJobs, setServerTime } from './support/devServer';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

/** Asserts that Checkout is open with a hold at `timeText`. */
async function expectCheckout(page: Page, timeText: string) {
  await expect(page.getByText(/^Held for/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(timeText).filter({ visible: true }).first()).toBeVisible();
}

async function createSingleCourtClub() {
  const [otherPlayer, player] = await Promise.all([createUser('Sam Kim'), createUser()]);
  const club = await createTestClub(otherPlayer, { courtCount: 1 });
  return { otherPlayer, player, club, gridPath: `/clubs/${club.id}/courts?date=2027-06-03` };
}

test('Home to a confirmed booking takes 4 taps with the rewards step', async ({
  page,
  openApp,
}) => {
  const { club, player } = await createSingleCourtClub();
  // An earlier booking joins the club and earns the points that the rewards step offers.
  await bookCourt(player, club);
  await openApp(player);

  await getButton(page, 'Book Today, 7:30–8:30 AM, $20').tap();
  await getButton(page, 'Continue').tap();
  await expect(page.getByText('Use your points?')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await getButton(page, /^Pay \$/).tap();

  await expect(page.getByRole('alert').getByText('Court booked')).toBeVisible();
});

test('Find a court lists the clubs that are free and books one', async ({ page, openApp }) => {
  const [staff, player] = await Promise.all([createUser('Sam Kim'), createUser()]);
  const city = `Town ${randomUUID().slice(0, 8)}`;
  await createTestClub(staff, { city, name: 'Free Club' });
  const fullClub = await createTestClub(staff, { city, name: 'Full Club', courtCount: 1 });
  const period = { start: '2027-06-01T10:30:00-05:00', end: '2027-06-01T11:00:00-05:00' };
  await bookCourt(staff, fullClub, period);
  await openApp(player, '/play');

  await page.getByRole('radio', { name: 'Find a court' }).click();
  await page.getByLabel('Search by city').fill(city);
  await getButton(page, /^Start time/).click();
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await page.getByRole('radio', { name: '90 min' }).click();
  const bookButton = getButton(page, 'Book Free Club at 10:00 AM, $30');
  await expect(bookButton).toBeVisible();
  await expect(page.getByText('Full Club')).toHaveCount(0);
  await bookButton.click();

  await expectCheckout(page, '10:00–11:30 AM');
});

test('Book again holds the same court and time next week', async ({ page, openApp }) => {
  const { club, player } = await createSingleCourtClub();
  await bookCourt(player, club);
  await setServerTime('2027-06-04T09:00:00-05:00');
  await openApp(player, '/activity/bookings');

  await getButton(page, /Court 1 · Riverside Pickleball/).click();
  await getButton(page, 'Book again').click();

  await expectCheckout(page, '10:00–11:00 AM');
  await expect(page.getByText('Thursday, June 10')).toBeVisible();
});

test('a lost slot offers the nearest free times', async ({ page, openApp }) => {
  const { club, player, otherPlayer, gridPath } = await createSingleCourtClub();
  await openApp(player, gridPath);
  await page.getByRole('checkbox', { name: 'Court 1, 10:00 AM' }).click();
  await bookCourt(otherPlayer, club);

  // The second label applies if the grid's poll has already seen the booking.
  await getButton(page, /Continue|See other times/).click();
  await getButton(page, 'Book Court 1 at 9:30 AM, $10').click();

  await expectCheckout(page, '9:30–10:00 AM');
});

test('a slot alert notifies when the time frees and opens its grid', async ({ page, openApp }) => {
  const { club, player, otherPlayer, gridPath } = await createSingleCourtClub();
  const booking = await bookCourt(otherPlayer, club);
  await openApp(player, gridPath);
  await getButton(page, 'Court 1, 10:00–11:00 AM, Taken').click();
  await getButton(page, 'Alert me if a court opens').click();
  await expect(page.getByText('Alert set')).toBeVisible();

  await cancelBooking(booking.id, otherPlayer.auth);
  await runJobs();

  await page.goto('/notifications');
  await getButton(page, /A court just opened up/).click();
  await expect(page.getByRole('radio', { name: 'Thursday, June 3' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Court 1, 10:00 AM' })).toBeVisible();
});
