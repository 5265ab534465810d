import { expect, type Page } from '@playwright/test';

import { getSignInCode } from './devServer';
import { createEmailAddress } from './users';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

export async function requestCode(page: Page, email: string): Promise<string> {
  await submitEmail(page, email);
  return getSignInCode(email);
}

export async function completeSignUp(page: Page, code: string, displayName: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('radio', { name: '3.0' }).click();
  await page.getByRole('button', { name: "Let's play" }).click();
}

export async function signUp(page: Page): Promise<void> {
  await completeSignUp(page, await requestCode(page, createEmailAddress()), 'Pat Lee');
}
