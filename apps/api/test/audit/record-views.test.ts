import { expect } from 'vitest';
import { createAccount, createStaffMember } from '../support/factories';
import { test } from '../support/fixtures';
import { listAllItems } from '../support/responses';

async function listViewerNames(account, viewerKind) {
  const { items } = await account.get(`/record-views?patientId=${account.patientId}`);
  return items.filter((view) => view.viewerKind === viewerKind).map((view) => view.viewerName);
}

test('a staff member who viewed the record is named', async ({ clinic, account }) => {
  const member = await createStaffMember(clinic, { name: 'Dana Whitfield' });

  await member.get(`/staff/patients/${account.patientId}`);

  expect(await listViewerNames(account, 'staff')).toEqual(['Dana Whitfield']);
});

test('paging returns each view once, newest first', async ({ clinic, account }) => {
  for (const name of ['Ben', 'Amara', 'Chloe']) {
    const member = await createStaffMember(clinic, { name });
    await member.get(`/staff/patients/${account.patientId}`);
  }

  const views = await listAllItems(account, `/record-views?patientId=${account.patientId}&limit=1`);

  expect(views.flatMap((view) => view.viewerName ?? [])).toEqual(['Chloe', 'Amara', 'Ben']);
});

test('an adult sees another account named on their own record', async ({ clinic }) => {
  const adult = await createAccount(clinic, { dateOfBirth: '1950-03-02' });
  const caregiver = await createAccount(clinic, {
    chartId: adult.patientId,
    relationship: 'dependent',
  });

  expect(await listViewerNames(adult, 'patient')).toEqual([caregiver.email]);
});

test.for([
  { relationship: 'child', dateOfBirth: '2018-01-01' },
  { relationship: 'self', dateOfBirth: '2011-01-01' },
  { relationship: 'dependent', dateOfBirth: '1950-03-02' },
  { relationship: 'other', dateOfBirth: '1950-03-02' },
])(
  'a $relationship grant for a patient born $dateOfBirth sees no account named',
  async (fields, { clinic }) => {
    const holder = await createAccount(clinic, fields);
    await createAccount(clinic, { chartId: holder.patientId });

    expect(await listViewerNames(holder, 'patient')).toEqual([null]);
  },
);

test('a refusal is not a view', async ({ clinic, account }) => {
  const intruder = await createAccount(clinic);

  await intruder.send('GET', `/home?patientId=${account.patientId}`);

  expect(await listViewerNames(account, 'patient')).toEqual([]);
});
