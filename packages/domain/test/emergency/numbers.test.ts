import { expect, test } from 'vitest';
import { findEmergencyNumbers } from '../../src';

test.for([
  ['US', { emergency: '911', crisisLine: '988' }],
  ['AU', { emergency: '000', crisisLine: '131114' }],
  ['IE', { emergency: '112', crisisLine: '116123' }],
  ['DE', { emergency: '112' }],
])('the numbers for %s are %j', ([country, expected]) => {
  expect(findEmergencyNumbers(country)).toEqual(expected);
});

test('an unlisted country has no numbers', () => {
  expect(findEmergencyNumbers('NP')).toBeUndefined();
});
