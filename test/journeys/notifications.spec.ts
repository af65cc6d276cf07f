import { expect } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('acceptance check 10: Urgent alert', async ({ app, page, api, clinic, account }) => {
  const publishAlert = (severity, title) => {
    api.clock.advanceBy(MINUTE_MS);
    return clinic.staff.post('/staff/broadcasts', {
      severity,
      title,
      body: 'Call with questions.',
    });
  };
  const tray = page.getByRole('region', { name: 'Notification tray' });
  const alertsSwitch = page.getByRole('switch', { name: 'Alerts', exact: true });
  let syncCount = 0;
  page.on('requestfinished', (request) => {
    if (/\/broadcasts\?.*limit=/.test(request.url())) syncCount += 1;
  });

  await app.signIn(account, 'settings');
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await alertsSwitch.click();
  expect(await (await saveResponse).json()).toMatchObject({ alerts: false });
  await expect(alertsSwitch).not.toBeChecked();
  await expectAccessibleScreen(page, 'notification-settings');
  // The local notifier reports only what is published after its first sync.
  await expect.poll(() => syncCount).toBeGreaterThan(0);

  await publishAlert('info', 'Flu shots are in');
  await publishAlert('urgent', 'Boil water notice');
  await app.pressButton('Back');
  const notification = tray.getByRole('button', { name: /^Urgent alert/ });
  await expect(notification).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(page, 'notification');

  await notification.click();
  await expect(page.getByRole('heading', { name: 'Boil water notice' })).toBeVisible();
  await expect(tray).toBeEmpty();

  await app.pressButton('Back');
  await page.getByRole('button', { name: /^Alerts,/ }).click();
  const rows = page.getByRole('button', { name: /Boil water notice|Flu shots are in/ });
  await expect(rows).toHaveText([/Boil water notice/, /Flu shots are in/]);
});
