import type { Page } from '@playwright/test';

import { startQueue } from '@/api/generated/queue';

import { createTestCrew } from './support/crews';
import { expect, test } from './support/fixtures';
import { createQueueSession } from './support/queue';
import { createUser } from './support/users';

const STATUS_TIMEOUT_MS = 5_000;

/** One party of four is on Court 1, and the player's party of four is on deck. */
async function startWithPlayerOnDeck() {
  const player = await createUser('Maya Ortiz');
  const { staff, sessionId } = await createQueueSession([
    [await createUser('Ana Ruiz'), 4],
    [player, 4],
  ]);
  await startQueue(sessionId, { checkInAll: true }, staff.auth);
  return { player, staff, sessionId };
}

async function finishGame(staffPage: Page) {
  await staffPage.getByRole('button', { name: 'Game over on Court 1' }).click();
}

function listPushBodies(page: Page) {
  return page.evaluate(() => fakeServices.pushGateway.sentMessages.map(({ body }) => body));
}

test('acceptance check 6: an advance shows the court within 5 seconds and sends a push', async ({
  openApp,
  openSecondApp,
}) => {
  const { player, staff, sessionId } = await startWithPlayerOnDeck();
  const playerPage = await openApp(player, `/queue/${sessionId}`);
  const staffPage = await openSecondApp(staff, `/queue/${sessionId}/run`);
  const status = playerPage.getByTestId('queue-status');
  await expect(status).toContainText('On deck');

  await finishGame(staffPage);

  await expect(status).toContainText(/On court.*Court 1/, { timeout: STATUS_TIMEOUT_MS });
  await expect.poll(() => listPushBodies(playerPage)).toEqual(["It's your turn. Head to Court 1."]);
  await expect
    .poll(() => playerPage.evaluate(() => fakeServices.liveStatus.states.at(-1)?.headline))
    .toBe("You're on Court 1");
});

test('a refused push does not block the status change', async ({ openApp, openSecondApp }) => {
  const { player, staff, sessionId } = await startWithPlayerOnDeck();
  const playerPage = await openApp(player, '/');
  const staffPage = await openSecondApp(staff, `/queue/${sessionId}/run`);
  await expect(playerPage.getByText("You're up next")).toBeVisible();
  await playerPage.evaluate(() => (fakeServices.pushGateway.isRefusing = true));

  await finishGame(staffPage);

  await expect(playerPage.getByText("You're on Court 1")).toBeVisible({
    timeout: STATUS_TIMEOUT_MS,
  });
  expect(await listPushBodies(playerPage)).toEqual([]);
});

test('undo returns the players of a wrong tap to their court', async ({ openApp }) => {
  const { staff, sessionId } = await startWithPlayerOnDeck();
  const page = await openApp(staff, `/queue/${sessionId}/run`);
  await finishGame(page);
  await expect(page.getByTestId('court-Court 1')).toContainText('Maya');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('court-Court 1')).toContainText('Ana');
});

test('a crew goes on court as one unit and is offered the match form', async ({
  openApp,
  openSecondApp,
}) => {
  const player = await createUser('Maya Ortiz');
  const crewMate = await createUser('Alex Whitfield');
  const { staff, sessionId } = await createQueueSession([
    [await createUser('Ana Ruiz'), 4],
    [player, 1],
    [await createUser('Ben Adler'), 3],
    [await createUser('Cal Dempsey'), 2],
    [crewMate, 1],
  ]);
  const crew = await createTestCrew(player, [crewMate]);
  await startQueue(sessionId, { checkInAll: true }, staff.auth);
  const playerPage = await openApp(player, `/crews/${crew.id}`);
  const staffPage = await openSecondApp(staff, `/queue/${sessionId}/run`);

  await playerPage.getByRole('button', { name: 'Queue up' }).click();
  await playerPage.getByRole('checkbox', { name: /Alex/ }).click();
  await playerPage.getByRole('button', { name: 'Queue together' }).click();
  await expect(staffPage.getByText('Net Gains')).toBeVisible();
  await finishGame(staffPage);
  await expect(staffPage.getByTestId('court-Court 1')).toContainText(/Cal.*Maya.*Alex/);
  await finishGame(staffPage);
  await playerPage.getByRole('button', { name: 'Record it' }).click();

  await expect(playerPage.getByRole('heading', { name: 'Record a match' })).toBeVisible();
  await expect(playerPage).toHaveURL(new RegExp(`${player.id}.*${crewMate.id}`));
});
