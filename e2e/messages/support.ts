import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { ROOT_DIRECTORY } from '../../scripts/processes';
import type { DevConsole, TestUser } from '../support/DevConsole';
import type { JsonClient } from '../support/JsonClient';
import { getButton } from '../support/phone';

export const REMOTE_NUMBER = '+12025550142';
const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

interface Submission {
  id: string;
  from: string;
  to: string;
  text: string | null;
}

export function createChat(api: JsonClient, user: TestUser): Promise<Schemas['ThreadSchema']> {
  return api.post('/threads/chat', { memberIds: [user.id] });
}

/** The thread's messages, oldest first. */
export async function listMessages(api: JsonClient, threadId: string) {
  const url = `/threads/${threadId}/messages`;
  return (await api.get<Schemas['MessagePage']>(url, { limit: 100 })).items.reverse();
}

/** What the carrier has been asked to send from a business number, newest first. */
export async function listSubmissions(devConsole: DevConsole, from: string) {
  return (await devConsole.get<{ items: Submission[] }>('/dev/sms', { from })).items;
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^(Message|Text message)/ });
}

export function getBubbles(page: Page) {
  return page.getByTestId('message').filter({ visible: true });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').press('Enter');
}

export async function attachImage(page: Page): Promise<void> {
  await getButton(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await chooser).setFiles(IMAGE_PATH);
  await getButton(page, 'Remove photo').waitFor();
}

export async function startNew(page: Page, kind: 'Chat' | 'SMS'): Promise<void> {
  await getButton(page, 'New').click();
  await page.getByRole('dialog').getByRole('button', { name: kind }).click();
}
