import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { bookVisit } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

const CALL_OFFICE_TEXT = /^Call the office.*555.0100$/;

async function getStoredStatus(clinic, visit) {
  return (await clinic.staff.get(`/staff/appointments/${visit.id}`)).status;
}

function selectDay(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('acceptance check 4: Appointment request', async ({ app, page, clinic, account }) => {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Dermatology',
  });
  await app.signIn(account, 'appointments');
  await expect(app.getText('No appointments yet')).toBeVisible();
  await expectAccessibleScreen(page, 'appointments-empty');

  await app.pressButton('Request appointment');
  await app.pressButton('Send request');
  await expect(app.getText('Reason is required')).toBeVisible();
  await expectAccessibleScreen(page, 'request-errors');

  await app.pressButton(/^Dr. Lena Park/);
  await app.getField('Reason').fill('A rash on her arm');
  await app.pressButton('Add a preferred time');
  await app.pressButton('Next month');
  await selectDay(page, 'Tuesday, March 16');
  await expectAccessibleScreen(page, 'request-calendar');
  await app.pressButton('Morning');
  await expectAccessibleScreen(page, 'request');
  await app.pressButton('Send request');

  await expect(app.getText('Request sent for Maya')).toBeVisible();
  await expect(app.getText('Requested')).toBeVisible();
  await expect(app.getText('You asked for Tue, Mar 16 (morning)')).toBeVisible();
  await expectAccessibleScreen(page, 'appointments-sent');
  expect((await clinic.staff.get('/staff/appointments')).items).toMatchObject([
    {
      status: 'requested',
      providerId: provider.id,
      reason: 'A rash on her arm',
      preferredWindows: [{ from: '2027-03-16T12:00:00.000Z', to: '2027-03-16T16:00:00.000Z' }],
    },
  ]);
});

test('acceptance check 5: Late cancel', async ({ app, page, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 90 * MINUTE_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await expect(app.getText('10:30 AM EST')).toBeVisible();
  await expectAccessibleScreen(page, 'appointment');

  await app.pressButton('Cancel');

  await expect(app.getText('Please call the office')).toBeVisible();
  await expect(page.getByRole('dialog').getByText(CALL_OFFICE_TEXT)).toBeVisible();
  await expectAccessibleScreen(page, 'cancel-late');
  expect(await getStoredStatus(clinic, visit)).toBe('confirmed');
});

test('acceptance check 6: Check-in window', async ({ app, page, api, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 45 * MINUTE_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await app.pressButton('View check-in');
  await expect(app.getButton('I have arrived')).toBeDisabled();
  await expect(app.getText('Check-in opens at 9:15 AM EST')).toBeVisible();
  await expectAccessibleScreen(page, 'check-in-early');

  api.clock.advanceBy(25 * MINUTE_MS);
  await page.reload();
  await expect(app.getButton('I have arrived')).toBeEnabled();
  await expectAccessibleScreen(page, 'check-in');
  await app.getButton('I have arrived').dblclick();

  await expect(
    app.getText("You're checked in — we'll message you when it's your turn"),
  ).toBeVisible();
  await expectAccessibleScreen(page, 'check-in-done');
  expect(await getStoredStatus(clinic, visit)).toBe('checked_in');

  await clinic.staff.post(`/staff/appointments/${visit.id}/call`, { note: 'Room 3, please.' });
  await expect(page.getByRole('dialog')).toContainText('Room 3, please.');
  await app.pressButton('Got it');
  await expect(app.getText("It's your turn")).toBeVisible();
  await expectAccessibleScreen(page, 'check-in-called');
});

test('a patient 16 minutes late is sent to the front desk', async ({
  app,
  page,
  clinic,
  account,
}) => {
  const visit = await bookVisit(clinic, account.patientId, -16 * MINUTE_MS);
  await app.signIn(account, `appointments/${visit.id}/check-in`);

  await expect(app.getText('Please see the front desk')).toBeVisible();
  await expect(app.getText(CALL_OFFICE_TEXT)).toBeVisible();
  await expect(app.getButton('I have arrived')).toBeDisabled();
  await expectAccessibleScreen(page, 'check-in-late');
});

test('a New York visit reads 9:00 AM EDT on a phone in Los Angeles', async ({
  app,
  clinic,
  account,
}) => {
  await bookVisit(clinic, account.patientId, 0, { startsAt: '2027-03-14T13:00:00Z' });
  await app.signIn(account);
  await expect(app.getText('Sun, Mar 14, 9:00 AM EDT')).toBeVisible();

  await app.pressButton('Appointments');
  await app.pressButton(/^Sunday, March 14.*9:00 AM EDT/);
  await expect(app.getText('Reason for the visit')).toBeVisible();
  await expect(app.getText('9:00 AM EDT')).toBeVisible();

  await app.pressButton('View check-in');
  await expect(app.getText('Check-in opens on Sunday, March 14 at 8:30 AM EDT')).toBeVisible();
  await expect(app.getText('9:00 AM EDT')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Reschedule');
  await expect(app.getText('Booked for Sun, Mar 14, 9:00 AM EDT')).toBeVisible();
});

test('the original visit stands when staff refuse to move it', async ({
  app,
  page,
  clinic,
  account,
}) => {
  const visit = await bookVisit(clinic, account.patientId, 10 * DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await app.pressButton('Reschedule');
  await app.pressButton('Add a preferred time');
  await selectDay(page, 'Thursday, February 18');
  await app.pressButton('Afternoon');
  await expectAccessibleScreen(page, 'reschedule');
  await app.pressButton('Send request');
  await expect(app.getButton(/Reschedule requested/)).toBeVisible();
  await expectAccessibleScreen(page, 'appointments-pending');
  await app.pressButton(/Reschedule requested/);
  await expect(app.getText(/The original time stands/)).toBeVisible();
  await expectAccessibleScreen(page, 'appointment-pending');

  await clinic.staff.post(`/staff/appointments/${visit.id}/decline`, {
    note: 'That week is full.',
  });
  await page.reload();

  await expect(app.getText('That week is full.')).toBeVisible();
  await expect(app.getText('Confirmed')).toBeVisible();
  await expect(app.getText('Thursday, February 11')).toBeVisible();
  await expectAccessibleScreen(page, 'appointment-refused');
});

test('a request to cancel can be withdrawn', async ({ app, page, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 3 * DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await app.pressButton('Cancel');
  await app.getField('Reason (optional)').fill('Feeling better');
  await expectAccessibleScreen(page, 'cancel');
  await app.pressButton('Cancel appointment');
  await expect(app.getText('Cancel requested')).toBeVisible();
  await expect(app.getText('Feeling better')).toBeVisible();

  await app.pressButton('Withdraw request');

  await expect(app.getText('Confirmed')).toBeVisible();
  expect(await getStoredStatus(clinic, visit)).toBe('confirmed');
});
