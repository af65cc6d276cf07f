import { expect } from '@playwright/test';
import { bookVisit, sendPatientMessage } from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { downloadText } from '../../support/downloads';
import { test } from '../../support/fixtures';

test('a manager reads the report as charts, tables and CSV', async ({ desk, clinic, account }) => {
  const { page } = desk;
  const getCard = (name) => page.getByRole('region', { name });
  for (const action of ['no-show', 'complete', 'complete', 'complete']) {
    const { id } = await bookVisit(clinic, account.patientId, 0);
    await clinic.staff.post(`/staff/appointments/${id}/${action}`);
  }
  await sendPatientMessage(account, 'Are you open on Saturday?');

  await desk.signIn({ role: 'manager', path: 'reports' });
  await expect(getCard('No-shows')).toContainText('1 of 4 visits');
  await expect(getCard('No-shows').getByRole('img', { name: /^Chart/ })).toBeVisible();
  await expect(getCard('Time to answer requests')).toContainText('No data');
  await expect(getCard('Time to answer messages')).toContainText('1 still unanswered');
  await expectAccessibleScreen(page, 'console-reports');

  await desk.getField('Group by').click();
  await page.getByRole('option', { name: 'Month' }).click();
  await page.getByRole('radio', { name: 'Charts' }).press('ArrowRight');
  await expect(getCard('No-shows').getByRole('row')).toHaveText([
    /^Period/,
    /^Nov.*No data/,
    /^Dec.*No data/,
    /^Jan.*No data/,
    /^Feb 1, 2027\s*25%/,
  ]);
  await expectAccessibleScreen(page, 'console-reports-tables');

  expect(await downloadText(desk, 'Export CSV')).toContain('"2027-02-01","2027-02-01",3,1,25,');
});
