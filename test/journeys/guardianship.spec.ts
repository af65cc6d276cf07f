import { expect } from '@playwright/test';
import { createAccount, createStaffMember } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('an adult sees who viewed their record and revokes a caregiver', async ({
  app,
  page,
  clinic,
}) => {
  const adult = await createAccount(clinic, { firstName: 'Rosa', dateOfBirth: '1950-03-02' });
  const caregiver = await createAccount(clinic, {
    chartId: adult.patientId,
    relationship: 'dependent',
  });
  await (await createStaffMember(clinic)).get(`/staff/patients/${adult.patientId}`);
  await app.signIn(adult);

  await app.pressButton('Who viewed this record');
  await expect(app.getText('Dana Whitfield')).toBeVisible();
  await expect(app.getText(caregiver.email)).toBeVisible();
  await expectAccessibleScreen(page, 'record-views');

  await app.pressButton('Back');
  await app.pressButton('Who has access');
  await expect(app.getText('Caregiver')).toBeVisible();
  await expectAccessibleScreen(page, 'record-access');
  await app.pressButton(`Remove access for ${caregiver.email}`);
  await expectAccessibleScreen(page, 'record-access-dialog');
  await app.pressButton('Yes, remove access');

  await expect(app.getText('Only you have access')).toBeVisible();
  await expectAccessibleScreen(page, 'record-access-empty');
  expect((await caregiver.get('/patients')).items).toEqual([]);
});

test('a guardian is told when their access ends', async ({ app, page, clinic }) => {
  await app.signIn(await createAccount(clinic, { dateOfBirth: '2009-02-20' }));

  await expect(app.getText("Your access to Maya's record ends on Feb 20, 2027")).toBeVisible();
  await expectAccessibleScreen(page, 'home-access-ending');
});
