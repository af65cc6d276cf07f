import { expect, test } from 'vitest';
import { openFile, readRecords, readRows } from './read-file';

const HEADER = 'MRN,First Name,Last Name,DOB,ZIP';
const ROWS = ['1001,José,Muñoz,11/23/1980,02134', "1002,Ann,O'Neil,1/2/2015,10001"];
const ROSTER = [HEADER, ...ROWS].join('\n');
const ORGANIZATIONS = 'Id,Name\n1,Elm Street Clinic\n2,TROY URGENT CARE LLC\n3,Maple House';
const EXPECTED_PATIENTS = [
  {
    type: 'patient',
    recordNumber: '1001',
    firstName: 'José',
    lastName: 'Muñoz',
    dateOfBirth: '1980-11-23',
    demographics: { postalCode: '02134' },
  },
  {
    type: 'patient',
    recordNumber: '1002',
    firstName: 'Ann',
    lastName: "O'Neil",
    dateOfBirth: '2015-01-02',
    demographics: { postalCode: '10001' },
  },
];

async function readPatientRow(cells) {
  const row = { Name: 'Ann Lee', DOB: '1/2/2015', ...cells };
  const values = Object.values(row).map((value) => `"${value}"`);
  return (await readRows('patients', `${Object.keys(row)}\n${values}`))[0];
}

test.for([
  ['commas', ROSTER],
  ['semicolons', ROSTER.replaceAll(',', ';')],
  ['tabs', ROSTER.replaceAll(',', '\t')],
  ['pipes', ROSTER.replaceAll(',', '|')],
  ['a sep= line', `sep=;\r\n${ROSTER.replaceAll(',', ';')}`],
  ['a byte-order mark', `\uFEFF${ROSTER}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${ROSTER}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${ROSTER}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(ROSTER, 'latin1')],
  ['title rows', `Patient list\nPrinted:,1/8/2027\n\n${ROSTER}`],
  ['empty rows', ROSTER.replaceAll('\n', '\n\n,,,,\r\n')],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ['footers', `${ROSTER}\nTotal,2\nPage 1 of 1`],
  ['digit groups', ROSTER.replace('1001', '1 001').replace('1002', '"1,002.00"')],
  ['typographic characters', ROSTER.replace('1001', '１００１').replace("'", '’')],
  ['uppercase', ROSTER.toUpperCase()],
  ['lowercase', ROSTER.toLowerCase()],
  ['two-digit years', ROSTER.replace('11/23/1980', '23-Nov-80').replace('2015', '15')],
  ['long dates', ROSTER.replace('1/2/2015', '"Friday, January 2, 2015"')],
  ['timestamps', ROSTER.replace('1/2/2015', '2015-01-02T00:00:00Z')],
  ['numbers as floats', ROSTER.replace('1001', '1001.0').replace('02134', '2134.0')],
])('a roster saved with %s gives the same patients', async ([, content]) => {
  expect(await readRecords('patients', content)).toEqual(EXPECTED_PATIENTS);
});

test('a row is numbered as a spreadsheet shows it', async () => {
  const content = 'sep=,\nTitle\n\nName,DOB,Note\nAnn Lee,1/2/2015,"a\nb"\n\nBo Lee,2/30/2015,';
  expect(await readRows('patients', content)).toMatchObject([
    { row: 4, type: 'record' },
    { row: 6, reason: '"DOB" is a date that does not exist.' },
  ]);
});

test('an unmapped column does not leave the reader', async () => {
  const row = await readPatientRow({ SSN: '999-12-3456' });
  expect(row.type).toBe('record');
  expect(JSON.stringify(row)).not.toContain('3456');
});

test('a row with shifted cells is rejected without them', async () => {
  const [row] = await readRows('patients', 'Name,SSN,DOB\nLee, Ann,999-12-3456,1/2/2015');
  expect(row).toEqual({ type: 'rejection', row: 2, reason: expect.stringMatching(/more cells/) });
});

test.for([
  ['Lee, Mary Ann', 'Mary Ann', 'Lee'],
  ['MCDONALD, ANN B.', 'Ann', 'McDonald'],
  ['Mrs. Ann van der Berg', 'Ann', 'van der Berg'],
  ['Bo Lee, Jr.', 'Bo', 'Lee Jr.'],
])('the name %j is split', async ([Name, firstName, lastName]) => {
  expect((await readPatientRow({ Name })).record).toMatchObject({ firstName, lastName });
});

test.for([
  [{ MRN: '1.23E+11' }, /"MRN" lost digits/],
  [{ DOB: '' }, /"DOB" is empty/],
  [{ DOB: '29548' }, /Format the column as dates/],
  [{ DOB: '1980' }, /not a full date/],
  [{ DOB: '1/2/2030' }, /in the future/],
  [{ Name: 'Ann' }, /first and a last name/],
  [{ Deceased: 'maybe' }, /Yes, No or a date/],
])('%j rejects the row', async ([cells, expectedReason]) => {
  expect((await readPatientRow(cells)).reason).toMatch(expectedReason);
});

test.for([
  [{ Deceased: 'Y' }, true],
  [{ Deceased: '0.0' }, false],
  [{ 'Date of death': '3/4/2020' }, true],
  [{ 'Date of death': 'NULL' }, false],
  [{ Status: 'Deceased' }, true],
  [{ Status: '1' }, undefined],
])('%j gives deceased: %s', async ([cells, expected]) => {
  expect((await readPatientRow(cells)).record.deceased).toBe(expected);
});

test('invalid contact details are omitted with warnings', async () => {
  const row = await readPatientRow({ Phone: '12', Email: 'ann@', ZIP: 'ABC', City: 'Troy' });
  expect(row.record.demographics).toEqual({ city: 'Troy' });
  expect(row.warnings).toHaveLength(3);
});

test('an explicit mapping wins over the remembered and the recognized columns', async () => {
  const file = await openFile('patients', 'MRN,Old,Key,Who,DOB,ZIP\n1,2,3,Ann Lee,1/2/2015,10001', {
    mapping: { recordNumber: 'key', postalCode: '' },
    rememberedMapping: { recordNumber: 'Old', fullName: 'Who', email: 'Absent' },
  });
  expect(file.mapping).toEqual({
    recordNumber: 'Key',
    fullName: 'Who',
    dateOfBirth: 'DOB',
    postalCode: '',
  });
});

test('a date in the other order refuses the file', async () => {
  const practice = { country: 'GB', timeZone: 'Europe/London' };
  await expect(readRows('patients', ROSTER, { practice })).rejects.toThrow(
    'Row 2 has 11/23/1980 in "DOB"',
  );
});

test('organizations load as providers if their column is mapped', async () => {
  const records = await readRecords('providers', ORGANIZATIONS, { mapping: { name: 'Name' } });
  expect(records[0]).toMatchObject({ type: 'provider', name: 'Elm Street Clinic' });
});

test('a missing column is refused with the layout', async () => {
  await expect(openFile('patients', 'Name,City\nAnn Lee,Troy')).rejects.toMatchObject({
    code: 'missing_import_column',
    message: expect.stringContaining('date of birth'),
    layout: { columns: ['Name', 'City'] },
  });
});

test.for([
  ['patients', /is a PDF/, '%PDF-1.7'],
  ['patients', /old \.xls/, Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['patients', /is empty/, ' \n'],
  ['patients', /no header row/, ROWS.join('\n')],
  ['patients', /Row 3 has a quotation mark/, ROSTER.replace('Ann', '"Ann')],
  ['appointments', /import it as patients/, ROSTER],
  ['providers', /import it as patients/, ROSTER],
  ['providers', /import it as appointments/, 'Start,Patient,Provider'],
  ['providers', /lists organizations/, ORGANIZATIONS],
  ['providers', /NPPES/, 'NPI,Entity Type Code\n1234567893,1'],
])('a file of %s is refused with %s', async ([kind, expectedMessage, content]) => {
  await expect(readRows(kind, content)).rejects.toThrow(expectedMessage);
});
