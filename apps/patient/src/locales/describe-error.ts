import { ProblemError, UnreachableError } from '@portal/api-client';
import type { TFunction } from 'i18next';
import { errors } from './en';

function hasOwnWording(code: string): code is keyof typeof errors.problems {
  return code in errors.problems;
}

export function describeProblemCode(t: TFunction, code: string): string {
  return t(hasOwnWording(code) ? `errors.problems.${code}` : 'errors.unexpected');
}

/** The sentence that a patient sees for a failed request. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ProblemError) return describeProblemCode(t, error.problem.code);
  return t(error instanceof UnreachableError ? 'errors.unreachable' : 'errors.unexpected');
}
