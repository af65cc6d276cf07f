import * as v from 'valibot';

/** Schemas report these codes instead of sentences, so that each client words them itself. */
export const FieldErrorCodeSchema = v.picklist([
  'required',
  'too_short',
  'too_long',
  'too_many',
  'too_small',
  'too_large',
  'invalid_value',
  'invalid_characters',
  'common_password',
  'invalid_email',
  'invalid_phone',
  'invalid_postal_code',
  'invalid_date',
  'invalid_instant',
  'invalid_time_zone',
  'invalid_country',
  'invalid_url',
  'invalid_pdf',
  'empty_file',
  'invalid_bin',
  'expected_string',
  'future_date',
  'past_instant',
  'reversed_window',
  'past_window',
]);
export type FieldErrorCode = v.InferOutput<typeof FieldErrorCodeSchema>;

export interface FieldError {
  /** Dot path of the field, such as `address.postalCode`. Empty for the whole input. */
  field: string;
  code: FieldErrorCode;
  /** The bound that a length or range check enforces. */
  limit?: number;
}

/** Type-checks a code where valibot accepts any string as a message. */
export function failWith(code: FieldErrorCode): string {
  return code;
}

/** Drops valibot's default messages, which echo the input. */
export function toFieldError(issue: v.BaseIssue<unknown>): FieldError {
  const field = v.getDotPath(issue) ?? '';
  if (!v.is(FieldErrorCodeSchema, issue.message)) {
    const isMissing = issue.input === undefined || issue.input === null;
    return { field, code: isMissing ? 'required' : 'invalid_value' };
  }
  return typeof issue.requirement === 'number'
    ? { field, code: issue.message, limit: issue.requirement }
    : { field, code: issue.message };
}
