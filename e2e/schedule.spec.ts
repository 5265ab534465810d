import { getBooking } from '@/api/generated/bookings';
import { getSchedule } from '@/api/generated/schedule';

import { bookCourt, NEXT_DAY_PERIOD } from './support/bookings';
import { pressButtons } from './support/buttons';
import { createClubWithMember } from './support/clubs';
import { expect, test } from './support/fixtures';

const DATE = '2027-06-02';

async function createClubWithBooking() {
  const { club, staff, player } = await createClubWithMember();
  const booking = await bookCourt(player, club, NEXT_DAY_PERIOD);
  return { club, staff, player, booking, path: `/console/${club.id}/schedule?date=${DATE}` };
}

test('staff book a weekly hour for a caller', async ({ openApp }) => {
  const { club, staff, path } = await createClubWithBooking();
  const page = await openApp(staff, path);
  await page.getByRole('checkbox', { name: 'Court 2, 7:00 AM' }).click();
  await page.getByRole('checkbox', { name: 'Court 2, 7:30 AM' }).click();
  await pressButtons(page, 'Book');
  await page.getByRole('radio', { name: 'A caller' }).click();
  await page.getByLabel("Caller's name").fill('Pat Lee');
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('radio', { name: /^2 Wednesdays/ }).click();

  await pressButtons(page, 'Book court');

  await expect(
    page.getByRole('button', { name: 'Court 2, 7:00–8:00 AM, Pat Lee, To collect' }),
  ).toBeVisible();
  const nextWeek = await getSchedule(club.id, { date: '2027-06-09' }, staff.auth);
  expect(nextWeek.reservations).toMatchObject([{ title: 'Pat Lee', courtLabel: 'Court 2' }]);
});

test('staff move a booking to another court', async ({ openApp }) => {
  const { staff, player, booking, path } = await createClubWithBooking();
  const page = await openApp(staff, path);
  await page.getByRole('button', { name: /Maya Ortiz/ }).click();
  await page.getByRole('button', { name: /Move to another court/ }).click();
  await page.getByRole('radio', { name: /Court 3/ }).click();

  await pressButtons(page, 'Move to Court 3');

  await expect(page.getByRole('button', { name: /^Court 3, .*Maya Ortiz/ })).toBeVisible();
  expect(await getBooking(booking.id, player.auth)).toMatchObject({ courtLabel: 'Court 3' });
});

test('a closure shows who is affected, then refunds them', async ({ openApp }) => {
  const { staff, player, booking, path } = await createClubWithBooking();
  const page = await openApp(staff, path);
  await pressButtons(page, 'Close courts');
  await page.getByRole('button', { name: /All courts/ }).click();
  await pressButtons(page, 'Rain', 'Close courts');
  await expect(page.getByText('This affects 1 reservation')).toBeVisible();

  await pressButtons(page, 'Close and refund');

  await expect(page.getByRole('button', { name: /Rain, Closed/ })).toHaveCount(4);
  expect(await getBooking(booking.id, player.auth)).toMatchObject({
    receipt: { status: 'refunded' },
  });
});
