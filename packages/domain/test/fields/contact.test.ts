import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createPhoneSchema, createPostalCodeSchema, EmailSchema } from '../../src';
import { findFirstError } from '../support/parsing';

test.for([
  [' Elena.Reyes@Example.COM ', 'elena.reyes@example.com'],
  ['elena+clinic@mail.example.org', 'elena+clinic@mail.example.org'],
  ["o'brien@example.com", "o'brien@example.com"],
  ['\u202Aelena@example.com\u202C', 'elena@example.com'],
  ['elena＠example.com', 'elena@example.com'],
])('the e-mail address %j is stored as %s', ([input, expected]) => {
  expect(v.parse(EmailSchema, input)).toBe(expected);
});

test.for(['elena', 'elena@example', 'elena@example,com', 'a@example.com b@example.com'])(
  '%j is not an e-mail address',
  (input) => {
    expect(findFirstError(EmailSchema, input).code).toBe('invalid_email');
  },
);

test.for([
  ['US', '2125550142', '(212) 555-0142'],
  ['US', '212.555.0142', '(212) 555-0142'],
  ['US', '1-212-555-0142', '(212) 555-0142'],
  ['US', '\u202D+1 (212)\u00A0555\u20110142\u202C', '(212) 555-0142'],
  ['US', '212-555-0142 x12', '(212) 555-0142 ext. 12'],
  ['US', '(212) 555-0142 ext. 12', '(212) 555-0142 ext. 12'],
  ['US', '+442079460958', '+44 20 7946 0958'],
  ['GB', '02079460958', '020 7946 0958'],
])('in %s, the phone number %j is stored as %s', ([country, input, expected]) => {
  expect(v.parse(createPhoneSchema(country), input)).toBe(expected);
});

test.for(['555-0142', '212-555-01422', 'none', '020 7946 0958', '212-555-0142, 212-555-0143'])(
  '%j is not a US phone number',
  (input) => {
    expect(findFirstError(createPhoneSchema('US'), input).code).toBe('invalid_phone');
  },
);

test.for([
  ['US', ' 02134 ', '02134'],
  ['US', '122071234', '12207-1234'],
  ['US', '12207 – 1234', '12207-1234'],
  ['US', '１２２０７\u200E', '12207'],
  ['CA', 'k1a0b1', 'K1A 0B1'],
  ['GB', 'sw1a1aa', 'SW1A 1AA'],
  ['GB', 'm1  1ae', 'M1 1AE'],
  ['DE', '10115', '10115'],
])('in %s, the postal code %j is stored as %s', ([country, input, expected]) => {
  expect(v.parse(createPostalCodeSchema(country), input)).toBe(expected);
});

test.for([
  ['US', '1220'],
  ['US', '122071'],
  ['US', 'K1A 0B1'],
  ['CA', '12207'],
  ['GB', '12207'],
])('in %s, %j is not a postal code', ([country, input]) => {
  expect(findFirstError(createPostalCodeSchema(country), input).code).toBe('invalid_postal_code');
});
