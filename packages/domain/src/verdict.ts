import type { ProblemCode } from './http/problems';

export type Refusal<Reason extends ProblemCode> = Reason extends 'too_early'
  ? { allowed: false; reason: Reason; opensAt: string }
  : { allowed: false; reason: Reason };

/** The result of a rule. Clients display it, and the API enforces it with `reason` as the code. */
export type Verdict<Reason extends ProblemCode> = { allowed: true } | Refusal<Reason>;

export const ALLOWED = { allowed: true } as const;
