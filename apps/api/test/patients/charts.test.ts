import { expect, onTestFinished, vi } from 'vitest';
import { createAccount, createChart, createClinic } from '../support/factories';
import { test } from '../support/fixtures';
import { listAllItems, listIds } from '../support/responses';

test.for(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a birth date is stored and shown unchanged by a server in %s',
  async (timeZone, { api, clinic }) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);

    const account = await createAccount(clinic, { dateOfBirth: '2015-01-01' });

    const [stored] = await api.queryRows('select date_of_birth::text from charts where id = $1', [
      account.patientId,
    ]);
    expect(stored.date_of_birth).toBe('2015-01-01');
    expect((await account.get('/patients')).items[0].dateOfBirth).toBe('2015-01-01');
  },
);

test("a birth date cannot be later than today in the practice's zone", async ({ api, clinic }) => {
  const aucklandClinic = await createClinic(api, { timeZone: 'Pacific/Auckland' });
  const newborn = { dateOfBirth: '2027-02-02' };

  await expect(createChart(clinic, newborn)).rejects.toThrow(
    '400: dateOfBirth must not be in the future',
  );
  await expect(createChart(aucklandClinic, newborn)).resolves.toMatchObject(newborn);
});

test('a record number is unique within its practice', async ({ api, clinic }) => {
  const fields = { recordNumber: 'MRN-1' };
  await createChart(clinic, fields);

  await expect(createChart(clinic, fields)).rejects.toThrow('409: recordNumber');
  await expect(createChart(await createClinic(api), fields)).resolves.toMatchObject(fields);
});

test.for(['zoe', "O'BRIEN, Zoë", 'o’brien', 'obrien', '1984-06-02', 'mrn-7731'])(
  'staff find a patient by %j',
  async (query, { clinic }) => {
    await createChart(clinic);
    const chart = await createChart(clinic, {
      firstName: 'Zoë',
      lastName: "O'Brien",
      dateOfBirth: '1984-06-02',
      recordNumber: 'MRN-7731',
    });

    const results = await clinic.staff.get(`/staff/patients?q=${encodeURIComponent(query)}`);

    expect(results.items).toEqual([chart]);
  },
);

test('paging returns each patient once, by last name', async ({ clinic }) => {
  const lastNames = ['Young', 'Reyes', 'Álvarez', 'Reyes', 'Reyes', 'de Vries'];
  await Promise.all(lastNames.map((lastName) => createChart(clinic, { lastName })));

  const charts = await listAllItems(clinic.staff, '/staff/patients?limit=2');

  expect(charts.map((chart) => chart.lastName)).toEqual([
    'Álvarez',
    'de Vries',
    'Reyes',
    'Reyes',
    'Reyes',
    'Young',
  ]);
  expect(new Set(listIds(charts)).size).toBe(6);
});

test('a cursor, which travels in a URL, holds no name', async ({ clinic }) => {
  await Promise.all([createChart(clinic), createChart(clinic)]);

  const { nextCursor } = await clinic.staff.get('/staff/patients?limit=1');

  expect(Buffer.from(nextCursor, 'base64url').toString()).not.toMatch(/reyes/i);
});

test("another practice's cursor does not reveal where its patient sorts", async ({
  api,
  clinic,
}) => {
  await Promise.all([createChart(clinic), createChart(clinic)]);
  const { nextCursor } = await clinic.staff.get('/staff/patients?limit=1');
  const otherClinic = await createClinic(api);
  const earlierChart = await createChart(otherClinic, { lastName: 'Adams' });

  const results = await otherClinic.staff.get(`/staff/patients?cursor=${nextCursor}`);

  expect(results.items).toEqual([earlierChart]);
});
