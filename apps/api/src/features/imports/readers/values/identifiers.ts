import { InvalidRowError } from '../../errors';
import { readText, type SourceValue } from './text';

const MAX_RECORD_NUMBER_LENGTH = 64;
const MAX_SOURCE_ID_LENGTH = 128;

/** An identifier such as 12E45 has neither a decimal separator nor a sign, and does not match. */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+E\+?|E\+)\d+$/i.test(text);
}

/** Undoes a spreadsheet's formatting of an integer: 1234.0, 1,234 and 1 234 all give 1234. */
export function removeNumberFormatting(text: string): string {
  const digits = /^(\d+|[1-9]\d{0,2}(?:[,. ]\d{3})+)(?:[.,]00?)?$/.exec(text)?.[1];
  return digits?.replace(/\D/g, '') ?? text;
}

function readIdentifier(value: SourceValue | undefined, maxLength: number): string | undefined {
  if (value && isScientificNotation(value.text)) {
    throw new InvalidRowError(
      `${value.label} lost digits when a spreadsheet rewrote it in scientific notation, like 1.23E+11. Export the column as text.`,
    );
  }
  const text = readText(value, maxLength);
  return text && removeNumberFormatting(text);
}

export function readRecordNumber(value: SourceValue | undefined): string | undefined {
  return readIdentifier(value, MAX_RECORD_NUMBER_LENGTH);
}

export function readSourceId(value: SourceValue | undefined): string | undefined {
  return readIdentifier(value, MAX_SOURCE_ID_LENGTH);
}

export function readNpi(value: SourceValue | undefined, warnings: string[]): string | undefined {
  const npi = readSourceId(value);
  if (!value || !npi || /^\d{10}$/.test(npi)) return npi;
  warnings.push(`${value.label} is not an NPI of 10 digits and was left out.`);
  return undefined;
}
