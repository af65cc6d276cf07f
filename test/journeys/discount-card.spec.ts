import { expect } from '@playwright/test';
import { issueCard, VALID_CARD } from '../../apps/api/test/support/discount-card';
import { linkNewChart } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('acceptance check 11: Discount card', async ({ app, page, clinic, account }) => {
  await issueCard(clinic, account.patientId);
  await linkNewChart(clinic, account, { firstName: 'Leo', dateOfBirth: '2021-09-09' });
  await app.signIn(account);
  await app.pressButton('Discount card');

  await app.pressButton(/switch patient$/);
  await app.pressButton(/^Maya Reyes, Born/);
  for (const value of Object.values(VALID_CARD)) await expect(app.getText(value)).toBeVisible();
  await expect(app.getText('How to use')).toBeVisible();
  await expectAccessibleScreen(page, 'discount-card');

  await app.pressButton('Maya Reyes, switch patient');
  await app.pressButton(/^Leo Reyes, Born/);
  await expect(app.getText('No card issued yet')).toBeVisible();
  await expect(app.getText(VALID_CARD.bin)).toBeHidden();
  await expectAccessibleScreen(page, 'discount-card-empty');
});
