import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { bookVisit, VALID_DEMOGRAPHICS } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('acceptance check 7: Preregistration', async ({ app, page, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
  const getVisit = () => account.get(`/appointments/${visit.id}`);
  await app.signIn(account);
  await app.pressButton('Preregister');

  await app.pressButton('Everything is correct');
  await expect(app.getText('Street address is required')).toBeVisible();
  for (const [label, text] of [
    ['Street address', '14 Elm Street'],
    ['Apartment or unit (optional)', '2B'],
    ['City', 'Albany'],
    ['State or region', 'NY'],
    ['Postal code', '12207'],
    ['Phone', '212.555.0142'],
    ['E-mail', 'family@example.com'],
  ]) {
    await expect(app.getField(label)).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await app.getField('Insurer').fill('Hudson Health');
  await app.pressButton('Save and submit');

  await expect(app.getText('Member ID is required')).toBeInViewport();
  await expect(app.getField('Member ID')).toBeFocused();
  expect(await getVisit()).toMatchObject({ preregStatus: 'not_started' });
  await expectAccessibleScreen(page, 'preregistration-error');

  await app.getField('Member ID').fill('HH-0042');
  await app.pressButton('Save and submit');

  await expect(app.getText('Maya Reyes is preregistered')).toBeVisible();
  expect(await getVisit()).toMatchObject({ preregStatus: 'submitted' });
  expect(await account.get(`/demographics/${account.patientId}`)).toMatchObject({
    phone: '(212) 555-0142',
    memberId: 'HH-0042',
  });
});

test('preregistering 20 minutes before the visit offers check-in', async ({
  app,
  page,
  clinic,
  account,
}) => {
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  const path = `appointments/${visit.id}/preregistration`;
  await app.signIn(account, path);
  await expect(app.getButton('Everything is correct')).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(page, 'preregistration');

  await app.pressButton('Everything is correct');
  await expect(app.getText('Not checked in yet')).toBeVisible();
  expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({ status: 'confirmed' });
  await expectAccessibleScreen(page, 'preregistration-confirmation');

  await app.pressButton('Check in');
  await app.pressButton('I have arrived');
  await expect(app.getText(/^You're checked in/)).toBeVisible();

  await app.open(path);
  await expect(app.getText(/^Maya is already checked in/)).toBeVisible();
  await expectAccessibleScreen(page, 'preregistration-closed');
});
