import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evaluateRelationship, getDefaultRelationship, getGrantEnd } from '../../src';
import { assertProperty, plainDateArbitrary, timeZoneArbitrary } from '../support/properties';

const TERMS = { dateOfBirth: '2010-06-15', timeZone: 'America/New_York', childAccessEndAge: 18 };

const termsArbitrary = fc.record({
  dateOfBirth: fc.oneof(plainDateArbitrary, fc.constant('2024-02-29')),
  timeZone: timeZoneArbitrary,
  childAccessEndAge: fc.integer({ min: 1, max: 18 }),
});

/** Subtracts the dates as YYYYMMDD numbers, which shares no code with the implementation. */
function getAge({ dateOfBirth, timeZone }, epochMs) {
  const localDate = new Date(epochMs).toLocaleDateString('sv-SE', { timeZone });
  const toNumber = (date) => Number(date.replaceAll('-', ''));
  return Math.floor((toNumber(localDate) - toNumber(dateOfBirth)) / 10_000);
}

test("a child grant ends in the first millisecond of the practice's age limit", () => {
  assertProperty(termsArbitrary, (terms) => {
    const endMs = Date.parse(getGrantEnd('child', terms));

    expect(getAge(terms, endMs - 1)).toBe(terms.childAccessEndAge - 1);
    expect(getAge(terms, endMs)).toBe(terms.childAccessEndAge);
  });
});

test('the child relationship is allowed until its grant would end', () => {
  assertProperty(termsArbitrary, (terms) => {
    const endMs = Date.parse(getGrantEnd('child', terms));

    expect(evaluateRelationship('child', terms, new Date(endMs - 1)).allowed).toBe(true);
    expect(evaluateRelationship('child', terms, new Date(endMs)).allowed).toBe(false);
  });
});

test.for(['self', 'dependent', 'other'])('a grant for %s has no end', (relationship) => {
  expect(getGrantEnd(relationship, TERMS)).toBeNull();
});

test('the default relationship becomes self on the 18th birthday', () => {
  expect(getDefaultRelationship(TERMS, new Date('2028-06-15T03:59:59.999Z'))).toBe('child');
  expect(getDefaultRelationship(TERMS, new Date('2028-06-15T04:00:00.000Z'))).toBe('self');
});
