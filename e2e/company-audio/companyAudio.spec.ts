import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { expect, test } from '../support/fixtures';
import type { JsonClient } from '../support/JsonClient';
import { getButton } from '../support/phone';

const getCompanyAudio = (api: JsonClient) =>
  api.get<Schemas['CompanyAudioSchema']>('/company-audio');
const getTrackUploadRow = (page: Page) => page.getByRole('button', { name: /^Upload a track/ });

async function uploadFile(button: Locator, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'audio/wav' });
}

/** A library track serves as an ordinary audio file. */
async function downloadTrack(api: JsonClient): Promise<Buffer> {
  const [track] = (await getCompanyAudio(api)).holdMusic;
  return Buffer.from(await (await fetch(track?.audioUrl ?? '')).arrayBuffer());
}

test('an uploaded track becomes the hold music and can be previewed', async ({
  signIn,
  company,
}) => {
  const { page, api } = await signIn(company.users.maya, { path: '/more' });
  await getButton(page, 'Company Audio').click();

  await uploadFile(getTrackUploadRow(page), 'Café Ñandú.WAV', await downloadTrack(api));

  await expect(page.getByRole('radio', { name: /^Café Ñandú\.WAV/ })).toBeChecked();
  await getButton(page, 'Play Café Ñandú.WAV').click();
  await expect(page.getByText(/^Playing 0:(?!00)/).first()).toBeVisible();
});

test('a library track is selected as the hold music', async ({ signIn, company }) => {
  const { page, api } = await signIn(company.users.maya, { path: '/company-audio' });
  const track = page.getByRole('radio').nth(1);

  await track.click();

  await expect(track).toBeChecked();
  expect((await getCompanyAudio(api)).holdMusic[1]?.selected).toBe(true);
});

test('an uploaded file becomes the company greeting', async ({ signIn, company }) => {
  const { page, api } = await signIn(company.users.maya, { path: '/company-audio' });

  await uploadFile(getButton(page, 'Upload'), 'welcome.wav', await downloadTrack(api));

  await expect(page.getByText('Welcome message')).toBeVisible();
});

test('a refused upload names its cause and stores nothing', async ({ signIn, company }) => {
  const { page, api } = await signIn(company.users.maya, { path: '/company-audio' });
  const expectedAudio = await getCompanyAudio(api);
  const refusals = [
    [Buffer.from('not audio'), 'This file isn’t MP3 or WAV audio.'],
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.alloc(10 * 1024 * 1024 + 1), 'This file is larger than 10 MB.'],
  ] as const;

  for (const [content, expectedMessage] of refusals) {
    await uploadFile(getTrackUploadRow(page), 'track.wav', content);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }

  expect(await getCompanyAudio(api)).toEqual(expectedAudio);
});

test('Company Audio is for admins only', async ({ signIn, company }) => {
  const { page, api } = await signIn(company.users.daniel, { path: '/more' });
  await expect(page.getByRole('button', { name: /^Greetings/ })).toBeVisible();
  await expect(getButton(page, 'Company Audio')).toBeHidden();

  await page.goto('/company-audio');

  await expect(page.getByText('For admins only')).toBeVisible();
  await expect(getCompanyAudio(api)).rejects.toThrow('403');
});
