import { createTestClub } from './support/clubs';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test("Directions opens the maps app at the club's coordinates", async ({ page, openApp }) => {
  const club = await createTestClub(await createUser());
  await openApp(await createUser(), `/clubs/${club.id}`);

  await page.getByRole('button', { name: 'Directions' }).click();

  expect(await page.evaluate(() => fakeServices.systemApps.destinations)).toEqual([
    { name: 'Riverside Pickleball', lat: 30.26, lng: -97.74 },
  ]);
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
