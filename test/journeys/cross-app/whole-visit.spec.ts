import { expect } from '@playwright/test';
import { createEmail, PASSWORD } from '../../../apps/api/test/support/factories';
import { test } from '../../support/fixtures';

const REASON = 'A cough for <b>two</b> weeks';
const QUESTION = 'Which door should I use?';
const REPLY = 'The blue door, left of the desk.';

async function fillFields(driver, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await driver.getField(label).fill(value);
  }
}

test('a patient and a desk complete a whole visit without a reload', async ({ app, desk }) => {
  const visitRow = desk.getRow('Walter Finch');
  await desk.signIn({ path: 'patients' });
  await app.open();
  const reloadedUrls = [];
  for (const { page } of [app, desk]) page.on('load', () => reloadedUrls.push(page.url()));

  const inviteCode = await test.step('invite', async () => {
    await desk.pressButton('Add a patient');
    await fillFields(desk, {
      'First name': 'Walter',
      'Last name': 'Finch',
      'Birth date': '6/12/1940',
    });
    await desk.pressButton('Add patient');
    await desk.pressButton('Issue an invite');
    await desk.pressButton('Issue invite');
    const code = await desk.dialog.getByRole('code').innerText();
    await desk.pressButton('Done');
    return code;
  });

  await test.step('sign up', async () => {
    await app.getText('Create account').click();
    await fillFields(app, {
      'Invite code': inviteCode,
      'E-mail': createEmail(),
      Password: PASSWORD,
    });
    await app.pressButton('Create account');
    await expect(app.getText('No upcoming appointments')).toBeVisible();
  });

  await test.step('request', async () => {
    await desk.openPage('Requests');
    await expect(desk.getText('Every request is answered')).toBeVisible();
    await app.pressButton('Request appointment');
    await app.getField('Reason').fill(REASON);
    await app.pressButton('Send request');
    await expect(app.getText('Request sent for Walter')).toBeVisible();
    await expect(visitRow).toContainText(REASON);
  });

  await test.step('confirm', async () => {
    await desk.pressButton('Schedule: Walter Finch');
    await desk.getText('9:20 AM').click();
    await desk.pressButton('Confirm visit');
    await expect(desk.getText('Every request is answered')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText(/9:20 AM EST/)).toBeVisible();
  });

  await test.step('preregister', async () => {
    await desk.openPage('Preregistrations');
    await expect(desk.getText('Nothing to review')).toBeVisible();
    await app.pressButton('Appointments');
    await app.pressButton(/9:20 AM EST.*Confirmed/);
    await app.pressButton('Preregister');
    await fillFields(app, {
      'Street address': '14 Elm Street',
      City: 'Albany',
      'Postal code': '12207',
      Phone: '212.555.0142',
      'E-mail': 'walter@example.com',
    });
    await app.pressButton('Save and submit');
    await expect(app.getText('Walter Finch is preregistered')).toBeVisible();
  });

  await test.step('review', async () => {
    await expect(desk.getRow('Phone').getByRole('cell')).toHaveText(['Blank', '(212) 555-0142']);
    await desk.pressButton('Mark reviewed');
    await desk.openPage('Today');
    await expect(visitRow).toContainText(/Reviewed.*Expected/);
  });

  await test.step('check in', async () => {
    await app.pressButton('Check in');
    await app.pressButton('I have arrived');
    await expect(app.getText(/^You're checked in/)).toBeVisible();
    await expect(visitRow).toContainText('Waiting 0 min');
  });

  await test.step('call in', async () => {
    await desk.pressButton('Call in: Walter Finch');
    await app.pressButton('Got it');
    await expect(app.getText("It's your turn")).toBeVisible();
  });

  await test.step('message', async () => {
    await desk.openPage('Inbox');
    await expect(desk.getText('Nobody is waiting')).toBeVisible();
    for (const expectedText of ['Reason for the visit', 'Upcoming', 'Next appointment']) {
      await app.pressButton('Back');
      await expect(app.getText(expectedText)).toBeVisible();
    }
    await app.pressButton('Messages, 1 unread');
    await app.pressButton(/^Riverside Family Clinic.*your turn/);
    await app.getField('Message').fill(QUESTION);
    await app.pressButton('Send');
    await desk.page.getByRole('link', { name: QUESTION }).click();
    await expect(app.getText('Read · 9:00 AM EST')).toBeVisible();
  });

  await test.step('reply', async () => {
    await desk.getField('Reply').fill(REPLY);
    await desk.pressButton('Send');
    await expect(app.getText(REPLY)).toBeVisible();
    await expect(desk.page.getByRole('article').filter({ hasText: REPLY })).toContainText('· Read');
  });

  await test.step('complete', async () => {
    await desk.openPage('Today');
    await desk.pressButton('Complete: Walter Finch');
    await expect(visitRow).toContainText('Completed');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton('Appointments');
    await app.getText('Past').click();
    await expect(app.getButton(/9:20 AM EST.*Completed/)).toBeVisible();
  });

  expect(reloadedUrls).toEqual([]);
});
