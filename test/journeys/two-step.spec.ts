import { expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@portal/domain';
import { PASSWORD } from '../../apps/api/test/support/factories';
import { generateCode, TIME_STEP_MS } from '../../apps/api/test/support/two-step';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';
import { countSessions, scanSetupSecret } from '../support/two-step';

test('a patient turns on two-step and signs in with a code', async ({
  app,
  page,
  api,
  account,
}) => {
  await app.signIn(account, 'settings');
  await app.pressButton('Manage two-step sign-in');
  await app.getField('Current password').fill(PASSWORD);
  await expectAccessibleScreen(page, 'two-step-off');
  await app.pressButton('Set up two-step sign-in');
  await app.getButton('Copy key').waitFor();
  await expectAccessibleScreen(page, 'two-step-setup');

  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 1024, height: 844 });
  const secret = await scanSetupSecret(page);
  await page.setViewportSize(phoneViewport);
  await app.getField('6-digit code').fill(generateCode(api, secret));
  await app.pressButton('Turn on');
  await app.getText('Save your recovery codes').waitFor();
  await expectAccessibleScreen(page, 'two-step-recovery-codes');
  await app.pressButton("I've saved them");
  await expect(app.getText('You have 10 recovery codes left.')).toBeVisible();
  await expectAccessibleScreen(page, 'two-step-on');

  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await expect.poll(() => countSessions(api, account)).toBe(0);
  await app.submitCredentials(account.email, PASSWORD);
  await app.getField('6-digit code').fill(generateCode(api, secret, TIME_STEP_MS));
  await expectAccessibleScreen(page, 'two-step-sign-in');
  await app.pressButton('Sign in');
  await expect(app.getText('No upcoming appointments')).toBeVisible();
});

test('inactivity ends the session and keeps the draft', async ({ app, page, api, account }) => {
  const threadPath = `messages/${account.threadId}`;
  await account.post('/auth/logout', account.session);
  await page.clock.install();
  await app.signIn(account, threadPath);
  await app.getField('Message').fill('Is her refill ready?');

  await page.clock.fastForward(13 * MINUTE_MS);
  await expect(app.getButton('Stay signed in')).toBeFocused();
  await expectAccessibleScreen(page, 'inactivity-warning');
  await app.pressButton('Stay signed in');
  await expect(page.getByRole('dialog')).toBeHidden();

  // The app does not run while the time passes, as in a tab that is restored later.
  await page.goto(`${api.url}/health`);
  await page.clock.fastForward(HOUR_MS);
  await app.open(threadPath);
  await expect(page.getByText(/signed out after 15 minutes/)).toBeVisible();
  await expect.poll(() => countSessions(api, account)).toBe(0);

  await app.signIn(account, threadPath);
  await expect(app.getField('Message')).toHaveValue('Is her refill ready?');
});
