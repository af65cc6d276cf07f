import { expect } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';
import { bookVisit } from '../../../apps/api/test/support/factories';
import { addWaitingVisit } from '../../../apps/api/test/support/queue';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

const DELAY_TEXT = 'Dr. Amara Osei is running about 20 minutes late';
const DRAFT = 'Can we also talk about';

test('a patient follows the queue until the call', async ({ app, desk, clinic, account }) => {
  await addWaitingVisit(clinic, 0);
  await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  await app.signIn(account);
  await desk.signIn({ path: 'today' });

  await test.step('announce a delay', async () => {
    await desk.pressButton('Announce a delay');
    await desk.getField('Provider').selectOption('Dr. Amara Osei');
    await desk.getField('Running late by').selectOption('About 20 minutes');
    await expectAccessibleScreen(desk.page, 'console-delay-dialog');
    await desk.pressButton('Announce delay');
    await expect(app.getText(DELAY_TEXT)).toBeVisible();
    await expectAccessibleScreen(app.page, 'home-delay');
    await expectAccessibleScreen(desk.page, 'console-delay');
  });

  await test.step('check in', async () => {
    await app.pressButton('Check in');
    await app.pressButton('I have arrived');
    await expect(app.getText('1 person is ahead of Maya')).toBeVisible();
    await expectAccessibleScreen(app.page, 'check-in-queue');
  });

  await test.step('advance the queue', async () => {
    await desk.pressButton('Call in: Other Reyes');
    await expect(app.getText('Nobody is ahead of Maya')).toBeVisible();
    await desk.pressButton('Back on time: Dr. Amara Osei');
    await expect(app.getText(DELAY_TEXT)).toBeHidden();
  });

  await test.step('call in over a draft', async () => {
    await app.open(`messages/${account.threadId}`);
    await app.getField('Message').fill(DRAFT);
    await desk.pressButton('Call in: Maya Reyes');
    const takeover = app.page.getByRole('dialog', { name: "It's your turn" });
    await expect(takeover).toContainText('The office is ready for Maya.');
    await expectAccessibleScreen(app.page, 'call-takeover');
    await app.pressButton('Got it');
    await expect(takeover).toBeHidden();
    await expect(app.getField('Message')).toHaveValue(DRAFT);
  });
});
