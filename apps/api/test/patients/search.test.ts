import { expect } from 'vitest';
import { createChart, createClinic } from '../support/factories';
import { test } from '../support/fixtures';
import { expectFieldError } from '../support/responses';

async function searchCharts(clinic, q) {
  return (await clinic.staff.post('/staff/patients/search', { q })).items;
}

test.for(['1/2/2015', 'Jan 2 2015', '2015-01-02'])(
  '%j finds the birth date',
  async (query, { clinic }) => {
    const chart = await createChart(clinic, { dateOfBirth: '2015-01-02' });
    await createChart(clinic, { dateOfBirth: '2015-02-01' });

    expect(await searchCharts(clinic, query)).toEqual([chart]);
  },
);

test("the practice's country gives the order of day and month", async ({ api }) => {
  const clinic = await createClinic(api, { country: 'GB', phone: '020 7946 0100' });
  await createChart(clinic, { dateOfBirth: '2015-01-02' });
  const chart = await createChart(clinic, { dateOfBirth: '2015-02-01' });

  expect(await searchCharts(clinic, '1/2/2015')).toEqual([chart]);
});

test('a name and a birth date must both match', async ({ clinic }) => {
  const chart = await createChart(clinic, { lastName: 'May', dateOfBirth: '2015-01-02' });
  await createChart(clinic, { lastName: 'May' });
  await createChart(clinic, { firstName: 'Leo', dateOfBirth: '2015-01-02' });

  expect(await searchCharts(clinic, 'May, Jan 2, 2015')).toEqual([chart]);
});

test('an impossible date is refused', async ({ clinic }) => {
  const response = await clinic.staff.send('POST', '/staff/patients/search', { q: '2/30/2015' });

  expectFieldError(response, 'q', 'invalid_date');
});

test.for(['01-02-15', '12-34-56', '20150102', '99887766'])(
  'the record number %s is found despite its layout',
  async (recordNumber, { clinic }) => {
    const chart = await createChart(clinic, { recordNumber });

    expect(await searchCharts(clinic, recordNumber)).toEqual([chart]);
  },
);

test('an unknown record number of eight digits is no date error', async ({ clinic }) => {
  expect(await searchCharts(clinic, '99887766')).toEqual([]);
});
