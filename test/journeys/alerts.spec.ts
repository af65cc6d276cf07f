import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import { publishAlert } from '../../apps/api/test/support/broadcasts';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('an urgent alert stays on Home until it is read', async ({
  app,
  page,
  api,
  clinic,
  account,
}) => {
  const title = 'Measles exposure notice';
  const body =
    'A person with measles was in our waiting room on Friday morning. If you were here then, call us before you come in.';
  await publishAlert(clinic, { title: 'Walk-in hours on Saturday' });
  await publishAlert(clinic, { title: 'Flu is spreading in local schools', severity: 'advisory' });
  const expiresAt = api.clock.getInstant(21 * DAY_MS);
  await publishAlert(clinic, { title, body, severity: 'urgent', expiresAt });
  await app.signIn(account);
  await expect(app.getButton(`Urgent: ${title}`)).toBeVisible();
  await expectAccessibleScreen(page, 'home-urgent-alert');

  await app.pressButton('Alerts, 3 unread');
  const firstRow = app.getButton(/^Unread, /).first();
  await expect(firstRow).toContainText(title);
  await expectAccessibleScreen(page, 'alerts');

  await firstRow.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(app.getText(body)).toBeVisible();
  await expectAccessibleScreen(page, 'alert');

  await app.pressButton('Back');
  await expect(app.getButton(/^Unread, /)).toHaveCount(2);
  await app.pressButton('Back');
  await expect(app.getButton('Alerts, 2 unread')).toBeVisible();
  await expect(app.getButton(`Urgent: ${title}`)).toBeHidden();
});
