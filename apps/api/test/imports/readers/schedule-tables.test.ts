import { expect, test } from 'vitest';
import { readRecords, readRows } from './read-file';

async function readVisitRow(cells, options = {}) {
  const row = { MRN: '7', Provider: 'Ida Roy', Date: '3/4/27', Time: '2:30 PM', ...cells };
  const values = Object.values(row).map((value) => `"${value}"`);
  return (await readRows('appointments', `${Object.keys(row)}\n${values}`, options))[0];
}

test.for(['2:30 PM', '2:30p.m.', '14:30:00', '2:30 PM EST', '19:30Z', '11:30-08:00'])(
  '%j is 2:30 PM in New York',
  async (Time) => {
    const content = `MRN,Provider,Start\n7,Ida Roy,2027-03-04 ${Time}`;
    expect(await readRecords('appointments', content)).toMatchObject([
      { startsAt: '2027-03-04T19:30:00.000Z' },
    ]);
  },
);

test.for([
  [{}, { startsAt: '2027-03-04T19:30:00.000Z' }],
  [{ Time: '930.0' }, { startsAt: '2027-03-04T14:30:00.000Z' }],
  [{ Date: '11/7/2027', Time: '1:30 AM EST' }, { startsAt: '2027-11-07T06:30:00.000Z' }],
  [{ 'End Time': '3:15 PM' }, { durationMinutes: 45 }],
  [{ Length: '1h 30m' }, { durationMinutes: 90 }],
  [{ Length: '2000' }, { durationMinutes: undefined }],
  [{ Status: 'Canceled by patient' }, { status: 'cancelled' }],
  [{ Status: 'NO-SHOW' }, { status: 'no_show' }],
  [{ Status: 'Checked In' }, { status: 'arrived' }],
  [{ Type: 'Telehealth follow-up' }, { visitType: 'phone' }],
])('%j is read as %j', async ([cells, expected]) => {
  expect((await readVisitRow(cells)).record).toMatchObject(expected);
});

test.for([
  [{ Date: '3/14/2027', Time: '2:30 AM' }, /does not exist in America\/New_York/],
  [{ Date: '11/7/2027', Time: '1:30 AM' }, /occurs twice/],
  [{ Time: '' }, /needs a time of day/],
  [{ Time: '09:00-09:30' }, /needs a time of day/],
  [{ Time: '2:30' }, /AM or PM/],
  [{ Time: '2:30 PM PST' }, /Use a UTC offset/],
  [{ Status: 'Rescheduled' }, /whether the visit takes place/],
  [{ MRN: '' }, /needs a record number/],
  [{ Provider: '' }, /no provider/],
])('%j rejects the row', async ([cells, expectedReason]) => {
  expect((await readVisitRow(cells)).reason).toMatch(expectedReason);
});

test('a reason is read only when it is mapped', async () => {
  const cells = { Reason: 'Rash' };
  expect(JSON.stringify(await readVisitRow(cells))).not.toContain('Rash');
  expect((await readVisitRow(cells, { mapping: { reason: 'Reason' } })).record.reason).toBe('Rash');
});

test('Patient and Provider columns that hold ids are read as ids', async () => {
  const content = 'Id,START,PATIENT,PROVIDER\ne-1,2027-03-04T14:30:00Z,p-1,d-1';
  expect(await readRecords('appointments', content)).toMatchObject([
    { sourceId: 'e-1', patient: { sourceId: 'p-1' }, provider: { sourceId: 'd-1' } },
  ]);
});

test.for([
  ['ROY MD, IDA', 'Ida Roy, MD'],
  ['Roy, Ida, DO', 'Ida Roy, DO'],
  ['Ida Roy, PsyD', 'Ida Roy, PsyD'],
  ['IDA DO', 'Ida Do'],
])('the provider %j is named %j', async ([text, name]) => {
  const content = `Provider,Specialty,Status\n"${text}",OB/GYN,Inactive`;
  expect(await readRecords('providers', content)).toEqual([
    { type: 'provider', name, specialty: 'OB/GYN', active: false },
  ]);
});
