import { BOOKING_PERIOD, bookCourt } from './support/bookings';
import { createTestClub } from './support/clubs';
import { expect, test } from './support/fixtures';
import { createTestSession } from './support/sessions';
import { signUp } from './support/signIn';
import { createUser } from './support/users';

test("Directions opens the maps app at the club's coordinates", async ({ page, openApp }) => {
  const club = await createTestClub(await createUser());
  await openApp(await createUser(), `/clubs/${club.id}`);

  await page.getByRole('button', { name: 'Directions' }).click();

  expect(await page.evaluate(() => fakeServices.systemApps.destinations)).toEqual([
    { name: 'Riverside Pickleball', lat: 30.26, lng: -97.74 },
  ]);
});

test("Add to calendar opens the event form with the booking's details", async ({
  page,
  openApp,
}) => {
  const [staff, player] = await Promise.all([createUser(), createUser()]);
  const club = await createTestClub(staff);
  const booking = await bookCourt(player, club);
  await openApp(player, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByText('Added to your calendar')).toBeVisible();
  expect(await page.evaluate(() => fakeServices.calendar.events)).toEqual([
    {
      title: 'Court 1 at Riverside Pickleball',
      location: '100 River Road, Austin',
      ...BOOKING_PERIOD,
    },
  ]);
});

test('a club link survives sign-up', async ({ page }) => {
  const club = await createTestClub(await createUser());
  await page.goto(`/clubs/${club.id}`);

  await signUp(page);

  await expect(page.getByRole('heading', { name: 'Riverside Pickleball' })).toBeVisible();
});

test('a shared link opens the session for another player', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const staff = await createUser();
  const { id } = await createTestSession(staff, await createTestClub(staff));
  await openApp(await createUser(), `/sessions/${id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  const [sharedText] = await page.evaluate(() => fakeServices.shareSheet.texts);

  const otherPage = await openSecondApp(await createUser(), sharedText?.split(' ').at(-1));

  await expect(otherPage.getByRole('heading', { name: 'Saturday Social' })).toBeVisible();
});

test('a shared link opens the club for another player', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const staff = await createUser();
  const club = await createTestClub(staff);
  await openApp(staff, `/clubs/${club.id}`);
  await page.getByRole('button', { name: 'Share club' }).click();
  const [sharedText] = await page.evaluate(() => fakeServices.shareSheet.texts);

  const otherPage = await openSecondApp(await createUser(), sharedText?.split(' ').at(-1));

  await expect(otherPage.getByRole('heading', { name: 'Riverside Pickleball' })).toBeVisible();
});
