import { expect } from '@playwright/test';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test("a manager's office hours show at the patient's composer", async ({ desk, app, account }) => {
  await desk.signIn({ path: 'practice', role: 'manager' });
  await desk.getField('Office hours').fill('Mon–Fri, 8 AM–5 PM');
  await desk.getField('Usually replies within').fill('1 business day');
  await desk.pressButton('Save settings');
  await expect(desk.getText('Settings saved')).toBeVisible();

  await app.signIn(account, 'messages');
  await app.pressButton('New message');

  await expect(app.getText(/^Usually replies/)).toHaveText(
    'Usually replies within 1 business day Office hours: Mon–Fri, 8 AM–5 PM',
  );
  await expectAccessibleScreen(app.page, 'thread-office-hours');
});
