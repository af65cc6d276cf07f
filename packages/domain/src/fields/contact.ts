import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import * as v from 'valibot';
import { failWith } from './field-errors';
import { createRequiredTextSchema, normalizeIdentifier, removeSeparators } from './text';

export const EmailSchema = v.pipe(
  createRequiredTextSchema(254),
  v.description('An e-mail address, in any letter case.'),
  v.transform(normalizeIdentifier),
  v.toLowerCase(),
  // `v.email` would refuse valid addresses such as o'brien@example.com.
  v.rfcEmail(failWith('invalid_email')),
  v.check((email) => /@.+\..{2,}$/.test(email), failWith('invalid_email')),
);

export const CountrySchema = v.pipe(
  createRequiredTextSchema(64),
  v.toUpperCase(),
  v.check((country) => isSupportedCountry(country), failWith('invalid_country')),
);

/** Returns the number as `country` writes it, or undefined when it is not a valid number. */
export function normalizePhone(phone: string, country: string): string | undefined {
  const parsed = parsePhoneNumberFromString(
    normalizeIdentifier(phone),
    isSupportedCountry(country) ? country : undefined,
  );
  if (!parsed?.isValid()) return undefined;
  return parsed.country === country ? parsed.formatNational() : parsed.formatInternational();
}

export function createPhoneSchema(country: string) {
  return v.pipe(
    createRequiredTextSchema(40),
    v.transform((phone) => normalizePhone(phone, country)),
    v.string(failWith('invalid_phone')),
  );
}

/** Where the separator goes in postal codes that people also type without it. */
const POSTAL_CODE_LAYOUTS: Partial<Record<string, { pattern: RegExp; replacement: string }>> = {
  US: { pattern: /^(\d{5})(\d{4})$/, replacement: '$1-$2' },
  CA: { pattern: /^(\w{3})(\w{3})$/, replacement: '$1 $2' },
  GB: { pattern: /^(\w{2,4})(\w{3})$/, replacement: '$1 $2' },
};

/** Returns the code as `country` writes it, or undefined when it does not fit the pattern. */
export function normalizePostalCode(postalCode: string, country: string): string | undefined {
  const layout = POSTAL_CODE_LAYOUTS[country];
  const upperCase = normalizeIdentifier(postalCode).toUpperCase();
  const normalized = layout
    ? removeSeparators(upperCase).replace(layout.pattern, layout.replacement)
    : upperCase.replace(/\s+/g, ' ');
  if (!postcodeValidatorExistsForCountry(country)) return normalized;
  return postcodeValidator(normalized, country) ? normalized : undefined;
}

export function createPostalCodeSchema(country: string) {
  return v.pipe(
    createRequiredTextSchema(20),
    v.transform((postalCode) => normalizePostalCode(postalCode, country)),
    v.string(failWith('invalid_postal_code')),
  );
}
