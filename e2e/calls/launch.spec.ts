import { expect, test } from '../support/fixtures';
import { restartWithoutResponses, waitForCachedHistory } from '../support/phone';

test.use({ withActivity: true });

test('a cold start shows the cached calls before any response', async ({ company, signIn }) => {
  const { page } = await signIn(company.users.maya);
  await waitForCachedHistory(page);

  await restartWithoutResponses(page);

  await expect(page.getByText('Elena Marsh').first()).toBeVisible();
  await expect(page.getByText("You're offline")).toBeHidden();
});
