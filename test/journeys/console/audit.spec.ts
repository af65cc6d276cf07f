import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { bookVisit } from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test("a manager's view of an unreachable patient is found and exported", async ({
  desk,
  clinic,
  account,
}) => {
  const { page } = desk;
  await bookVisit(clinic, account.patientId, 0);
  await desk.signIn({ role: 'manager' });
  await expect(desk.getRow('Maya Reyes')).toContainText('No reminders');
  await expectAccessibleScreen(page, 'console-today-unreachable');
  await page.getByRole('link', { name: 'Maya Reyes' }).click();
  await expect(desk.getText('Reminders and notices reach nobody')).toBeVisible();
  await expectAccessibleScreen(page, 'console-patient-unreachable');

  await desk.openPage('Audit trail');
  await expect(desk.getRow('Booked a visit')).toContainText('Maya Reyes');
  await expectAccessibleScreen(page, 'console-audit');
  await desk.getButton('Show only Dana Whitfield').first().click();
  await desk.getField('Kind of action').click();
  await page.getByRole('option', { name: 'Record views' }).click();
  await expect(page.getByRole('row')).toHaveText([/^When/, /Dana Whitfield.*Viewed the record/]);
  await expectAccessibleScreen(page, 'console-audit-filtered');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    desk.pressButton('Export CSV'),
  ]);
  const records = (await readFile(await download.path(), 'utf8')).trim().split('\r\n').slice(1);
  expect(records).toEqual([expect.stringMatching(/Dana Whitfield.*Viewed the record.*Maya Reyes/)]);
});
