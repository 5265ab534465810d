import {
  createCoachRequest,
  getCoachRequest,
  listMyCoachRequests,
} from '@/api/generated/coach-requests';
import { listCoaches } from '@/api/generated/coaches';

import { pressButtons } from './support/buttons';
import { createClubWithStaff } from './support/clubs';
import { createTestCoach } from './support/coaching';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function createClubWithCoach(published = true) {
  const { staff, club } = await createClubWithStaff();
  return { club, coach: await createTestCoach(staff, club, published), player: await createUser() };
}

test('acceptance check 9: an accepted request becomes paid through checkout', async ({
  openApp,
  openSecondApp,
}) => {
  const { club, coach, player } = await createClubWithCoach();
  const page = await openApp(player, `/clubs/${club.id}`);
  await page.getByRole('button', { name: /Coaches/ }).click();
  await page.getByRole('button', { name: 'Request a lesson with Rosa' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await page.getByRole('radio', { name: /10:00 AM/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Waiting for Rosa to answer')).toBeVisible();

  const coachPage = await openSecondApp(coach.user);
  await coachPage.getByRole('button', { name: /Coach inbox/ }).click();
  await coachPage.getByRole('button', { name: 'Accept', exact: true }).click();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await pressButtons(page, 'Check out · $60.00', 'Continue', 'Pay $60.00', 'Done');

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  const { items } = await listMyCoachRequests({}, player.auth);
  expect(items).toMatchObject([{ status: 'paid', minutes: 60 }]);
});

test('a player accepts the time that the coach suggests', async ({ openApp, openSecondApp }) => {
  const { coach, player } = await createClubWithCoach();
  const body = { coachId: coach.profile.id, date: '2027-06-03', startTime: '10:00', minutes: 60 };
  const request = await createCoachRequest(body, player.auth);
  const coachPage = await openSecondApp(coach.user, '/coach-inbox');
  await coachPage.getByRole('button', { name: 'Suggest another time' }).click();
  await coachPage.getByRole('button', { name: /^Time/ }).click();
  await coachPage.getByRole('radio', { name: /11:30 AM/ }).click();
  await coachPage.getByRole('button', { name: 'Send suggestion' }).click();
  const page = await openApp(player, '/activity/coaching');

  await page.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  expect(await getCoachRequest(request.id, player.auth)).toMatchObject({
    status: 'accepted',
    start: '2027-06-03T11:30:00-05:00',
  });
});

test('a new coach writes and publishes a profile', async ({ openApp }) => {
  const { club, coach, player } = await createClubWithCoach(false);
  const page = await openApp(coach.user, '/coach-inbox');
  await page.getByRole('button', { name: /Your coach profile/ }).click();
  await page.getByLabel('About you').fill('Dinks and drops');
  await page.getByRole('switch', { name: /Publish my profile/ }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  expect((await listCoaches(club.id, {}, player.auth)).items).toMatchObject([
    { bio: 'Dinks and drops' },
  ]);
});
