import { expect } from '@playwright/test';
import { createDayPartWindow, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import {
  bookVisit,
  createChart,
  requestVisit,
  VALID_DEMOGRAPHICS,
} from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

const MARKUP = '<img src=x onerror=alert(1)>';
const NOTE_LABEL = 'Note to the patient (optional)';
const PREFERRED_WINDOWS = [
  createDayPartWindow('2027-02-02', 'morning', 'America/New_York'),
  createDayPartWindow('2027-02-03', 'afternoon', 'America/New_York'),
];

const getAppointment = (clinic, { id }) => clinic.staff.get(`/staff/appointments/${id}`);
const getFreeTime = (desk, time) =>
  desk.dialog.getByRole('radiogroup').getByText(time, { exact: true });

function addSecondProvider(clinic) {
  return clinic.staff.post('/staff/providers', { name: 'Dr. Samir Haddad', specialty: 'ENT' });
}

async function bookNewPatient(clinic, firstName, startsInMs, overrides) {
  const chart = await createChart(clinic, { firstName, lastName: 'Finch' });
  return bookVisit(clinic, chart.id, startsInMs, overrides);
}

test.describe('Today', () => {
  test('follows preregistration, arrival and waiting time live', async ({
    api,
    clinic,
    account,
    desk,
  }) => {
    await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
    const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
    await bookNewPatient(clinic, 'Walter', -40 * MINUTE_MS);
    await bookNewPatient(clinic, MARKUP, HOUR_MS, { reason: MARKUP, visitType: 'phone' });
    await desk.page.clock.install();
    await desk.signIn();
    const row = desk.getRow('Maya Reyes');
    await expect(row).toContainText('9:20 AM');

    const demographics = { ...VALID_DEMOGRAPHICS, insurer: 'Empire', memberId: 'E-1' };
    await account.post(`/appointments/${visit.id}/preregistration`, demographics);
    await account.post(`/appointments/${visit.id}/checkin`);
    await expect(row).toContainText('Waiting 0 min');
    api.clock.advanceBy(11 * MINUTE_MS);
    await desk.page.clock.fastForward(11 * MINUTE_MS);

    await expect(row).toContainText('Waiting 11 min');
    await expect(row).toContainText('2 changes');
    await expect(desk.getPageLink('Today')).toContainText('1');
    await expect(desk.getText(`${MARKUP} Finch`)).toBeVisible();
    await desk.pressButton('More actions: Walter Finch');
    await expectAccessibleScreen(desk.page, 'today');

    const { items } = await clinic.staff.get('/staff/preregistrations');
    for (const { id } of items) await clinic.staff.post(`/staff/preregistrations/${id}/review`);
    await expect(row).toContainText('Reviewed');
  });

  test('advances a visit by one step for each double click', async ({ clinic, account, desk }) => {
    const visit = await bookVisit(clinic, account.patientId, 0);
    await desk.signIn();

    for (const [label, expectedStatus] of [
      ['Check in', 'Waiting'],
      ['Undo', 'Expected'],
      ['Check in', 'Waiting'],
      ['Call in', 'Called 9:00 AM'],
      ['Complete', 'Completed'],
    ]) {
      const button = desk.getButton(`${label}: Maya Reyes`);
      // The worst case: the second click lands as soon as the button shows the next action.
      await button.evaluate((element) => {
        const observer = new MutationObserver(() => {
          observer.disconnect();
          element.click();
        });
        observer.observe(element, { attributeFilter: ['aria-label'] });
      });
      await button.dblclick();
      await expect(desk.getRow('Maya Reyes')).toContainText(expectedStatus);
    }

    expect(await getAppointment(clinic, visit)).toMatchObject({ version: visit.version + 5 });
    await expect(desk.page.getByText('Not done')).toHaveCount(0);
  });

  test('refuses a no-show after a concurrent check-in', async ({ clinic, account, desk }) => {
    const visit = await bookVisit(clinic, account.patientId, -5 * MINUTE_MS);
    await desk.signIn();
    await desk.page.route(/no-show$/, async (route) => {
      await account.post(`/appointments/${visit.id}/checkin`);
      await route.continue();
    });

    await desk.pressButton('No-show: Maya Reyes');

    await expect(desk.getText('Not done for Maya Reyes. Already checked in.')).toBeVisible();
    await expect(desk.getRow('Maya Reyes')).toContainText('Waiting');
  });

  test('asks before an undone no-show overlaps a newer visit', async ({
    clinic,
    account,
    desk,
  }) => {
    await bookVisit(clinic, account.patientId, 0);
    await desk.signIn();
    await desk.pressButton('No-show: Maya Reyes');
    await expect(desk.getButton('Undo: Maya Reyes')).toBeVisible();
    await bookNewPatient(clinic, 'Walter', 0);

    await desk.pressButton('Undo: Maya Reyes');
    await desk.pressButton('Undo and keep both');

    await expect(desk.getRow('Expected')).toHaveCount(2);
  });

  test("cancels a provider's day only as previewed", async ({ clinic, account, desk }) => {
    const otherProvider = await addSecondProvider(clinic);
    const visit = await bookVisit(clinic, account.patientId, DAY_MS);
    await bookNewPatient(clinic, 'Walter', DAY_MS, { providerId: otherProvider.id });
    await desk.signIn();
    await desk.pressButton('Next day');
    await desk.pressButton('Cancel a provider’s day');
    await desk.getField('Provider').selectOption(clinic.provider.name);
    await desk.getField('Note to every patient (optional)').fill('Dr. Osei is out sick.');

    await bookNewPatient(clinic, 'Ada', DAY_MS + HOUR_MS);
    await expect(desk.dialog).toContainText('A visit was booked or changed');
    await desk.pressButton('Cancel 1 visit');
    await expectAccessibleScreen(desk.page, 'cancel-day');
    await desk.pressButton('Show the latest');
    await desk.pressButton('Cancel 2 visits');

    await expect(desk.getRow('Canceled')).toHaveCount(2);
    expect(await getAppointment(clinic, visit)).toMatchObject({
      staffNote: 'Dr. Osei is out sick.',
    });
    await desk.getField('Show visits of').selectOption(otherProvider.name);
    await expect(desk.getRow('Born')).toHaveText([/Walter Finch.*Expected/]);
  });

  test('books a visit, and refuses a time that the clocks skip', async ({
    clinic,
    account,
    desk,
  }) => {
    await desk.signIn({ path: 'today?date=2027-03-14' });
    await desk.pressButton('Book a visit');
    await desk.dialog.getByLabel('Patient', { exact: true }).first().fill('Reyes');
    await desk.page.getByRole('option', { name: 'Maya Reyes' }).click();
    await desk.getField('Provider').selectOption(clinic.provider.name);

    await desk.getField('Time').fill('02:30');
    await desk.pressButton('Book visit');
    await expect(desk.getText('The clocks skip this time that day')).toBeVisible();
    await expectAccessibleScreen(desk.page, 'book-visit');
    await getFreeTime(desk, '9:00 AM').click();
    await desk.pressButton('Book visit');

    await expect(desk.getRow('Maya Reyes')).toContainText('9:00 AM');
    const { items } = await account.get(`/appointments?patientId=${account.patientId}`);
    expect(items).toMatchObject([{ startsAt: '2027-03-14T13:00:00.000Z' }]);
  });

  test('asks before a move overlaps another visit', async ({ clinic, account, desk }) => {
    await bookVisit(clinic, account.patientId, HOUR_MS);
    await bookNewPatient(clinic, 'Walter', 2 * HOUR_MS);
    await desk.signIn();
    await desk.pressButton('More actions: Maya Reyes');
    await desk.page.getByRole('menuitem', { name: 'Move' }).click();

    await desk.getField('Time').fill('11:10');
    await desk.pressButton('Move visit');
    await desk.getField('Yes, book both').check();
    await expectAccessibleScreen(desk.page, 'move-visit');
    await desk.pressButton('Move visit');

    await expect(desk.getRow('Maya Reyes')).toContainText('11:10 AM');
  });
});

test.describe('Requests', () => {
  test('confirms a move at a free time in three clicks', async ({ clinic, account, desk }) => {
    const { id: providerId } = await addSecondProvider(clinic);
    await bookNewPatient(clinic, 'Walter', DAY_MS, { providerId });
    const visit = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
    await account.post(`/appointments/${visit.id}/reschedule`, {
      providerId,
      visitType: 'phone',
      preferredWindows: PREFERRED_WINDOWS,
    });
    await desk.signIn({ path: 'requests' });

    await desk.pressButton('Schedule: Maya Reyes');
    await getFreeTime(desk, '1:20 PM').click();
    await expect(desk.dialog).toContainText('New provider: Dr. Samir Haddad');
    await expect(desk.dialog).toContainText('9:00 AM – 9:20 AM');
    await expect(getFreeTime(desk, '9:00 AM')).toHaveCount(0);
    await expectAccessibleScreen(desk.page, 'confirm-request');
    await desk.pressButton('Confirm visit');

    await expect(desk.getText('Every request is answered')).toBeVisible();
    expect(await getAppointment(clinic, visit)).toMatchObject({
      providerId,
      visitType: 'phone',
      startsAt: '2027-02-03T18:20:00.000Z',
    });
  });

  test('accepts a cancellation and declines a request', async ({ clinic, account, desk }) => {
    const request = await requestVisit(clinic, account, {
      reason: MARKUP,
      preferredWindows: PREFERRED_WINDOWS,
    });
    const visit = await bookVisit(clinic, account.patientId, 3 * HOUR_MS);
    await account.post(`/appointments/${visit.id}/cancel`, { reason: 'Feeling better' });
    await desk.signIn({ path: 'requests' });
    await expect(desk.getText(MARKUP)).toBeVisible();
    await expect(desk.getPageLink('Requests')).toContainText('2');
    await expectAccessibleScreen(desk.page, 'requests');

    await desk.pressButton('Accept: Maya Reyes');
    await desk.pressButton('Cancel visit');
    await expect(desk.getRow('Feeling better')).toHaveCount(0);
    await desk.pressButton('Decline: Maya Reyes');
    await desk.getField(NOTE_LABEL).fill('Fully booked');
    await desk.pressButton('Decline request');

    await expect(desk.getText('Every request is answered')).toBeVisible();
    expect(await getAppointment(clinic, visit)).toMatchObject({ status: 'cancelled' });
    expect(await getAppointment(clinic, request)).toMatchObject({
      status: 'declined',
      staffNote: 'Fully booked',
    });
  });

  test('explains a conflict and keeps the typed note', async ({ clinic, account, desk }) => {
    const request = await requestVisit(clinic, account);
    await desk.signIn({ path: 'requests' });
    await desk.pressButton('Decline: Maya Reyes');
    await desk.getField(NOTE_LABEL).fill('Fully booked');

    await clinic.staff.post(`/staff/appointments/${request.id}/confirm`, {
      startsAt: '2027-02-02T15:00:00Z',
    });
    await expect(desk.dialog).toContainText('Already confirmed for 10:00 AM on Feb 2, 2027');
    const response = desk.page.waitForResponse(/decline$/);
    await desk.pressButton('Decline request');

    expect((await response).status()).toBe(409);
    await expect(desk.getField(NOTE_LABEL)).toHaveValue('Fully booked');
    await expectAccessibleScreen(desk.page, 'request-conflict');
  });
});
