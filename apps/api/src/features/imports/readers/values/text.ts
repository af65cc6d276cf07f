import { countCharacters, type ImportField } from '@portal/domain';
import { InvalidRowError } from '../../errors';

/** A cleaned value, with the column header or FHIR element that names it in messages. */
export interface SourceValue {
  label: string;
  text: string;
}

export type FieldValues = Partial<Record<ImportField, SourceValue>>;

// Joiners (U+200C and U+200D) stay, because Persian and Indic names are spelled with them.
const INVISIBLE_CHARACTERS = /(?!\u200C|\u200D)[\p{Cf}\p{Cs}]/gu;
const NEEDS_CLEANING = /[^ -~]| {2}/;
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]+/g;

/** Returns storable text on one line. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_ASCII, (characters) => characters.normalize('NFKC'))
    .replaceAll('’', "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Reduces a header or a status to lowercase letters and digits: "Chart #" gives "chartnumber". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(#|[\s_](no|num|nbr)\.?)\s*$/, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function exceedsLength(text: string, maxLength: number): boolean {
  // A code point has at most two code units.
  return text.length > maxLength && countCharacters(text.slice(0, 2 * maxLength + 1)) > maxLength;
}

/** Returns undefined for an absent or empty value, and rejects the row for an unusable one. */
export function readText(value: SourceValue | undefined, maxLength: number): string | undefined {
  if (!value?.text) return undefined;
  if (exceedsLength(value.text, maxLength)) {
    throw new InvalidRowError(`${value.label} has more than ${maxLength} characters.`);
  }
  if (isFormulaError(value.text)) {
    throw new InvalidRowError(`${value.label} holds a spreadsheet error instead of a value.`);
  }
  return value.text;
}

export function isFormulaError(text: string): boolean {
  return /^#(N\/A|[A-Z/0]+[!?]|#+)$/i.test(text);
}
