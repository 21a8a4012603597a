import path from 'node:path';

import type { Schemas } from '@/api/types';

import { test } from '../calls/support';
import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';

test('acceptance 8: callers hear a recorded, active greeting, which cannot be deleted', async ({
  signIn,
  company,
  phones,
}) => {
  const { page, api } = await signIn(company.users.daniel, { path: '/voicemail' });
  await getButton(page, 'Greetings').click();
  await getButton(page, 'Record a greeting').click();
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[5-9]|[1-5]\d)/);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Name and save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Standard');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete Standard')).toBeEnabled();

  await getButton(page, 'Set active, Standard').click();

  await expect(page.getByText('Active · Default')).toBeVisible();
  await expect(getButton(page, 'Delete Standard')).toBeDisabled();
  const [greeting] = (await api.get<Schemas['GreetingList']>('/greetings')).items;
  expect(greeting?.durationSec).toBeGreaterThanOrEqual(5);
  const fileName = path.basename(new URL(greeting?.audioUrl ?? '').pathname);
  const { id } = await phones.callFromDesk(company.users.aisha, '*99204');
  await expect
    .poll(async () => (await phones.findChannel({ id }))?.playedUrls[0])
    .toContain(fileName);
});
