import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isPossibleEmergency } from '../../src';
import { buildSignIndex } from '../../src/emergency/sign-index';
import { assertProperty } from '../support/properties';
import { EMERGENCY_MESSAGES, ROUTINE_MESSAGES } from './development-messages';

test.for(EMERGENCY_MESSAGES)('flags: %s', (body) => {
  expect(isPossibleEmergency(body)).toBe(true);
});

test.for(ROUTINE_MESSAGES)('does not flag: %s', (body) => {
  expect(isPossibleEmergency(body)).toBe(false);
});

test.for(['chest pain', 'CHEST  PAINS', 'chest-pain', 'Chest\nPain', 'suicide', 'suicidal'])(
  '%j matches in any context',
  (phrase) => {
    const prefixArbitrary = fc.oneof(fc.string(), fc.constantFrom('no', 'family history of'));
    assertProperty(prefixArbitrary, fc.string(), (prefix, suffix) => {
      expect(isPossibleEmergency(`${prefix} ${phrase} ${suffix}`)).toBe(true);
    });
  },
);

test.for(["can't", 'can’t', 'cant', 'cannot', 'can not'])('"I %s breathe" matches', (verb) => {
  expect(isPossibleEmergency(`I ${verb} breathe`)).toBe(true);
});

test.for(['. ', ', ', ' but ', '\n'])('a negation ends at %j', (separator) => {
  expect(isPossibleEmergency(`No fever${separator}Short of breath`)).toBe(true);
});

test('phrases in different sentences do not form one finding', () => {
  expect(isPossibleEmergency('The mole is on my chest. My toe hurts.')).toBe(false);
});

test.for([
  [54, true],
  [55, false],
  [399, false],
  [400, true],
])('a glucose reading of %i alone gives %s', ([value, expected]) => {
  expect(isPossibleEmergency(`My glucose is ${value}`)).toBe(expected);
});

test.for([
  ['I checked it twice. It was 196/112.', true],
  ['I checked it twice. It was 142/100.', false],
  ['I use Advair 250/50.', false],
] as const)('the unlabeled fraction in %j gives %s', ([body, expected]) => {
  expect(isPossibleEmergency(body)).toBe(expected);
});

test('the number after "con" is read as the diastolic value', () => {
  expect(isPossibleEmergency('Tengo la presión en 135 con 85')).toBe(false);
});

test('a word with a dropped "g" matches', () => {
  expect(isPossibleEmergency('I am throwin up blood')).toBe(true);
});

test('a function described as normal scores no points', () => {
  expect(isPossibleEmergency('He has a fever today and is breathing comfortably')).toBe(false);
});

test('difficulty with a normal function matches', () => {
  expect(isPossibleEmergency("I can't breathe normally")).toBe(true);
});

test.for([
  ['I am dizzy and the fever has gone away', false],
  ['I am dizzy and the fever has gone up', true],
] as const)('only a resolved symptom is ignored: %j gives %s', ([body, expected]) => {
  expect(isPossibleEmergency(body)).toBe(expected);
});

test.for([
  ['I fainted as a child', false],
  ['I fainted as a child and I passed out today', true],
] as const)('only a past event is ignored: %j gives %s', ([body, expected]) => {
  expect(isPossibleEmergency(body)).toBe(expected);
});

test('a vital function that feels wrong matches without a named symptom', () => {
  expect(isPossibleEmergency('My chest feels strange')).toBe(true);
});

test('a minor complaint lowers the score', () => {
  expect(isPossibleEmergency('I am dizzy and feverish with an earache')).toBe(false);
});

test('a negation that starts a listed phrase does not negate the following words', () => {
  expect(isPossibleEmergency('I have not kept water down')).toBe(true);
});

test('a score below the threshold does not match', () => {
  expect(isPossibleEmergency('I am dizzy today')).toBe(false);
});

test('the points of different signs are summed', () => {
  expect(isPossibleEmergency('I am dizzy and feverish today')).toBe(true);
});

test('a sign with several mentions scores once', () => {
  expect(isPossibleEmergency('I am dizzy, woozy and lightheaded today')).toBe(false);
});

test('negative points lower the score', () => {
  expect(isPossibleEmergency('I am slightly dizzy and feverish today')).toBe(false);
});

test('negative points do not cancel a sign without points', () => {
  expect(isPossibleEmergency('Slightly slurred speech, otherwise fine. Refill please')).toBe(true);
});

test('an empty message does not match', () => {
  expect(isPossibleEmergency('')).toBe(false);
});

test('no phrase consists only of filler words', () => {
  expect(buildSignIndex().trie.phraseLists).toEqual([]);
});
