import { setPermission } from '../support/phone';
import { test } from './support';

test.use({ withActivity: true });

test('greetings', async ({ page, company, signIn, capture, press }) => {
  await signIn(company.users.maya, { path: '/greetings', permissions: { microphone: 'denied' } });
  await capture('greetings/list', 'Other greetings');
  await capture('greetings/list-end', 'Other greetings', { scrollToEnd: true });
  await press('Set active');
  await capture('greetings/sheet', 'When should callers hear');
  await press('Rename');
  await capture('greetings/rename', 'Rename greeting');
  await press('Back');

  await press('Record a greeting');
  await capture('greetings/recorder-denied', 'Allow microphone access');
  await setPermission(page, 'microphone', 'granted');
  await capture('greetings/recorder', 'Ready to record');
  await press('Record$');
  await capture('greetings/recorder-recording', /^0:0[4-9]$/);
  await press('Stop');
  await capture('greetings/recorder-recorded', /^Recorded$/);
  await press('Name and save');
  await capture('greetings/recorder-name', 'Name your greeting');
});
