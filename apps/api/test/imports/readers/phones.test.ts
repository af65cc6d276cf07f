import { normalizePhone } from '@portal/domain';
import { expect, test } from 'vitest';
import { createPhoneReader } from '../../../src/features/imports/readers/values/phones';

/** One number in each area code from 200 to 999, with scattered exchanges and line numbers. */
const NUMBERS = Array.from(
  { length: 800 },
  (_, index) => `${200 + index}${String((index * 7_654_321) % 1e7).padStart(7, '0')}`,
);

test.for([
  ['US', '$1$2$3'],
  ['US', '($1) $2-$3'],
  ['US', '+1 $1.$2.$3'],
  ['US', '$1-$2-$3 x12'],
  ['CA', '$1-$2-$3'],
])('in %s, numbers written as %s are read as forms read them', ([country, layout]) => {
  const phones = NUMBERS.map((number) => number.replace(/(...)(...)(....)/, layout));

  expect(phones.map(createPhoneReader(country))).toEqual(
    phones.map((phone) => normalizePhone(phone, country)),
  );
});
