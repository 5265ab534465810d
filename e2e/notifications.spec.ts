import type { Page } from '@playwright/test';

import { cancelBookingAsStaff } from '@/api/generated/schedule';

import { bookCourt } from './support/bookings';
import { createClubWithMember } from './support/clubs';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function createPaidBooking() {
  const { club, staff, player } = await createClubWithMember();
  const period = { start: '2027-06-04T17:30:00-05:00', end: '2027-06-04T18:30:00-05:00' };
  const booking = await bookCourt(player, club, period);
  const cancelAsStaff = () => cancelBookingAsStaff(booking.id, { reason: 'Rain' }, staff.auth);
  return { player, booking, cancelAsStaff };
}

const getBell = (page: Page, unreadCount: number) =>
  page.getByRole('button', { name: `Notifications, ${unreadCount} unread` });

const listReminderTitles = (page: Page) =>
  page.evaluate(() =>
    fakeServices.reminderScheduler.remindersByGroup.upcoming?.map(({ title }) => title),
  );

test('a staff cancellation arrives as a push and on the badge', async ({ page, openApp }) => {
  const { player, booking, cancelAsStaff } = await createPaidBooking();
  await Promise.all([page.waitForResponse(`${API_URL}/events`), openApp(player)]);

  await cancelAsStaff();

  await expect(getBell(page, 2)).toBeVisible();
  expect(await page.evaluate(() => fakeServices.pushGateway.sentMessages)).toMatchObject([
    {
      userId: player.id,
      kind: 'refund',
      title: 'Booking cancelled',
      path: `bookings/${booking.id}`,
    },
  ]);
});

test('a cancellation removes the reminder', async ({ page, openApp }) => {
  const { player, cancelAsStaff } = await createPaidBooking();
  await Promise.all([page.waitForResponse(`${API_URL}/events`), openApp(player)]);
  await expect.poll(() => listReminderTitles(page)).toEqual(['In an hour: Court 1']);

  await cancelAsStaff();

  await expect.poll(() => listReminderTitles(page)).toEqual([]);
});

test('a notification sent while offline shows after reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  const { player, cancelAsStaff } = await createPaidBooking();
  await openApp(player);
  await expect(getBell(page, 1)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await cancelAsStaff();

  await context.setOffline(false);

  await expect(getBell(page, 2)).toBeVisible();
});

test('a notification opens its subject and becomes read', async ({ page, openApp }) => {
  const { player, booking } = await createPaidBooking();
  await openApp(player);
  await getBell(page, 1).click();

  await page.getByRole('button', { name: /^New: Court booked/ }).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Court booked/ })).toBeVisible();
});
