import {
  DEMOGRAPHIC_FIELDS,
  EmailSchema,
  MAX_NAME_LENGTH,
  normalizePostalCode,
} from '@portal/domain';
import { memoize } from 'es-toolkit/function';
import * as v from 'valibot';
import type { DemographicValues } from '../../records';
import { isScientificNotation, removeNumberFormatting } from './identifiers';
import { createPhoneReader } from './phones';
import { exceedsLength, type FieldValues, isFormulaError } from './text';

type DemographicField = keyof DemographicValues;
type FieldReader = (text: string) => string | undefined;

/** Omits each invalid value and appends the cause to `warnings`, so that the patient still loads. */
export type DemographicsReader = (values: FieldValues, warnings: string[]) => DemographicValues;

/** A file has few distinct values of these, so its rows share one copy of each. */
const REPETITIVE_FIELDS: DemographicField[] = ['city', 'region', 'postalCode', 'insurer'];

/** A ZIP code starts with at most two zeros, which a spreadsheet drops. */
function restoreZipCode(text: string): string {
  const [, zipCode, extension = ''] = /^(\d{3,4})(-?\d{4})?$/.exec(text) ?? [];
  return zipCode ? zipCode.padStart(5, '0') + extension : text;
}

function readPostalCode(text: string, country: string): string | undefined {
  // Exports write zeros for an unknown code.
  if (/^0+$/.test(text)) return '';
  return normalizePostalCode(country === 'US' ? restoreZipCode(text) : text, country);
}

function readEmail(text: string): string | undefined {
  const result = v.safeParse(EmailSchema, text);
  return result.success ? result.output : undefined;
}

/** The returned function gives undefined for an invalid value. */
function createFieldReader(field: DemographicField, country: string): FieldReader {
  const normalizers: Partial<Record<DemographicField, FieldReader>> = {
    phone: createPhoneReader(country),
    postalCode: (text) => readPostalCode(text, country),
    email: readEmail,
  };
  const normalize = normalizers[field] ?? ((text) => text);
  const readField: FieldReader = (text) => {
    if (text === '') return text;
    const isUnusable =
      exceedsLength(text, MAX_NAME_LENGTH) || isScientificNotation(text) || isFormulaError(text);
    return isUnusable ? undefined : normalize(removeNumberFormatting(text));
  };
  return REPETITIVE_FIELDS.includes(field) ? memoize(readField) : readField;
}

export function createDemographicsReader(country: string): DemographicsReader {
  const readers = DEMOGRAPHIC_FIELDS.map((field) => ({
    field,
    readField: createFieldReader(field, country),
  }));
  return (values, warnings) => {
    const demographics: DemographicValues = {};
    for (const { field, readField } of readers) {
      const value = values[field];
      if (!value) continue;
      const normalized = readField(value.text);
      if (normalized === undefined) warnings.push(`${value.label} is not valid and was left out.`);
      else demographics[field] = normalized;
    }
    return demographics;
  };
}
