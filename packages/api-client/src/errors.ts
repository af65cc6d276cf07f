import type { Problem, ProblemCode } from '@portal/domain';

/** The API itself answered with an error. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

/** No valid answer came from the API: no network, a timeout, or a proxy's own response. */
export class UnreachableError extends Error {}

export function hasProblemCode(error: unknown, ...codes: ProblemCode[]): boolean {
  return error instanceof ProblemError && codes.some((code) => code === error.problem.code);
}

/** The same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof UnreachableError) return true;
  if (!(error instanceof ProblemError)) return false;
  return error.problem.status === 429 || error.problem.status >= 500;
}
