import { expect } from '@playwright/test';
import { createChart } from '../../../apps/api/test/support/factories';
import { postImport } from '../../../apps/api/test/support/imports';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';
import { dropImportFile } from '../../support/imports';

const buildSchedule = (time) => ['MRN,Seen with,Start', `R1,Dr. Amara Osei,2027-02-01 ${time}`];

test('a second schedule reuses the mapping and asks about a move', async ({
  api,
  desk,
  clinic,
}) => {
  await createChart(clinic, { recordNumber: 'R1' });
  await desk.signIn({ path: 'import', role: 'manager' });

  await test.step('a wrong file is refused with its cause', async () => {
    await dropImportFile(desk, 'Schedule', ['%PDF-1.4']);
    await expect(desk.page.getByRole('alert').filter({ hasText: 'PDF' })).toBeVisible();
    await expectAccessibleScreen(desk.page, 'import-file');
  });

  await test.step('an unknown header is mapped', async () => {
    await dropImportFile(desk, 'Schedule', buildSchedule('13:00'));
    await expect(desk.getButton('Preview')).toBeDisabled();
    await desk.getField('Provider’s name').selectOption('Seen with');
    await desk.pressButton('Preview');
  });

  await test.step('a running import shows its progress', async () => {
    await api.db.transaction(async (transaction) => {
      // The import stores its mapping last, so this lock delays only its commit.
      await transaction.execute('lock table import_mappings in exclusive mode');
      await desk.pressButton('Import');
      await expect(desk.getText('Saving 1 row…')).toBeVisible();
      await expectAccessibleScreen(desk.page, 'import-progress');
    });
    await expect(desk.getText('Import complete')).toBeFocused();
  });

  await test.step('the mapping is remembered', async () => {
    await desk.pressButton('Import another file');
    await dropImportFile(desk, 'Schedule', buildSchedule('15:00'));
    await expect(desk.getField('Provider’s name')).toHaveValue('Seen with');
    await desk.pressButton('Preview');
    await desk.pressButton('Import');
    await expectAccessibleScreen(desk.page, 'import-complete');
  });

  await test.step('the desk answers the likely move', async () => {
    await expect(desk.getPageLink('Requests')).toContainText('1');
    await desk.getText('Answer under Requests').click();
    await expect(desk.getRow('Maya Reyes')).toContainText(/1:00\sPM.*3:00\sPM/);
    await expectAccessibleScreen(desk.page, 'likely-moves');
    await desk.pressButton('Move visit: Maya Reyes');
    await desk.openPage('Today');
    await expect(desk.getRow('Maya Reyes')).toContainText(/^3:00\sPM/);
  });
});

test('a file removes a deceased mark only when staff choose that', async ({ desk, clinic }) => {
  const buildRoster = (deceased) => ['Name,DOB,Deceased', `Maya Reyes,2018-01-01,${deceased}`];
  await createChart(clinic);
  await postImport(clinic, 'patients', buildRoster('yes'));
  await desk.signIn({ path: 'import', role: 'manager' });
  await dropImportFile(desk, 'Patients', buildRoster('no'));
  await desk.pressButton('Preview');
  await expect(desk.getRow('The patient is marked as deceased')).toBeVisible();

  await desk.pressButton('Back');
  await desk.getField('Remove deceased marks').check();
  await expectAccessibleScreen(desk.page, 'import-patient-mapping');
  await desk.pressButton('Preview');

  await expect(desk.getRow('The deceased mark is removed')).toBeVisible();
});
