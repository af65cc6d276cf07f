import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import { bookVisit, createAccount } from '../../apps/api/test/support/factories';
import { test } from '../support/fixtures';

function getScreenTitle(page, name) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

test('each link opens its screen from a cold start', async ({ app, page, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 3 * DAY_MS);
  const titlesByPath = {
    patients: 'Choose a patient',
    'patients/add': 'Add patient',
    providers: 'Providers',
    [`providers/${clinic.provider.id}`]: 'Provider',
    appointments: 'Appointments',
    'appointments/request': 'Request appointment',
    [`appointments/${visit.id}`]: 'Appointment',
    [`appointments/${visit.id}/reschedule`]: 'Reschedule',
    [`appointments/${visit.id}/preregistration`]: 'Preregistration',
    [`appointments/${visit.id}/check-in`]: 'Check-in',
    messages: 'Messages',
    [`messages/${account.threadId}`]: 'Riverside Family Clinic',
    settings: 'Settings',
  };
  await app.signIn(account);

  for (const [path, expectedTitle] of Object.entries(titlesByPath)) {
    await app.open(path);
    await expect(getScreenTitle(page, expectedTitle)).toBeVisible();
  }
});

test('Back leads from a linked screen to Home', async ({ app, account }) => {
  await app.signIn(account, 'appointments/request');
  await app.pressButton('Back');
  await expect(app.getText('No upcoming appointments')).toBeVisible();
});

test("a link to another family's visit is unavailable", async ({ app, clinic, account }) => {
  const otherAccount = await createAccount(clinic, { firstName: 'Nora' });
  const visit = await bookVisit(clinic, otherAccount.patientId, DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await expect(app.getText("This isn't available")).toBeVisible();
});

test('a dialog does not stay above the next screen', async ({ app, page, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 3 * DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await app.pressButton('Reschedule');
  await expect(page).toHaveURL(/reschedule$/);
  await page.goBack();
  await app.pressButton('Cancel');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goForward();

  await expect(getScreenTitle(page, 'Reschedule')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
