import type { Page } from '@playwright/test';

import type { DevConsole, TestUser } from '../support/DevConsole';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getTab,
  launchFromNotification,
  restartOffline,
  waitForCachedText,
} from '../support/phone';

function deliverVoicemail(devConsole: DevConsole, { domain, extension }: TestUser, from?: string) {
  return devConsole.post<{ text: string }>('/dev/voicemail', { domain, extension, from });
}

const getRow = (page: Page) => page.getByRole('button', { name: /^\(415\) 555-0157, / });

async function expectAudioToPlay(page: Page): Promise<void> {
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[1-9]|1\d)$/);
}

test('acceptance 7: opening a new voicemail plays it, shows the transcript and clears the dot', async ({
  signIn,
  company,
  devConsole,
}) => {
  const { page } = await signIn(company.users.daniel, { path: '/voicemail' });
  await expect(page.getByText('No voicemail')).toBeVisible();
  const { text } = await deliverVoicemail(devConsole, company.users.daniel);
  await expect(getTab(page, 'Voicemail')).toHaveAccessibleName('Voicemail, 1 unread');
  await expect(getRow(page)).toHaveAccessibleName(/, unread, /);

  await getRow(page).click();

  await expectAudioToPlay(page);
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRow(page)).not.toHaveAccessibleName(/, unread, /);
  await expect(getTab(page, 'Voicemail')).toHaveAccessibleName('Voicemail');
});

test('Delete moves a voicemail out of Inbox, and Undo brings it back', async ({
  signIn,
  company,
  devConsole,
}) => {
  await deliverVoicemail(devConsole, company.users.daniel);
  await deliverVoicemail(devConsole, company.users.daniel, '+14155550168');
  const { page } = await signIn(company.users.daniel, { path: '/voicemail' });
  await getRow(page).click();

  await getButton(page, 'Delete').click();
  await expect(getTab(page, 'Voicemail')).toBeVisible();
  await expect(getRow(page)).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(getRow(page)).toBeVisible();
});

test('a push opens the voicemail from a cold start', async ({ signIn, company, devConsole }) => {
  const { page, deviceId } = await signIn(company.users.daniel);
  const { text } = await deliverVoicemail(devConsole, company.users.daniel);

  await launchFromNotification(page, await devConsole.waitForPush(deviceId));

  await expect(getButton(page, 'Call back')).toBeVisible();
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
});

test('a transcript is readable after a cold start offline', async ({
  signIn,
  company,
  devConsole,
}) => {
  const { text } = await deliverVoicemail(devConsole, company.users.daniel);
  const { page } = await signIn(company.users.daniel, { path: '/voicemail' });
  await expect(getRow(page)).toBeVisible();
  await waitForCachedText(page, company.users.daniel.email);
  await waitForCachedText(page, text);

  await restartOffline(page);

  await getRow(page).click();
  await expect(page.getByText('Reconnect to listen or call back.')).toBeVisible();
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
});
