import { bookCourt } from './support/bookings';
import { createTestClub } from './support/clubs';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('a player sees their refund, deletes their account and is signed out', async ({ openApp }) => {
  const club = await createTestClub(await createUser('Owen Hart'));
  const player = await createUser();
  await bookCourt(player, club);
  const page = await openApp(player, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('$20.00 refund')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test("a club's only staff member is told why they cannot delete", async ({ openApp }) => {
  const staff = await createUser('Owen Hart');
  await createTestClub(staff);

  const page = await openApp(staff, '/profile/delete');

  await expect(page.getByText("You're the only staff at Riverside Pickleball")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
