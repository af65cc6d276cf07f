import { ProblemError, UnreachableError } from '@portal/api-client';
import type { ProblemCode } from '@portal/domain';

const PROBLEM_MESSAGES: Partial<Record<string, string>> = {
  already_called: 'A colleague has already called this patient in.',
  already_checked_in: 'This patient is already checked in.',
  body_too_large: 'That is too large to send.',
  email_taken: 'A staff account with this e-mail already exists.',
  invalid_credentials: 'The e-mail or password is incorrect.',
  invalid_input: 'Some details need correcting. Nothing was saved.',
  not_found: 'This item no longer exists.',
  not_in_person: 'A phone visit has no check-in.',
  not_subscribed: 'The practice or provider is not subscribed, so nothing new can be sent.',
  provider_overlap: 'The provider already has a visit at that time.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  record_number_taken: 'Another patient already has this record number.',
  relationship_not_allowed: 'This patient is past the age for child access.',
  role_not_permitted: 'Only a manager can do this.',
  too_early: 'It is too early to do this.',
  too_late: 'It is too late to do this.',
  unauthenticated: 'Your session has ended. Sign in again.',
  version_conflict: 'Someone else changed this in the meantime, so your change was not saved.',
  wrong_status: 'A colleague or the patient has already changed this, so nothing was done.',
} satisfies Partial<Record<ProblemCode, string>>;

export function describeError(error: unknown): string {
  if (error instanceof UnreachableError) {
    return 'Can’t reach the server. Check the connection, then try again.';
  }
  const message = error instanceof ProblemError ? PROBLEM_MESSAGES[error.problem.code] : undefined;
  return message ?? 'Something went wrong on our side. Try again in a moment.';
}
