import { recordCrewResult } from '@/api/generated/crews';

import { getButton } from './support/buttons';
import { createTestCrew } from './support/crews';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function createRivals() {
  const [player, rival] = await Promise.all([createUser(), createUser('Alex Whitfield')]);
  return { player, rival, crew: await createTestCrew(player, [rival]) };
}

async function createRivalsWithResult() {
  const { player, rival, crew } = await createRivals();
  const match = { teamA: [player.id], teamB: [rival.id], scoreA: 11, scoreB: 9 };
  await recordCrewResult(crew.id, match, player.auth);
  return { player, rival, crew };
}

test('acceptance check 10: 11–10 is rejected, and 11–9 is saved and updates the win table', async ({
  openApp,
}) => {
  const { player, crew } = await createRivals();
  const page = await openApp(player, `/crews/${crew.id}`);
  await getButton(page, 'Record a match').click();

  await getButton(page, 'Decrease Team B score').click();
  await getButton(page, 'Save result').click();
  await expect(
    page.getByText('The winner needs at least 11 points and a lead of 2.'),
  ).toBeVisible();
  await getButton(page, 'Decrease Team B score').click();
  await getButton(page, 'Save result').click();

  await expect(getButton(page, 'You, 1st, 1 win, 0 losses, 100%')).toBeVisible();
  await expect(getButton(page, 'Alex, 2nd, 0 wins, 1 loss, 0%')).toBeVisible();
  await expect(getButton(page, 'Edit match: You 11, Alex 9, Today')).toBeVisible();
});

test('a friend joins a new crew from its shared link', async ({ openApp, openSecondApp }) => {
  const ownerPage = await openApp(await createUser(), '/crews');
  await getButton(ownerPage, 'Create a crew').click();
  await ownerPage.getByRole('textbox', { name: 'Crew name' }).fill('Lob City');
  await getButton(ownerPage, 'Create crew').click();
  await getButton(ownerPage, 'Invite players').click();
  const sharedText = await ownerPage.evaluate(() => fakeServices.shareSheet.texts.join());

  const friend = await createUser('Alex Whitfield');
  const friendPage = await openSecondApp(friend, sharedText.split(' ').at(-1));
  await getButton(friendPage, 'Join crew').click();

  await expect(getButton(friendPage, 'Maya, no games')).toBeVisible();
  await expect(getButton(ownerPage, 'Alex, no games')).toBeVisible();
});

test('deleting an edited match empties the win table', async ({ openApp }) => {
  const { player, crew } = await createRivalsWithResult();
  const page = await openApp(player, `/crews/${crew.id}`);
  await getButton(page, /^Edit match/).click();
  await getButton(page, 'Decrease Team B score').click();

  await getButton(page, 'Delete match').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'You, no games')).toBeVisible();
});

test('leaving a match form with input asks first', async ({ openApp }) => {
  const { player, crew } = await createRivals();
  const page = await openApp(player, `/crews/${crew.id}/record`);
  await getButton(page, 'Decrease Team B score').click();

  await getButton(page, 'Back').click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a crew match appears in Games', async ({ openApp }) => {
  const { player } = await createRivalsWithResult();

  const page = await openApp(player, '/activity/games');

  await expect(page.getByText(/11.?–.?9/)).toBeVisible();
});

test('a member leaves the crew', async ({ openApp }) => {
  const { rival, crew } = await createRivals();
  const page = await openApp(rival, `/crews/${crew.id}`);
  await getButton(page, /Members and settings/).click();

  await getButton(page, /Leave crew/).click();
  await getButton(page, 'Leave').click();

  await expect(page.getByText('No crews yet')).toBeVisible();
});
