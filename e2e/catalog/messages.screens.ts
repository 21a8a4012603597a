import { attachImage, getBubbles, getComposer, sendText, startNew } from '../messages/support';
import { LONG_NAME, patchResponse, test } from './support';

test.use({ withActivity: true });

test('messages: threads', async ({ page, company, signIn, capture, press, closeSheet }) => {
  await signIn(company.users.maya, { path: '/messages' });
  await capture('messages/list', 'Daniel Reyes');
  await page.getByRole('searchbox').fill('desk');
  await capture('messages/search', 'The new desk');
  await page.getByRole('searchbox').fill('zzz');
  await capture('messages/search-no-matches', 'No matches');
  await page.getByRole('searchbox').clear();

  await press('Front desk team');
  await capture('messages/group', 'If Owen calls back');
  await press('Members');
  await capture('messages/members-sheet', page.getByRole('dialog'));
  await closeSheet();
  await press('Back');

  await press('Daniel Reyes');
  await capture('messages/thread', 'Showroom review');
  await press('Photo');
  await capture('messages/photo', page.getByRole('button', { name: 'Close' }));
  await press('Close');
  await press('Attach');
  await capture('messages/attach-sheet', 'Take photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Meeting invite' }).click();
  await capture('messages/new-meeting', 'Send invite');
  await press('(Close|Back)$');

  await page.context().setOffline(true);
  await sendText(page, `The order is at https://harborpine.example/orders/${'4817'.repeat(12)}`);
  await capture('messages/thread-offline-long', 'The order is at');
  await page
    .getByText('The order is at')
    .filter({ visible: true })
    .last()
    .click({ delay: 1000, position: { x: 20, y: 12 } });
  await capture('messages/message-menu', 'Your message');
  await closeSheet();
  await press('Back');
  await capture('messages/list-offline', "You're offline");
});

test('messages: new and SMS', async ({ page, company, devConsole, signIn, capture, press }) => {
  await signIn(company.users.maya, { path: '/messages' });
  await press('New');
  await capture('messages/new-sheet', 'With one or more co-workers');
  await press('Chat');
  await page.getByRole('checkbox', { name: 'Amir Haddad' }).click();
  await page.getByRole('checkbox', { name: 'Ben Carver' }).click();
  await capture('messages/new-chat', 'Start group chat');
  await press('(Close|Back)$');

  await startNew(page, 'SMS');
  await capture('messages/new-sms-number', '40 business numbers');
  await press('Next');
  await capture('messages/new-sms-recipient', 'From Main line');
  await page.getByRole('searchbox').fill('Elena');
  await press('Elena Marsh');
  await capture('messages/sms', 'Would Thursday at 10');
  await getComposer(page).fill('The oak samples are ready for you to collect. '.repeat(36));
  await capture('messages/sms-too-long', page.getByRole('alert'));
  await getComposer(page).clear();
  const inboundSms = { from: '+14155550142', to: company.mainNumber, text: 'STOP' };
  await devConsole.post('/dev/sms/inbound', inboundSms);
  await capture('messages/sms-opted-out', 'opted out of texts');
});

test('messages: new thread', async ({ page, company, signIn, capture, press }) => {
  const { maya, daniel, aisha } = company.users;
  const { api } = await signIn(maya, { path: '/messages' });
  const body = { memberIds: [daniel.id, aisha.id, company.users.noah.id], title: LONG_NAME };
  const { id } = await api.post<{ id: string }>('/threads/chat', body);
  await page.goto(`/threads/${id}`);
  await capture('messages/thread-new-long', 'No messages yet');
  await attachImage(page);
  await getComposer(page).fill('Is this the one?');
  await capture('messages/thread-draft', page.getByRole('button', { name: 'Remove photo' }));
  const refusal = { code: 'invalid', message: "This photo couldn't be read." };
  await page.route(`**/threads/${id}/**`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 422, json: refusal })
      : route.fallback(),
  );
  await press('Send');
  await capture('messages/thread-failed', 'Not sent');
});

test('messages: no SMS numbers', async ({ page, company, signIn, capture }) => {
  await patchResponse(page, '/me', { numbers: [] });
  await signIn(company.users.noah, { path: '/threads/new-sms' });
  await capture('messages/new-sms-empty', 'No SMS numbers');
});

test('messages: photo error', async ({ page, company, signIn, capture, press }) => {
  await page.route('**/media/**', (route) => route.abort());
  await signIn(company.users.maya, { path: '/messages' });
  await press('Daniel Reyes');
  await capture('messages/thread-photo-error', 'load the photo');
  await getBubbles(page).last().click();
  await capture('messages/photo-error', "This photo couldn't be loaded.");
});
