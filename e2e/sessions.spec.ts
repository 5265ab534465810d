import type { Page } from '@playwright/test';

import {
  cancelSessionEntry,
  createSessionEntry,
  getSession,
  listClubSessions,
} from '@/api/generated/sessions';

import { pressButtons } from './support/buttons';
import { createClubWithStaff } from './support/clubs';
import { setServerTime } from './support/devServer';
import { expect, test } from './support/fixtures';
import { createTestSession, joinAndPay } from './support/sessions';
import { createUser } from './support/users';

/** A player with no points has no rewards step. */
async function completeCheckout(page: Page, payLabel: string) {
  await pressButtons(page, 'Continue', payLabel, 'Done');
}

test('acceptance check 5: a party of 3 is waitlisted when 2 spots are left', async ({
  openApp,
  openSecondApp,
}) => {
  const { staff, club } = await createClubWithStaff();
  const session = await createTestSession(staff, club, { capacity: 4 });
  const firstPage = await openApp(await createUser('Sam Kim'), `/sessions/${session.id}`);
  await firstPage.getByRole('radio', { name: 'Party of 2' }).click();
  await pressButtons(firstPage, 'Join');
  await completeCheckout(firstPage, 'Pay $16.00');
  const player = await createUser();
  const page = await openSecondApp(player, `/sessions/${session.id}`);
  await expect(page.getByText('2 spots left')).toBeVisible();

  await page.getByRole('radio', { name: 'Party of 3' }).click();
  await pressButtons(page, 'Join waitlist');

  await expect(page.getByText('Waitlisted', { exact: true })).toBeVisible();
  const { myEntry } = await getSession(session.id, player.auth);
  expect(myEntry).toMatchObject({ status: 'waitlisted', waitlistPos: 1, partySize: 3 });
});

test('a waitlisted player is offered a freed spot and takes it', async ({ openApp }) => {
  const { staff, club } = await createClubWithStaff();
  const session = await createTestSession(staff, club, { capacity: 1 });
  const joinedEntry = await joinAndPay(staff, session.id);
  const player = await createUser();
  await createSessionEntry(session.id, { partySize: 1 }, player.auth);
  const page = await openApp(player, `/sessions/${session.id}`);
  await expect(page.getByText('1st')).toBeVisible();

  await cancelSessionEntry(joinedEntry.id, staff.auth);
  await expect(page.getByText('left to confirm your spot')).toBeVisible();
  await pressButtons(page, 'Confirm · $8.00');
  await completeCheckout(page, 'Pay $8.00');

  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
  await expect(page.getByText('1 of 1 playing')).toBeVisible();
});

test('staff create a weekly session around a conflict', async ({ openApp }) => {
  const { staff, club } = await createClubWithStaff();
  await createTestSession(staff, club, { title: 'League Day', date: '2027-06-09' });
  const page = await openApp(staff, `/console/${club.id}/sessions`);

  await pressButtons(page, 'New session');
  await page.getByRole('textbox', { name: 'Name' }).fill('Midweek Mixer');
  await page.getByRole('textbox', { name: 'Price per player' }).fill('8');
  await page.getByRole('checkbox', { name: 'Court 1' }).click();
  await pressButtons(page, "Repeat: Doesn't repeat");
  await page.getByRole('radio', { name: '3 Wednesdays, until Jun 16' }).click();
  await pressButtons(page, 'Create session');
  await expect(page.getByText('Court 1 is taken')).toBeVisible();
  await pressButtons(page, 'Create the other 2 weeks');

  await expect(page.getByRole('button', { name: /Midweek Mixer/ })).toHaveCount(2);
  const { items } = await listClubSessions(club.id, {}, staff.auth);
  expect(items.map(({ title, start }) => [title, start])).toEqual([
    ['Midweek Mixer', '2027-06-02T09:00:00-05:00'],
    ['League Day', '2027-06-09T09:00:00-05:00'],
    ['Midweek Mixer', '2027-06-16T09:00:00-05:00'],
  ]);
});

test.describe('on a phone in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test("a Sydney session shows the club's day and time", async ({ openApp }) => {
    await setServerTime('2027-02-01T12:00:00Z');
    const { staff, club } = await createClubWithStaff({ timezone: 'Australia/Sydney' });
    const session = await createTestSession(staff, club, { date: '2027-02-08' });
    expect(Date.parse(session.start)).toBe(Date.parse('2027-02-07T22:00:00Z'));

    const page = await openApp(staff, `/sessions/${session.id}`);

    await expect(page.getByText('Mon, Feb 8 · 9:00–11:00 AM GMT+11')).toBeVisible();
  });
});
