import { storageKeys } from '../../dev/storageKeys';
import {
  callCustomer,
  CUSTOMER,
  dial,
  expectConnected,
  pickTarget,
  pressKeys,
} from '../calls/support';
import { seedStorage } from '../support/phone';
import { LONG_NAME, patchResponse, test } from './support';

const ELENA = { number: '+14155550142' };

test.use({ withActivity: true });

test('calls: history and dialer', async ({ page, company, signIn, capture, press, closeSheet }) => {
  await signIn(company.users.maya);
  await capture('calls/list', 'Elena Marsh');
  await press('My status');
  await capture('calls/status-sheet', page.getByRole('dialog'));
  await closeSheet();
  await press('Elena Marsh');
  await capture('calls/detail', 'Moved to desk phone');
  await capture('calls/detail-end', 'Earlier', { scrollToEnd: true });
  await press('Back');
  await press('Missed', 'tab');
  await press('\\(628\\)');
  await capture('calls/detail-missed', 'Add to contacts', { scrollToEnd: true });
  await press('Add to an existing contact');
  await capture('contacts/add-number', 'Add to a contact');
  await press('Back');
  await press('Back');
  await press('All', 'tab');

  await press('Dialer');
  await capture('calls/dialer-empty', 'Paste');
  await page.getByRole('textbox').fill('4155550142');
  await capture('calls/dialer', 'Work');
  await press('Calling from');
  await capture('calls/caller-id-sheet', 'People see this number');
  await closeSheet();
  await page.getByRole('textbox').fill('911');
  await capture('calls/dialer-emergency', 'Emergency call');
  await page.getByRole('textbox').fill('999');
  await press('Call$');
  await capture('calls/dialer-error', 'Extension not found');
  await press('Close');

  await page.context().setOffline(true);
  await capture('calls/list-offline', "You're offline");
});

test('calls: permission denied', async ({ page, company, signIn, capture }) => {
  const permissions = { microphone: 'denied', notifications: 'denied' };
  await signIn(company.users.maya, { permissions });
  await page.getByText('Elena Marsh').first().waitFor();
  await capture('calls/list-denied', /are off|is off/);
  await dial(page, '204');
  await capture('calls/dialer-denied', page.getByRole('alertdialog'));
});

test('calls: one call', async ({ page, company, phones, signIn, capture, press }) => {
  await signIn(company.users.maya);
  await dial(page, ELENA.number);
  await capture('calls/active-dialing', 'Mute');
  await phones.answer(ELENA);
  await expectConnected(page);
  await press('Speaker');
  await capture('calls/active', 'Mute');
  await press('Hold');
  await capture('calls/active-held', /^On hold/);
  await press('Hold');
  await press('Minimize');
  await capture('calls/return-banner', 'Return to call');
  await press('Return to call');

  await press('Move to desk phone');
  await capture('calls/active-moving', 'Your desk phone is ringing');
  await phones.answer({ kind: 'desk' });
  await capture('calls/active-on-desk', 'Move to mobile');
  await press('Move to mobile');
  await press('Keypad');
  await pressKeys(page, '417');
  await capture('calls/active-keypad', '417');
  await page.context().setOffline(true);
  await capture('calls/active-offline', 'Reconnecting…');
});

test('calls: transfer and conference', async ({
  page,
  company,
  phones,
  signIn,
  capture,
  press,
}) => {
  await signIn(company.users.maya);
  await dial(page, ELENA.number);
  await phones.answer(ELENA);
  await expectConnected(page);
  await press('Transfer');
  await capture('calls/transfer-picker', 'Aisha Bello');
  await pickTarget(page, 'Ben', 'Ben Carver');
  await capture('calls/transfer-sheet', 'Attended');
  await press('Attended');
  await phones.answer({ kind: 'desk' });
  await capture('calls/transfer-attended', 'Consulting');
  await press('Cancel');

  await press('Add');
  await capture('calls/add-picker', 'Aisha Bello');
  await pickTarget(page, 'Aisha', 'Aisha Bello');
  await phones.answer({ kind: 'desk' });
  await press('Add');
  await pickTarget(page, CUSTOMER.number, 'Use this number');
  await capture('calls/conference', '4 of 6 parties');
  await press('Remove Aisha');
  await capture('calls/conference-remove', page.getByRole('alertdialog'));
});

test('calls: incoming, long text', async ({ company, phones, signIn, capture, press, page }) => {
  const { maya } = company.users;
  const { api } = await signIn(maya);
  const numbers = [{ label: 'Work', e164: CUSTOMER.number }];
  await api.post('/contacts', { name: LONG_NAME, numbers });
  // Chromium lets a page vibrate only after a tap, which signIn skips.
  await page.getByRole('tab', { name: 'Calls' }).click();
  await phones.callDirectLine(maya);
  await capture('calls/incoming-long', LONG_NAME);
  await press('Answer');
  await expectConnected(page);
  await capture('calls/active-long', 'Mute');
  await phones.callDirectLine(maya, ELENA.number);
  await capture('calls/waiting', 'Hold and answer');
  await press('Hold and answer');
  await capture('calls/held-long', 'Swap');
});

test('calls: headset', async ({ page, company, phones, signIn, capture, press }) => {
  await seedStorage(page, { [storageKeys.headsetName]: 'Maya’s noise-cancelling headphones' });
  await signIn(company.users.maya);
  await callCustomer(page, phones);
  await capture('calls/active-headset', 'Bluetooth');
  await press('Audio output');
  await capture('calls/audio-route-sheet', page.getByRole('dialog'));
});

test('calls: no missed calls', async ({ company, signIn, capture, press }) => {
  await signIn(company.users.noah);
  await press('Missed', 'tab');
  await capture('calls/missed-empty', 'No missed calls');
});

test('calls: paging', async ({ page, company, signIn, capture }) => {
  await patchResponse(page, '/history', { nextCursor: 'invalid' });
  await signIn(company.users.maya);
  await page.getByText('Elena Marsh').first().hover();
  await page.mouse.wheel(0, 5000);
  await capture('calls/list-page-error', 'Retry loading older calls', { scrollToEnd: true });
});
