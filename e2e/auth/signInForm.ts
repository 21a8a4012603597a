import type { Page } from '@playwright/test';

import type { TestUser } from '../support/DevConsole';

export async function fillAccount(page: Page, user: TestUser): Promise<void> {
  await page.getByRole('textbox', { name: 'Company domain' }).fill(user.domain);
  await page.getByRole('textbox', { name: 'User ID' }).fill(user.userId);
}

export async function submitSignIn(page: Page, user: TestUser): Promise<void> {
  await fillAccount(page, user);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function submitNewPassword(page: Page, code: string): Promise<void> {
  await enterCode(page, code);
  await page.getByLabel('New password', { exact: true }).fill('a new long password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}
