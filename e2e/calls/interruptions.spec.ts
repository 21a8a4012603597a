import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { CUSTOMER, dial, test } from './support';

test('a ringing call closes an open sheet, which can open again', async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  const statusButton = page.getByRole('button', { name: /^My status/ });
  const sheet = page.getByRole('dialog', { name: 'My status' });
  await statusButton.click();
  await expect(sheet).toBeInViewport({ ratio: 1 });

  await phones.callDirectLine(company.users.maya);

  await expect(sheet).toBeHidden();
  await getButton(page, 'Decline').click();
  await statusButton.click();
  await expect(sheet).toBeInViewport();
});

test("the call timer is right when the phone's clock is an hour fast", async ({
  company,
  phones,
  signIn,
}) => {
  const { page } = await signIn(company.users.maya);
  await page.clock.setSystemTime(Date.now() + 3_600_000);

  await dial(page, CUSTOMER.formatted);
  await phones.answer({ number: CUSTOMER.number });

  await expect(page.getByRole('timer')).toHaveText(/^00:\d\d$/);
});
