import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createCsvStream } from '../../src/http/csv';

const COLUMNS = { Value: (value) => value };

test.for([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['\t=1', `"'\t=1"`],
  ['a",=1\n=2', '"a"",=1\n=2"'],
  [-5, '-5'],
  [null, ''],
])('%j is written as %j', async ([value, expected]) => {
  expect(await text(createCsvStream(COLUMNS, [value]))).toBe(`"Value"\r\n${expected}\r\n`);
});

test('a file without rows has a byte order mark and a header', async () => {
  expect(String(await buffer(createCsvStream(COLUMNS, [])))).toBe('\uFEFF"Value"\r\n');
});

test('an error in the source fails the stream instead of ending it', async () => {
  async function* generateRows() {
    yield 'first';
    throw new Error('connection lost');
  }

  await expect(text(createCsvStream(COLUMNS, generateRows()))).rejects.toThrow('connection lost');
});
