import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import { issueCard } from '../../../apps/api/test/support/discount-card';
import { NOTE, sendDocument } from '../../../apps/api/test/support/documents';
import {
  bookVisit,
  createChart,
  createInviteCode,
  requestVisit,
  VALID_DEMOGRAPHICS,
} from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

function openPatient(desk, { patientId }) {
  return desk.signIn({ path: `patients/${patientId}` });
}

async function fillFields(desk, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await desk.getField(label).fill(value);
}

test('a search narrows the list and appears in no URL', async ({ desk, clinic }) => {
  await createChart(clinic, { recordNumber: 'MRN-4471' });
  await createChart(clinic, { firstName: 'Leo', dateOfBirth: '2015-01-02' });
  const urls = [];
  desk.page.on('request', (request) => urls.push(request.url()));
  await desk.signIn({ path: 'patients' });
  await expect(desk.getRow('Maya Reyes')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'patients');

  await desk.getField('Search patients').fill('reyes 1/2/2015');

  await expect(desk.getRow('Reyes')).toHaveText([/Leo Reyes/]);
  expect([...urls, desk.page.url()].join()).not.toContain('reyes');
});

test('an impossible birth date gets a message', async ({ desk }) => {
  await desk.signIn({ path: 'patients' });

  await desk.getField('Search patients').fill('2/30/2015');

  await expect(desk.page.getByText('That date does not exist')).toBeVisible();
});

test('a namesake is added once, after a warning', async ({ desk, clinic }) => {
  await createChart(clinic);
  await desk.signIn({ path: 'patients' });
  await desk.pressButton('Add a patient');
  await fillFields(desk, { 'First name': 'Maya', 'Last name': 'Reyes', 'Birth date': '1/1/18' });
  await desk.page.keyboard.press('Enter');
  await expect(desk.dialog.getByRole('link', { name: 'Open Maya Reyes' })).toBeVisible();
  await expectAccessibleScreen(desk.page, 'patient-add');

  await desk.getButton('Add as a different person').dblclick();

  await expect(desk.getText('Nobody has access')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'patient-empty');
  expect((await clinic.staff.get('/staff/patients')).items).toHaveLength(2);
});

test("a patient's page lists the latest visit first", async ({ desk, clinic, account }) => {
  await requestVisit(clinic, account);
  await bookVisit(clinic, account.patientId, 5 * DAY_MS);
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await issueCard(clinic, account.patientId);
  await sendDocument(clinic, account.patientId);

  await openPatient(desk, account);

  await expect(desk.getRow('Dr. Amara Osei')).toHaveText([/Annual checkup/, /Sore throat/]);
  await expectAccessibleScreen(desk.page, 'patient');
});

test('Message opens the conversation', async ({ desk, account }) => {
  await openPatient(desk, account);

  await desk.page.getByRole('link', { name: 'Message', exact: true }).click();

  await expect(desk.page).toHaveURL(new RegExp(`/inbox/${account.threadId}$`));
});

test('a corrected birth date moves the end of access', async ({ desk, account }) => {
  await openPatient(desk, account);
  await desk.pressButton('Edit patient');
  await desk.getField('Birth date').fill('July 4 2016');
  await expectAccessibleScreen(desk.page, 'patient-correct');

  await desk.pressButton('Save');

  await expect(desk.getRow(account.email)).toContainText('Ends Jul 4, 2034');
});

test("the patient's newer details are not overwritten", async ({ desk, account }) => {
  await openPatient(desk, account);
  await desk.pressButton('Edit details');
  await desk.getField('Phone').fill('2125550199');
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);

  await desk.pressButton('Save');

  await expect(desk.dialog.getByRole('alert')).toContainText('not saved');
  await expect(desk.getText(VALID_DEMOGRAPHICS.phone)).toBeVisible();
  await expectAccessibleScreen(desk.page, 'patient-details');
});

test('revoking removes the patient from the account', async ({ desk, account }) => {
  await openPatient(desk, account);
  await desk.pressButton(`Revoke ${account.email}`);
  await expect(desk.dialog).toContainText('voids any unused invite codes');
  await expectAccessibleScreen(desk.page, 'patient-revoke');

  await desk.pressButton('Revoke access');

  await expect(desk.getText('Nobody has access')).toBeVisible();
  expect((await account.get('/patients')).items).toEqual([]);
});

test('a voided code stops working', async ({ desk, clinic, account }) => {
  const { id } = await createChart(clinic, { firstName: 'Leo' });
  const inviteCode = await createInviteCode(clinic, id);
  await openPatient(desk, { patientId: id });
  await desk.pressButton('Void unused codes');
  await expectAccessibleScreen(desk.page, 'invite-void');

  await desk.pressButton('Void codes');

  await expect(desk.dialog).toBeHidden();
  await expect(account.post('/patients', { inviteCode })).rejects.toThrow('422');
});

test('a sent PDF downloads unchanged', async ({ desk, account }) => {
  const file = { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4 é') };
  await openPatient(desk, account);
  await desk.pressButton('Send a document');
  await desk.getField('Title').fill('Care plan');
  await desk.dialog.locator('input[type=file]').setInputFiles(file);
  await expectAccessibleScreen(desk.page, 'document-send');
  await desk.pressButton('Send');

  await desk.pressButton('Care plan');
  const download = desk.page.waitForEvent('download');
  await desk.pressButton('Download PDF');

  expect(await readFile(await (await download).path())).toEqual(file.buffer);
});

test('a link reaches the account with its message', async ({ desk, account }) => {
  const url = 'https://example.org/asthma';
  await openPatient(desk, account);
  await desk.pressButton('Send a document');
  await desk.getField('Link').check();
  await fillFields(desk, {
    Title: 'Asthma',
    'Web address': url,
    'Message (optional)': 'Read this.',
  });

  await desk.pressButton('Send');

  await desk.pressButton('Asthma');
  await expectAccessibleScreen(desk.page, 'document');
  const documents = await account.get(`/documents?patientId=${account.patientId}`);
  expect(documents.items).toMatchObject([{ kind: 'link', url, body: 'Read this.' }]);
});

test('a document that was read can be retracted', async ({ desk, clinic, account }) => {
  const { id } = await sendDocument(clinic, account.patientId);
  await account.post(`/documents/${id}/read`);
  await openPatient(desk, account);

  await desk.pressButton(`Retract ${NOTE.title}`);
  await desk.pressButton('Retract document');

  await expect(desk.getRow(NOTE.title)).toContainText(/Read Feb 1, 2027.*Retracted/);
});

test('a discount card is issued, changed and removed', async ({ desk, account }) => {
  const section = desk.page.getByRole('region', { name: 'Discount card' });
  await openPatient(desk, account);
  await desk.pressButton('Issue card');
  await fillFields(desk, { BIN: '004821', 'Member ID': '0730418826' });
  await expectAccessibleScreen(desk.page, 'card-issue');
  await desk.pressButton('Save card');
  await expect(section).toContainText('004821');

  await desk.pressButton('Change card');
  await desk.getField('BIN').fill('610020');
  await desk.pressButton('Save card');
  await expect(section).toContainText('610020');

  await desk.pressButton('Remove the card');
  await desk.pressButton('Remove card');
  await expect(section).toContainText('No card issued yet');
});
