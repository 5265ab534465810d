import { expect, type Page } from '@playwright/test';

import type { Club } from '@/api/generated/api.schemas';
import { addDaysToDate } from '@/shared/helpers/dates';

import { getButton, pressButtons } from './support/buttons';
import type { MailServer } from './support/mailServer';
import { test } from './support/releaseServer';
import { completeSignUp, submitEmail } from './support/signIn';

const PLAYER_EMAIL = 'maya@example.com';
/** The server runs on the real clock. This day is still ahead if midnight passes during the test. */
const DAYS_AHEAD = 2;
const TEST_TIMEOUT_MS = 6 * 60 * 1000;

async function signUpByEmail(page: Page, mailServer: MailServer, email: string, name: string) {
  await page.goto('/');
  await submitEmail(page, email);
  const text = await mailServer.waitForEmail(email, 'is your Dinkline code');
  await completeSignUp(page, /\d{6}/.exec(text)?.[0] ?? '', name);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function createClub(page: Page): Promise<Club> {
  await page.goto('/create-club');
  await page.getByLabel('Club name').fill('Riverside Pickleball');
  await page.getByLabel('Street address').fill('100 River Road');
  await page.getByRole('textbox', { name: 'City', exact: true }).fill('Austin');
  await page.getByLabel('Coordinates').fill('30.26, -97.74');
  await page.getByLabel('Court price').fill('10');
  const response = page.waitForResponse(
    (item) => item.request().method() === 'POST' && item.url().endsWith('/clubs'),
  );
  await pressButtons(page, 'Create club');
  await expect(page.getByRole('heading', { name: 'Riverside Pickleball' })).toBeVisible();
  return (await response).json();
}

/** From 5:00 to 8:00 PM on every day of the week. */
async function addPeakPrice(page: Page, price: string) {
  await page.goto('/console');
  await pressButtons(page, /Courts, hours and prices/, /Prices/, 'Add a peak price');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByLabel('Peak price 1').fill(price);
  await pressButtons(page, 'Save');
  await expect(page.getByText('$10 for 30 min · 1 peak price')).toBeVisible();
}

async function bookSlots(page: Page, gridPath: string, slotNames: string[]) {
  await page.goto(gridPath);
  for (const name of slotNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButtons(page, 'Continue');
  await expect(page.getByText(/^Held for/)).toBeVisible();
  await pressButtons(page, 'Continue', 'Confirm');
}

async function closeCourtsFromNoon(page: Page, schedulePath: string) {
  await page.goto(schedulePath);
  await pressButtons(page, 'Close courts', /All courts/, /^From/);
  await page.getByRole('radio', { name: '12:00 PM' }).click();
  await pressButtons(page, 'Rain', 'Close courts');
  await expect(page.getByText('This affects 1 reservation')).toBeVisible();
  await pressButtons(page, 'Close and refund');
  await expect(getButton(page, /Rain, Closed/)).toHaveCount(4);
}

/** Asserts the amount in the last row that has each label. */
async function expectAmounts(page: Page, amounts: Record<string, string>) {
  for (const [label, amount] of Object.entries(amounts)) {
    const row = page.getByText(label, { exact: true }).last().locator('..');
    await expect(row).toHaveText(`${label}${amount}`);
  }
}

test('a new club takes bookings, refunds a rainy afternoon, and its report adds up', async ({
  page: staffPage,
  browser,
  mailServer,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const playerPage = await browser.newPage();
  await signUpByEmail(staffPage, mailServer, 'owen@example.com', 'Owen Hart');
  await signUpByEmail(playerPage, mailServer, PLAYER_EMAIL, 'Maya Ortiz');
  const club = await createClub(staffPage);
  await addPeakPrice(staffPage, '15');
  const date = addDaysToDate(club.today, DAYS_AHEAD);
  const gridPath = `/clubs/${club.id}/courts?date=${date}`;

  await test.step('a player books a morning and an afternoon, and owes at the club', async () => {
    await bookSlots(playerPage, gridPath, ['Court 1, 9:00 AM, $10']);
    await expect(playerPage.getByText('Pay $10.00 at the club when you arrive.')).toBeVisible();
    await bookSlots(playerPage, gridPath, ['Court 1, 4:30 PM, $10', 'Court 1, 5:00 PM, $15']);
    await expect(playerPage.getByText('Pay $25.00 at the club when you arrive.')).toBeVisible();
    await pressButtons(playerPage, /View receipt/);
    await expectAmounts(playerPage, { 'Court at peak rate, 1 × 30 min': '$15.00' });
  });

  await test.step('staff collect both', async () => {
    await staffPage.goto('/console');
    await pressButtons(staffPage, '$35 To collect', /Maya Ortiz/);
    await staffPage.getByRole('checkbox', { name: /\$25\.00/ }).click();
    await pressButtons(staffPage, 'Mark $35.00 collected');
    await expect(staffPage.getByText('Nothing to collect')).toBeVisible();
  });

  await test.step('rain closes the afternoon, and the player is emailed', async () => {
    await closeCourtsFromNoon(staffPage, `/console/${club.id}/schedule?date=${date}`);
    expect(await mailServer.waitForEmail(PLAYER_EMAIL, 'Booking cancelled')).toContain(
      'at 4:30 PM. Reason: Rain. Collect your $25.00 refund at the club.',
    );
  });

  await test.step('staff return the money', async () => {
    await staffPage.goto('/console');
    await pressButtons(staffPage, 'Review', /Maya Ortiz/, 'Mark $25.00 returned');
    await expect(staffPage.getByText('Nothing to give back')).toBeVisible();
    await playerPage.goto('/activity/receipts');
    await expect(getButton(playerPage, /\$25\.00 Refunded/)).toBeVisible();
    await expect(getButton(playerPage, /\$10\.00 Paid/)).toBeVisible();
  });

  await test.step('the report adds up', async () => {
    await staffPage.goto(`/console/${club.id}/reports`);
    await expectAmounts(staffPage, {
      Sales: '$35.00',
      'Refunds and cancellations': '−$25.00',
      Revenue: '$10.00',
      'Money collected': '$35.00',
      'Money given back': '−$25.00',
      Takings: '$10.00',
    });
  });
});
