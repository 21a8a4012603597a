import { expect } from '../support/fixtures';
import { test, UNKNOWN_ID } from './support';

// The name, the route, the request that the screen waits for, and its text when there is no data.
const SCREENS: [string, string, string, (string | RegExp)?][] = [
  ['calls/list', '/', '/history', 'No calls yet'],
  ['calls/detail', `/history/${UNKNOWN_ID}`, `/history/${UNKNOWN_ID}`, /not found/i],
  ['contacts/list', '/contacts', '/contacts/checksum'],
  ['voicemail/list', '/voicemail', '/voicemail', 'No voicemail'],
  ['voicemail/detail', `/voicemail/${UNKNOWN_ID}`, `/voicemail/${UNKNOWN_ID}`, /not found/i],
  ['greetings/list', '/greetings', '/greetings', 'No greetings yet'],
  ['messages/list', '/messages', '/threads', 'No messages yet'],
  ['messages/thread', `/threads/${UNKNOWN_ID}`, `/threads/${UNKNOWN_ID}`, /not found/i],
  ['rules/list', '/rules', '/rules', 'No rules yet'],
  ['rules/editor', `/rules/${UNKNOWN_ID}`, '/rules', /not found/i],
  ['queues/list', '/queues', '/queues'],
  ['company-audio/list', '/company-audio', '/company-audio'],
  ['settings/devices', '/settings/devices', '/devices'],
  ['settings/notifications', '/settings/notifications', '/notification-settings'],
  ['settings/time-zone', '/settings/time-zone', '/time-zones'],
];

for (const [name, path, apiPath, emptyText] of SCREENS) {
  test(`${name} states`, async ({ page, apiUrl, company, signIn, capture, press }) => {
    let endLoading = () => {};
    const loading = new Promise<void>((resolve) => (endLoading = resolve));
    await page.route(
      (url) => url.origin === apiUrl && url.pathname === apiPath,
      (route) => loading.then(() => route.abort()),
    );
    await signIn(company.users.maya, { path });
    // Until the user is known, the skeleton is that of the whole app.
    await page.getByRole('heading').first().waitFor();
    await capture(`${name}-loading`, page.getByLabel('Loading'));
    endLoading();
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await capture(`${name}-error`, retryButton);

    await page.unrouteAll();
    await press('Retry');
    if (emptyText) await capture(`${name}-empty`, emptyText);
    await expect(retryButton).toBeHidden();
  });
}
