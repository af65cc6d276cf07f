import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { countCharacters, createTextSchema, MessageBodySchema } from '../../src';
import { findFirstError } from '../support/parsing';
import { assertProperty } from '../support/properties';

test('an emoji counts as one character of a limit', () => {
  expect(findFirstError(MessageBodySchema, '😀'.repeat(1000))).toBeUndefined();
  expect(findFirstError(MessageBodySchema, '😀'.repeat(1001))).toMatchObject({
    code: 'too_long',
    limit: 1000,
  });
});

test('countCharacters agrees with the length that schemas enforce', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' }).map((text) => `a${text}z`);
  assertProperty(textArbitrary, (text) => {
    const length = countCharacters(text);

    expect(v.is(createTextSchema(length), text)).toBe(true);
    expect(v.is(createTextSchema(length - 1), text)).toBe(false);
  });
});

test.for(['', ' \t\n', '\u00A0', '\u200B \u200B', '\u202A\u202C'])('%j is blank', (text) => {
  expect(findFirstError(MessageBodySchema, text).code).toBe('required');
});

test.for(['a\0b', 'a\uD83D', '\uDE00a'])('%j cannot be stored', (text) => {
  expect(findFirstError(MessageBodySchema, text).code).toBe('invalid_characters');
});

test('text is trimmed and otherwise unchanged', () => {
  const text = '👩‍👩‍👧 took ½ tablet\n<b>"twice"</b>';

  expect(v.parse(MessageBodySchema, `  ${text}\n`)).toBe(text);
});
