import type { FieldErrorCode } from '@portal/domain';

export function describeFieldError({ code, limit }: { code: string; limit?: number }): string {
  const bound = limit?.toLocaleString('en-US') ?? '';
  const messages: Partial<Record<string, string>> = {
    required: 'This is required',
    too_short: `Use at least ${bound} characters`,
    too_long: `Use at most ${bound} characters`,
    too_small: `Enter ${bound} or more`,
    too_large: `Enter ${bound} or less`,
    invalid_characters: 'Remove the unusual characters',
    common_password: 'This password is too easy to guess. Try a few unrelated words',
    invalid_email: 'Enter an e-mail such as name@example.com',
    invalid_phone: 'Enter a phone number with its area code',
    invalid_postal_code: 'Enter a valid postal code',
    invalid_date: 'Enter a date that exists',
    invalid_instant: 'Enter a date and a time',
    invalid_time_zone: 'Choose a time zone from the list',
    invalid_url: 'Enter an address that starts with https://',
    invalid_pdf: 'This file is not a PDF',
    empty_file: 'This file is empty',
    invalid_bin: 'Enter the 6 or 8 digits of the BIN',
    future_date: 'This date is in the future',
    past_instant: 'This time has already passed',
  } satisfies Partial<Record<FieldErrorCode, string>>;
  return messages[code] ?? 'Enter a valid value';
}
