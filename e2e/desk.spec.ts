import { cancelBooking, listMyBookings } from '@/api/generated/bookings';
import { createDeskBooking } from '@/api/generated/schedule';

import { bookCourt, buildCourtRequest } from './support/bookings';
import { pressButtons } from './support/buttons';
import { createClubWithMember, getRewardBalance } from './support/clubs';
import { expect, test } from './support/fixtures';

test("collecting at the desk marks the player's receipt paid and credits the points", async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const { club, staff, player } = await createClubWithMember();
  await createDeskBooking(club.id, { ...buildCourtRequest(club), userId: player.id }, staff.auth);
  const playerPage = await openSecondApp(player, '/activity/receipts');
  await expect(playerPage.getByText('Pay at the club')).toBeVisible();
  await openApp(staff, `/console/${club.id}/payments`);

  await page.getByRole('button', { name: 'Maya Ortiz' }).click();
  await pressButtons(page, 'Mark $20.00 collected');

  await expect(page.getByText('Nothing to collect')).toBeVisible();
  await playerPage.reload();
  await expect(playerPage.getByText('Paid', { exact: true })).toBeVisible();
  expect(await getRewardBalance(player, club)).toBe(20);
});

test('money collected for a cancelled booking is returned and recorded', async ({
  page,
  openApp,
}) => {
  const { club, staff, player } = await createClubWithMember();
  await createDeskBooking(club.id, { ...buildCourtRequest(club), userId: player.id }, staff.auth);
  await openApp(staff, `/console/${club.id}/payments`);
  await page.getByRole('button', { name: 'Maya Ortiz' }).click();
  await pressButtons(page, 'Mark $20.00 collected');
  await expect(page.getByText('Nothing to collect')).toBeVisible();
  const { items } = await listMyBookings(undefined, player.auth);
  await cancelBooking(items[0]?.id ?? '', player.auth);

  await page.getByRole('radio', { name: 'To return' }).click();
  await page.getByRole('button', { name: 'Maya Ortiz' }).click();
  await pressButtons(page, 'Mark $20.00 returned');
  await page.getByRole('radio', { name: 'Activity' }).click();

  await expect(page.getByText('Returned by Owen H. · 7:00 AM')).toBeVisible();
});

test('the report charts a sale and exports it', async ({ page, openApp }) => {
  const { club, staff, player } = await createClubWithMember();
  await bookCourt(player, club);
  await openApp(staff, `/console/${club.id}/reports`);

  await expect(page.getByRole('slider', { name: 'Revenue chart' })).toHaveAttribute(
    'aria-valuetext',
    'Tue, Jun 1: $20.00',
  );
  await pressButtons(page, 'Export payments as CSV');

  await expect
    .poll(() => page.evaluate(() => fakeServices.shareSheet.files[0]?.content))
    .toMatch(/^\uFEFFDate,.*\n2027-06-01,07:00,Sale,Court booking,Court 1,Maya Ortiz,20\.00,/);
});
