import { expect } from 'vitest';
import { createKeyClient, createStaffMember } from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

test('a staff member sees their role and practice', async ({ clinic }) => {
  const member = await createStaffMember(clinic);

  expect(await member.get('/staff/me')).toMatchObject({
    name: 'Dana Whitfield',
    role: 'desk',
    practice: { id: clinic.practiceId },
  });
});

test.for([
  ['desk', 403],
  ['manager', 201],
])('adding a provider as %s answers %i', async ([role, expectedStatus], { clinic }) => {
  const member = await createStaffMember(clinic, { role });

  const response = await member.send('POST', '/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Cardiology',
  });

  expect(response.status).toBe(expectedStatus);
});

test('a desk key cannot revoke a key', async ({ clinic }) => {
  const deskKey = await createKeyClient(clinic, 'desk');

  expectProblem(
    await deskKey.send('DELETE', `/staff/keys/${clinic.staff.id}`),
    403,
    'role_not_permitted',
  );
});

test('an import key reads no patient data', async ({ clinic, account }) => {
  const importKey = await createKeyClient(clinic, 'import');
  const paths = [
    'patients',
    `patients/${account.patientId}`,
    'appointments',
    'preregistrations',
    'threads',
    `threads/${account.threadId}/messages`,
    'live',
  ];

  for (const path of paths) {
    expectProblem(await importKey.send('GET', `/staff/${path}`), 403, 'role_not_permitted');
  }
});

test('a revoked key stops working at once', async ({ clinic }) => {
  const deskKey = await createKeyClient(clinic, 'desk');
  await deskKey.get('/staff/patients');

  await clinic.staff.delete(`/staff/keys/${deskKey.id}`);

  expectProblem(await deskKey.send('GET', '/staff/patients'), 401, 'unauthenticated');
});

test('a new key works with its role', async ({ api, clinic }) => {
  const { key } = await clinic.staff.post('/staff/keys', { name: 'Scheduler', role: 'desk' });

  expect(await api.createClient({ token: key }).get('/staff/me')).toMatchObject({
    name: 'Scheduler',
    role: 'desk',
  });
});

test('the key list holds no secret and no revoked key', async ({ api, clinic }) => {
  const deskKey = await createKeyClient(clinic, 'desk');
  await clinic.staff.delete(`/staff/keys/${deskKey.id}`);

  expect((await clinic.staff.get('/staff/keys')).items).toEqual([
    { id: clinic.staff.id, name: 'Test key', role: 'manager', createdAt: api.clock.getInstant() },
  ]);
});
