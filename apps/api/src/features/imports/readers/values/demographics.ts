import {
  DEMOGRAPHIC_FIELDS,
  EmailSchema,
  MAX_NAME_LENGTH,
  normalizePhone,
  normalizePostalCode,
} from '@portal/domain';
import * as v from 'valibot';
import type { DemographicValues } from '../../records';
import type { RowContext } from '../row-reader';
import { isScientificNotation, removeNumberFormatting } from './identifiers';
import { exceedsLength, type FieldValues, isFormulaError } from './text';

type DemographicField = keyof DemographicValues;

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

function normalizeValue(field: DemographicField, text: string, country: string) {
  if (text === '') return text;
  if (exceedsLength(text, MAX_NAME_LENGTH) || isScientificNotation(text) || isFormulaError(text)) {
    return undefined;
  }
  const plainText = removeNumberFormatting(text);
  switch (field) {
    case 'phone':
      return normalizePhone(plainText, country);
    case 'postalCode':
      return readPostalCode(plainText, country);
    case 'email': {
      const result = v.safeParse(EmailSchema, text);
      return result.success ? result.output : undefined;
    }
    default:
      return plainText;
  }
}

/** Omits each invalid value and appends the cause to `warnings`, so that the patient still loads. */
export function readDemographics(
  values: FieldValues,
  { country, warnings }: RowContext,
): DemographicValues {
  const demographics: DemographicValues = {};
  for (const field of DEMOGRAPHIC_FIELDS) {
    const value = values[field];
    if (!value) continue;
    const normalized = normalizeValue(field, value.text, country);
    if (normalized === undefined) warnings.push(`${value.label} is not valid and was left out.`);
    else demographics[field] = normalized;
  }
  return demographics;
}
