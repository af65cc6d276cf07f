import { expect, test } from 'vitest';
import { parseWrittenDate } from '../../src';

const parseDate = (text, country = 'US') =>
  parseWrittenDate(text, { country, latestDate: '2027-02-01' });

test.for([
  '1/2/2015',
  '01-02-2015',
  '1.2.15',
  '01022015',
  'Jan 2 2015',
  'January 2nd, 2015',
  'jan. 2, 15',
  '2nd of January 2015',
  '02-Jan-15',
  '02JAN2015',
  '2015-01-02',
  '2015/1/2',
  '20150102',
  ' １/２/２０１５ ',
])('%j is January 2, 2015 in the United States', (text) => {
  expect(parseDate(text)).toEqual({ status: 'valid', date: '2015-01-02' });
});

test('the day comes first in Great Britain', () => {
  expect(parseDate('1/2/2015', 'GB').date).toBe('2015-02-01');
});

test.for([
  ['2/1/27', '2027-02-01'],
  ['2/2/27', '1927-02-02'],
  ['2/29/00', '2000-02-29'],
])('the two-digit year of %s gives %s', ([text, expectedDate]) => {
  expect(parseDate(text).date).toBe(expectedDate);
});

test.for(['2/29/2015', '13/1/2015', 'Sept 31 2015', '2015-00-10', '1/2/0215'])(
  '%j is impossible',
  (text) => {
    expect(parseDate(text)).toEqual({ status: 'impossible' });
  },
);

test.for(['', 'May', 'April Jones', '1/2', '1/2/201', 'MRN 12 2015', '123456'])(
  '%j is not a date',
  (text) => {
    expect(parseDate(text)).toEqual({ status: 'unrecognized' });
  },
);

test.for([
  ['US', 'short'],
  ['US', 'long'],
  ['GB', 'short'],
  ['GB', 'medium'],
])('every day of a leap year is read back from the %s %s format', ([country, dateStyle]) => {
  const formatter = new Intl.DateTimeFormat(`en-${country}`, { dateStyle, timeZone: 'UTC' });
  for (let day = 1; day <= 366; day += 1) {
    const date = new Date(Date.UTC(1984, 0, day));
    expect(parseDate(formatter.format(date), country).date).toBe(date.toISOString().slice(0, 10));
  }
});
