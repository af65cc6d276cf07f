import {
  type FieldError,
  type FieldErrorCode,
  type Problem,
  PROBLEM_STATUSES,
  type ProblemCode,
} from '@portal/domain';

/** A refusal. Its message becomes the problem's `detail`, so it must not repeat user input. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly fieldErrors?: Problem['errors'],
  ) {
    super(detail);
    this.status = PROBLEM_STATUSES[code];
  }
}

const FIELD_ERROR_DETAILS: Record<FieldErrorCode, string> = {
  required: 'is required',
  too_short: 'must have at least {limit} characters',
  too_long: 'must have at most {limit} characters',
  too_many: 'must have at most {limit} items',
  too_small: 'must be at least {limit}',
  too_large: 'must be at most {limit}',
  invalid_value: 'has the wrong type or an unsupported value',
  invalid_characters: 'must not contain a NUL character or an unpaired surrogate',
  common_password: 'must not be a common or easily guessed password',
  invalid_email: 'must be an e-mail address',
  invalid_phone: "must be a phone number of the practice's country, or start with a country code",
  invalid_postal_code: "must be a postal code of the practice's country",
  invalid_date: 'must be an existing date, written YYYY-MM-DD',
  invalid_instant: 'must be an existing ISO 8601 date and time with a UTC offset',
  invalid_time_zone: 'must be an IANA time zone, such as America/New_York',
  invalid_country: 'must be an ISO 3166-1 alpha-2 country code, such as US',
  invalid_url: 'must start with https:// and hold no user name or password',
  invalid_pdf: 'must be a PDF, but its content has no PDF header',
  empty_file: 'must not be empty',
  invalid_bin: 'must have 6 or 8 digits, including leading zeros',
  expected_string: 'must be a JSON string, because a number loses its leading zeros',
  future_date: 'must not be in the future',
  past_instant: 'must be in the future',
  reversed_window: 'must end after it starts',
  past_window: 'must end in the future',
};

export class InvalidInputError extends ApiError {
  constructor(fieldErrors: FieldError[]) {
    const described = fieldErrors.map((error) => {
      const field = error.field || 'body';
      const requirement = FIELD_ERROR_DETAILS[error.code].replace('{limit}', String(error.limit));
      return { ...error, field, detail: `${field} ${requirement}.` };
    });
    super('invalid_input', described.map(({ detail }) => detail).join(' '), described);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    readonly retryAfterSeconds: number,
    reason = 'Too many attempts.',
  ) {
    super('rate_limited', `${reason} Retry in ${retryAfterSeconds} seconds.`);
  }
}
