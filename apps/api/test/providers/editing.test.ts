import { DAY_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit, requestVisit } from '../support/factories';
import { test } from '../support/fixtures';
import { buildUpdate } from '../support/practices';
import { countStatuses, listIds, runConcurrently } from '../support/responses';

function updateProvider({ staff, provider }, changes) {
  return staff.send('PUT', `/staff/providers/${provider.id}`, buildUpdate(provider, changes));
}

test('the directory finds a provider by a corrected name', async ({ clinic, account }) => {
  await updateProvider(clinic, { name: 'Dr. Amara Quaye', subscribed: false });

  expect((await account.get('/providers?q=quaye')).items).toMatchObject([
    { id: clinic.provider.id, subscribed: false },
  ]);
});

test('only one of two concurrent edits is stored', async ({ clinic }) => {
  const responses = await runConcurrently(2, (index) =>
    updateProvider(clinic, { name: `Dr. ${index}` }),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

describe('an inactive provider', () => {
  test('leaves the directory and its specialties', async ({ clinic, account }) => {
    await updateProvider(clinic, { active: false, specialty: 'Podiatry' });

    expect((await account.get(`/providers?practiceId=${clinic.practiceId}`)).items).toEqual([]);
    expect((await account.get('/providers/specialties')).items).not.toContainEqual({
      name: 'Podiatry',
    });
  });

  test('is listed for staff only on request', async ({ clinic }) => {
    await updateProvider(clinic, { active: false });

    const { items } = await clinic.staff.get('/staff/providers?includeInactive=true');
    expect(listIds(items)).toEqual([clinic.provider.id]);
    expect((await clinic.staff.get('/staff/providers')).items).toEqual([]);
  });

  test('takes no new visit', async ({ clinic, account }) => {
    await updateProvider(clinic, { active: false });

    await expect(requestVisit(clinic, account)).rejects.toThrow('answered 422');
    await expect(bookVisit(clinic, account.patientId, DAY_MS)).rejects.toThrow('deactivated');
  });

  test('keeps booked visits', async ({ clinic, account }) => {
    const { id } = await bookVisit(clinic, account.patientId, DAY_MS);

    await updateProvider(clinic, { active: false });

    expect((await account.get(`/appointments/${id}`)).status).toBe('confirmed');
  });
});
