import type { Page } from '@playwright/test';

import { createChat } from './messages/support';
import { setHourCycle } from './support/clockFormat';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/phone';

const TIME_12_HOUR = /\d:\d\d\s[AP]M/;
// A duration, such as 0:42, has one leading digit.
const TIME_24_HOUR = /\d\d:\d\d(?!\s[AP]M)/;

const press = (page: Page, name: string) => page.getByRole('button', { name }).first().click();

// Each step starts where the previous one ended: the screen, its marker and the way to it.
const STEPS: [string, string, (page: Page) => Promise<void>][] = [
  ['Calls', 'Elena Marsh', (page) => openTab(page, 'Calls')],
  ['Call details', 'Moved to desk phone', (page) => press(page, 'Elena Marsh')],
  ['Voicemail', 'Tom Whitaker', (page) => goBackToTab(page, 'Voicemail')],
  ['Voicemail player', 'Transcript', (page) => press(page, 'Tom Whitaker')],
  ['Messages', 'On my way', (page) => goBackToTab(page, 'Messages')],
  ['Thread', 'Showroom review', (page) => press(page, 'Daniel Reyes')],
  ['Answering Rules', 'Priority order', (page) => openMenuItem(page, 'Answering Rules')],
  ['My devices', 'Last used', (page) => openMenuItem(page, 'My devices')],
];

async function goBackToTab(page: Page, name: Parameters<typeof openTab>[1]): Promise<void> {
  await getButton(page, 'Back').click();
  await openTab(page, name);
}

async function openMenuItem(page: Page, name: string): Promise<void> {
  await goBackToTab(page, 'More');
  await press(page, name);
}

/** The texts of the focused screen. Tabs in the background stay in the DOM, with aria-hidden. */
function getScreenTexts(page: Page, hasText: string | RegExp) {
  return page.locator('[dir=auto]:not([aria-hidden=true] *)').filter({ visible: true, hasText });
}

test.use({ withActivity: true });

for (const [hourCycle, expectedPattern, otherPattern] of [
  ['h12', TIME_12_HOUR, TIME_24_HOUR],
  ['h23', TIME_24_HOUR, TIME_12_HOUR],
] as const) {
  test(`each screen shows times in the phone's ${hourCycle} cycle`, async ({
    page,
    company,
    devConsole,
    signIn,
    createApiClient,
  }) => {
    // Lists show a time only for today's items.
    const { maya, daniel } = company.users;
    const api = await createApiClient(maya);
    const { id } = await createChat(api, daniel);
    await api.post(`/threads/${id}/messages`, { text: 'On my way' });
    await devConsole.post('/dev/voicemail', { domain: company.domain, extension: maya.extension });
    await setHourCycle(page, hourCycle);
    await signIn(maya);

    for (const [name, marker, openScreen] of STEPS) {
      await openScreen(page);
      await expect(getScreenTexts(page, marker).first(), name).toBeVisible();
      await expect(getScreenTexts(page, expectedPattern).first(), name).toBeVisible();
      await expect(getScreenTexts(page, otherPattern), name).toHaveCount(0);
    }
  });
}
