import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildWorkbook, openFile, readRecords, readRows } from './read-file';

const buildCell = (value, numberFormat) => ({ t: 'n', v: value, z: numberFormat });
const HEADER = ['MRN', 'Name', 'DOB'];
const PATIENT = [buildCell(42, '000000'), 'Ann Lee', buildCell(42006, 'dd/mm/yy')];

test('the sheet with the expected columns is read, with its number formats', async () => {
  const workbook = buildWorkbook({
    Notes: [['Name', 'Value']],
    Data: [['Patients'], [], HEADER, [], PATIENT],
  });
  expect(await readRows('patients', workbook)).toMatchObject([
    { row: 5, record: { recordNumber: '000042', dateOfBirth: '2015-01-02' } },
  ]);
});

test('a long number keeps its digits', async () => {
  const workbook = buildWorkbook({ Data: [HEADER, PATIENT.with(0, 123456789012)] });
  expect(await readRecords('patients', workbook)).toMatchObject([{ recordNumber: '123456789012' }]);
});

test('dates follow the 1904 date system', async () => {
  const workbook = buildWorkbook({ Data: [HEADER, PATIENT] }, { date1904: true });
  expect(await readRecords('patients', workbook)).toMatchObject([{ dateOfBirth: '2019-01-03' }]);
});

test("a time cell is a wall time in the practice's zone", async () => {
  const visit = [
    7,
    'Ida Roy',
    buildCell(46450, 'm/d/yy'),
    buildCell(0.395833333333333, 'h:mm AM/PM'),
  ];
  const workbook = buildWorkbook({ Data: [['MRN', 'Provider', 'Date', 'Time'], visit] });
  expect(await readRecords('appointments', workbook)).toMatchObject([
    { startsAt: '2027-03-04T14:30:00.000Z' },
  ]);
});

test('two sheets that fit equally are refused', async () => {
  const workbook = buildWorkbook({ East: [HEADER, PATIENT], West: [HEADER, PATIENT] });
  await expect(openFile('patients', workbook)).rejects.toThrow('"East" and "West"');
});

test('a workbook past the decompressed size limit is refused', async () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { level: 0 }));
  const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(2 ** 30, uncompressedSizeOffset);
  await expect(openFile('patients', archive)).rejects.toThrow('256 MB');
});

test('a truncated workbook is refused', async () => {
  const workbook = buildWorkbook({ Data: [HEADER, PATIENT] }).subarray(0, 500);
  await expect(openFile('patients', workbook)).rejects.toThrow('damaged workbook');
});
