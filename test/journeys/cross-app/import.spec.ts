import { expect } from '@playwright/test';
import { createChart, createEmail, PASSWORD } from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { downloadText } from '../../support/downloads';
import { test } from '../../support/fixtures';
import { dropImportFile, getRowCounts } from '../../support/imports';
import { countPrintedPages } from '../../support/printing';

const SCHEDULE = [
  'MRN,Provider,Start,SSN,Reason',
  'R1,Dr. Amara Osei,2027-02-01 09:20,000-12-3456,Counseling',
  'R2,Dr. Amara Osei,2027-02-03 10:00,000-12-3457,Checkup',
  'R3,Dr. Amara Osei,2027-02-03 11:00,000-12-3458,Checkup',
];

test('a patient sees an imported visit and checks in', async ({ app, desk, clinic }) => {
  await createChart(clinic, { recordNumber: 'R1' });
  await createChart(clinic, { recordNumber: 'R2', firstName: 'Leo' });
  await desk.signIn({ path: 'import', role: 'manager' });

  await test.step('check the mapping', async () => {
    await dropImportFile(desk, 'Schedule', SCHEDULE);
    await expect(desk.page.getByRole('note', { name: 'never stored' })).toContainText(
      'SSN, Reason',
    );
    await expectAccessibleScreen(desk.page, 'import-mapping');
  });

  await test.step('preview', async () => {
    await desk.getButton('Preview').dblclick();
    await expect(getRowCounts(desk)).toContainText(['To add2', 'Rejected1']);
    await expect(desk.getRow(/^4/)).toContainText(/patient/i);
    await expectAccessibleScreen(desk.page, 'import-preview');
  });

  await test.step('apply', async () => {
    await desk.pressButton('Import');
    await expect(getRowCounts(desk)).toContainText(['Added2', 'Rejected1']);
    expect(await downloadText(desk, 'Download rejected rows')).toContain('R3');
  });

  const inviteCode = await test.step('print the slips', async () => {
    await desk.getButton('Issue 2 invites').dblclick();
    const code = await desk.dialog.getByRole('code').innerText();
    await expectAccessibleScreen(desk.page, 'import-slips');
    expect(await countPrintedPages(desk.page)).toBe(2);
    await desk.pressButton('Done');
    return code;
  });

  await test.step('sign up and check in', async () => {
    await app.open('create-account');
    await app.getField('Invite code').fill(inviteCode);
    await app.getField('E-mail').fill(createEmail());
    await app.getField('Password').fill(PASSWORD);
    await app.pressButton('Create account');
    await expect(app.getText(/9:20 AM EST/)).toBeVisible();
    await app.pressButton('Check in');
    await app.pressButton('I have arrived');
    await expect(app.getText(/^You're checked in/)).toBeVisible();
  });

  await desk.openPage('Today');
  await expect(desk.getRow('Maya Reyes')).toContainText('Waiting 0 min');
});
