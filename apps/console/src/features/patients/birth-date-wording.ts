import { ProblemError } from '@portal/api-client';
import { getDateOrder } from '@portal/domain';

const DATE_EXAMPLES = { mdy: '1/31/2015 or Jan 31 2015', dmy: '31/1/2015 or 31 Jan 2015' };

export function getDateExample(country: string): string {
  return DATE_EXAMPLES[getDateOrder(country)];
}

/** Returns undefined unless the search failed because of its date. */
export function describeSearchDateError(error: unknown, country: string): string | undefined {
  const isDateError =
    error instanceof ProblemError && error.problem.errors?.[0]?.code === 'invalid_date';
  return isDateError
    ? `That date does not exist. Write it like ${getDateExample(country)}.`
    : undefined;
}
