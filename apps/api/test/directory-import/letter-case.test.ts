import { expect, test } from 'vitest';
import {
  formatSurname,
  formatTitle,
  splitCredentials,
} from '../../src/features/directory-import/letter-case';

test.for([
  'McDonald',
  'MacDonald',
  'Macias',
  "O'Brien",
  'Le',
  'Li',
  'Das',
  'De la Cruz',
  'Tran-Do',
])('the surname %s is restored from uppercase', (expected) => {
  expect(formatSurname(expected.toUpperCase())).toBe(expected);
});

test.for(['7410 NW 19th Dr, Ste 1F', '5 McKinley Pkwy NE', "St Mary's Center for Women, LLC"])(
  'the title %s is restored from uppercase',
  (expected) => {
    expect(formatTitle(expected.toUpperCase())).toBe(expected);
  },
);

test.for([
  ['M. D.', ['MD']],
  ['D D S', ['DDS']],
  ['M.D. M.P.H.', ['MD', 'MPH']],
  ['M.D., PH. D.', ['MD', 'PhD']],
  ['P.A.-C', ['PA-C']],
  ['MSW LICSW', ['MSW', 'LICSW']],
  ['', []],
])('the credentials "%s" are %j', ([text, expected]) => {
  expect(splitCredentials(text)).toEqual(expected);
});
