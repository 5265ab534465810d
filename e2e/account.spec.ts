import { getMe } from '@/api/generated/account';
import { signOut } from '@/api/generated/auth';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { requestCode, signUp } from './support/signIn';
import { createEmailAddress, createUser } from './support/users';

test('a new player signs up and stays signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.reload();

  await expect(page.getByText('Pat Lee', { exact: true })).toBeVisible();
  await expect(page.getByText('3.0 · Intermediate')).toBeVisible();
});

test('a deep link opens after sign-up', async ({ page }) => {
  await page.goto('/notifications');

  await signUp(page);

  await expect(page.getByText('No notifications yet')).toBeVisible();
});

test('the right code works after a wrong one', async ({ page }) => {
  await page.goto('/');
  const code = await requestCode(page, createEmailAddress());
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('Welcome to Dinkline')).toBeVisible();
});

test('a saved profile shows on return', async ({ page, openApp }) => {
  await openApp(await createUser(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('Maya Chen');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Maya Chen', { exact: true })).toBeVisible();
});

test('sign-out revokes the auth token and clears the cache', async ({ page, openApp }) => {
  const user = await createUser();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(user, '/profile');
  await expect.poll(readStorage).toContain(user.email);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByLabel('Email')).toBeVisible();
  await expect(getMe(user.auth)).rejects.toMatchObject({ status: 401 });
  expect(await readStorage()).not.toContain(user.id);
});

test('an offline sign-out revokes the auth token on reconnection', async ({
  page,
  context,
  openApp,
}) => {
  const user = await createUser();
  await openApp(user, '/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();

  await context.setOffline(false);

  await expect(() => expect(getMe(user.auth)).rejects.toMatchObject({ status: 401 })).toPass();
});

test('an auth token revoked elsewhere signs the app out', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(user);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await signOut(user.auth);

  await expect(page.getByLabel('Email')).toBeVisible();
});

test('airplane mode disables saving until the connection returns', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(await createUser(), '/profile/edit');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeEnabled();

  await context.setOffline(true);
  await expect(saveButton).toBeDisabled();
  await context.setOffline(false);

  await expect(saveButton).toBeEnabled();
});

test('a request that times out offers Retry', async ({ page, openApp }) => {
  const notificationsUrl = `${API_URL}/me/notifications`;
  await page.route(notificationsUrl, () => {});
  await openApp(await createUser(), '/notifications');
  await expect(page.getByText('That took too long.')).toBeVisible({ timeout: 30_000 });
  await page.unroute(notificationsUrl);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('No notifications yet')).toBeVisible();
});
