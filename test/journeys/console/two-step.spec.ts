import { expect } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';
import { createStaffMember, PASSWORD } from '../../../apps/api/test/support/factories';
import { updateSettings } from '../../../apps/api/test/support/practices';
import { enrollTwoStep, generateCode } from '../../../apps/api/test/support/two-step';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';
import { countSessions, scanSetupSecret } from '../../support/two-step';

test('staff enroll, time out, and return to their draft with a recovery code', async ({
  desk,
  api,
  clinic,
}) => {
  const { page } = desk;
  await updateSettings(clinic, { requireTwoStep: true });
  const member = await createStaffMember(clinic, { role: 'manager' });
  await page.clock.install();

  const recoveryCode = await test.step('enrollment precedes every page', async () => {
    await desk.open('broadcasts');
    await desk.submitCredentials(member.email, PASSWORD);
    await desk.getField('Current password').fill(PASSWORD);
    await desk.pressButton('Continue');
    await desk.getField('6-digit code').fill(generateCode(api, await scanSetupSecret(page)));
    await expectAccessibleScreen(page, 'console-two-step-setup');
    await desk.pressButton('Turn on');
    const recoveryCodes = await desk.getField('Recovery codes').inputValue();
    await expectAccessibleScreen(page, 'console-recovery-codes');
    await desk.pressButton('Done');
    return recoveryCodes.split('\n')[0];
  });

  await test.step('inactivity warns, then ends the session', async () => {
    await desk.pressButton('Write a broadcast');
    await desk.getField('Title').fill('Closed on Friday');
    await page.clock.fastForward(13 * MINUTE_MS);
    await expect(desk.getButton('Stay signed in')).toBeFocused();
    await expectAccessibleScreen(page, 'console-inactivity-warning');
    await desk.pressButton('Stay signed in');
    await expect(desk.dialog).toBeHidden();
    await page.clock.fastForward(15 * MINUTE_MS);
    await expect(page.getByText(/signed out after 15 minutes/)).toBeVisible();
    await expect.poll(() => countSessions(api, member)).toBe(0);
  });

  await test.step('the next sign-in needs a code and restores the draft', async () => {
    await desk.submitCredentials(member.email, PASSWORD);
    await desk.getField('Code').fill(recoveryCode);
    await expectAccessibleScreen(page, 'console-two-step-sign-in');
    await desk.pressButton('Sign in');
    await expect(desk.getField('Title')).toHaveValue('Closed on Friday');
  });

  await test.step('a manager resets a colleague', async () => {
    await enrollTwoStep(api, await createStaffMember(clinic, { name: 'Sam Ortiz' }), '/staff');
    await desk.openPage('Practice');
    await desk.dialog.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('tab', { name: 'Staff' }).click();
    await desk.pressButton('Reset two-step of Sam Ortiz');
    await expectAccessibleScreen(page, 'console-two-step-reset');
    await desk.pressButton('Reset two-step');
    await expect(desk.getRow('Sam Ortiz')).toContainText('Off');
  });

  await test.step('moving to a new phone returns to enrollment', async () => {
    await desk.pressButton('Two-step sign-in');
    await expect(desk.dialog).toContainText('Recovery codes left: 9');
    await expectAccessibleScreen(page, 'console-two-step-settings');
    await desk.pressButton('Move to a new phone');
    await desk.getField('Current password').fill(PASSWORD);
    await desk.pressButton('Move to a new phone');
    await expect(desk.getText('Set up two-step sign-in')).toBeVisible();
  });
});
