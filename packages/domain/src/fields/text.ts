import * as v from 'valibot';
import { failWith } from './field-errors';

// PostgreSQL rejects NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
// Soft hyphens, zero-width characters and direction marks.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** For codes and addresses: undoes full-width input and the invisible marks that pasting adds. */
export function normalizeIdentifier(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC'));
}

export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** Accepts a code in any letter case, with spaces or dashes. */
export function normalizeCode(code: string): string {
  return removeSeparators(normalizeIdentifier(code)).toUpperCase();
}

export const StorableStringSchema = v.pipe(
  v.string(),
  v.check((text) => !UNSTORABLE_CHARACTER.test(text), failWith('invalid_characters')),
);

/** Counts code points, the unit of every length limit in the app, the API and PostgreSQL. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return v.pipe(StorableStringSchema, v.trim(), v.maxCodePoints(maxLength, failWith('too_long')));
}

/** Trimmed text with at least one visible character. */
export function createRequiredTextSchema(maxLength: number) {
  return v.pipe(
    createTextSchema(maxLength),
    v.check((text) => removeInvisibleCharacters(text) !== '', failWith('required')),
  );
}

export const MAX_NAME_LENGTH = 200;
export const NameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const IdSchema = createRequiredTextSchema(128);
export const SearchTextSchema = v.optional(createTextSchema(MAX_NAME_LENGTH), '');
