import { getBooking } from '@/api/generated/bookings';
import { getClub, updateClub } from '@/api/generated/clubs';

import { bookCourt } from './support/bookings';
import { pressButtons } from './support/buttons';
import { createClubWithMember } from './support/clubs';
import { expect, test } from './support/fixtures';

test('staff add a peak price', async ({ openApp }) => {
  const { staff, club } = await createClubWithMember();
  const page = await openApp(staff, '/console');
  await pressButtons(page, /Courts, hours and prices/, /Prices/, 'Add a peak price');
  await page.getByLabel('Peak price 1').fill('12,50');

  await pressButtons(page, 'Save');

  await expect(page.getByText('$10 for 30 min · 1 peak price')).toBeVisible();
  expect((await getClub(club.id, {}, staff.auth)).priceRules).toEqual([
    { weekdays: [1, 2, 3, 4, 5], startTime: '17:00', endTime: '20:00', price: 1250 },
  ]);
});

test('switching coaching off hides Coaches from players', async ({ openApp, openSecondApp }) => {
  const { staff, player, club } = await createClubWithMember();
  const page = await openApp(staff, '/console');
  await pressButtons(page, /Features and rewards/);

  await page.getByRole('switch', { name: 'Coaching' }).click();
  await pressButtons(page, 'Save');

  await expect(page.getByText('4 of 5 features on')).toBeVisible();
  const playerPage = await openSecondApp(player, `/clubs/${club.id}`);
  await expect(playerPage.getByText('Sessions', { exact: true })).toBeVisible();
  await expect(playerPage.getByText('Coaches', { exact: true })).toBeHidden();
});

test('a settings form opens with values changed since the club was cached', async ({ openApp }) => {
  const { staff, club } = await createClubWithMember();
  const page = await openApp(staff, `/console/${club.id}/setup`);
  await expect(page.getByText(/24-hour cancellation/)).toBeVisible();
  await updateClub(club.id, { cancelHours: 48 }, staff.auth);
  await page.clock.setSystemTime(Date.now() + 60_000);

  await pressButtons(page, /Booking limits/);

  await expect(page.getByLabel('Free cancellation')).toHaveValue('48');
});

test('deactivating a booked court cancels the booking after confirmation', async ({ openApp }) => {
  const { staff, player, club } = await createClubWithMember();
  const booking = await bookCourt(player, club);
  const page = await openApp(staff, `/console/${club.id}/courts`);
  await pressButtons(page, /Court 1/, 'Deactivate court');
  await expect(page.getByText('Maya Ortiz')).toBeVisible();
  expect((await getBooking(booking.id, player.auth)).status).toBe('confirmed');

  await pressButtons(page, 'Deactivate court');

  await expect(page.getByRole('button', { name: 'Activate Court 1' })).toBeVisible();
  expect((await getBooking(booking.id, player.auth)).status).toBe('cancelled');
});

test('closing on a booked day previews the refund', async ({ openApp }) => {
  const { staff, player, club } = await createClubWithMember();
  await bookCourt(player, club);
  const page = await openApp(staff, `/console/${club.id}/setup`);
  await pressButtons(page, /Opening hours/);
  await page.getByRole('checkbox', { name: 'Thursday' }).click();

  await pressButtons(page, 'Save');

  await expect(page.getByText("We'll refund $20.00")).toBeVisible();
  await pressButtons(page, 'Change hours');
  await expect(page.getByText('Opening hours saved')).toBeVisible();
});

test('staff upload a club photo', async ({ openApp }) => {
  const { staff, club } = await createClubWithMember();
  const page = await openApp(staff, `/console/${club.id}/details`);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add a photo');

  await (await fileChooser).setFiles('assets/favicon.png');

  const photo = page.locator('img[src*="/photos/"]').last();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('staff find a member and add points with a reason', async ({ openApp }) => {
  const { staff } = await createClubWithMember();
  const page = await openApp(staff, '/console');
  await pressButtons(page, /People/);
  await page.getByLabel('Search by name or email').fill('ort');
  await pressButtons(page, /Maya Ortiz/, 'Adjust');
  await page.getByLabel('Points', { exact: true }).fill('50');
  await page.getByLabel('Reason').fill('Ladder win');

  await pressButtons(page, 'Add points');

  await expect(page.getByText('50 points', { exact: true })).toBeVisible();
  await pressButtons(page, /Points history/);
  await expect(page.getByText('Adjusted by Owen Hart')).toBeVisible();
});

test('a member added to the staff can open the console', async ({ openApp, openSecondApp }) => {
  const { staff, player, club } = await createClubWithMember();
  const page = await openApp(staff, `/console/${club.id}/people/${player.id}`);

  await pressButtons(page, /Full access/, 'Add to staff');

  await expect(page.getByText('Added to staff')).toBeVisible();
  const playerPage = await openSecondApp(player, '/console');
  await expect(playerPage.getByText('2 members · 2 staff')).toBeVisible();
});

test('staff appoint a coach at an hourly rate', async ({ openApp }) => {
  const { staff, player, club } = await createClubWithMember();
  const page = await openApp(staff, `/console/${club.id}/people/${player.id}`);
  await pressButtons(page, /Appoint as coach/);
  await page.getByLabel('Hourly rate').fill('55');

  await pressButtons(page, 'Appoint coach');

  await expect(page.getByText('$55/hr · Profile not published')).toBeVisible();
});
