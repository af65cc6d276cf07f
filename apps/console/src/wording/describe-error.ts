import { ProblemError, UnreachableError } from '@portal/api-client';
import type { ProblemCode } from '@portal/domain';

const PROBLEM_MESSAGES: Partial<Record<string, string>> = {
  already_called: 'A colleague has already called this patient in.',
  already_checked_in: 'This patient is already checked in.',
  already_done: 'This conversation has already been answered or marked done.',
  body_too_large: 'That is too large to send.',
  email_taken: 'A staff account with this e-mail already exists.',
  idempotency_key_reused: 'Your first attempt was saved after all. Close this form and check it.',
  invalid_credentials: 'The e-mail or password is incorrect.',
  invalid_email_code: 'The code is incorrect or has expired.',
  invalid_input: 'Some details need correcting. Nothing was saved.',
  invalid_two_step_code: 'That code is incorrect or was already used. Try the next one.',
  last_manager: 'The practice needs an active manager. Make someone else a manager first.',
  not_found: 'This item no longer exists.',
  not_in_person: 'A phone visit has no check-in.',
  not_subscribed: 'The practice or provider is not subscribed, so nothing new can be sent.',
  offer_unavailable: 'This time is no longer free, or nobody is waiting for it.',
  password_unchanged: 'Choose a password that differs from the current one.',
  patient_deceased: 'This patient is marked as deceased.',
  provider_inactive: 'This provider is no longer active. Choose another.',
  provider_overlap: 'The provider already has a visit at that time.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  record_number_taken: 'Another patient already has this record number.',
  relationship_not_allowed: 'This patient is past the age for child access.',
  role_not_permitted: 'Only a manager can do this.',
  too_early: 'It is too early to do this.',
  too_late: 'It is too late to do this.',
  two_step_already_enabled:
    'Two-step sign-in is already on. Get new recovery codes if you have none.',
  two_step_not_enabled: 'Two-step sign-in is already off.',
  two_step_required: 'Your practice now requires two-step sign-in. Setup opens in a moment.',
  two_step_setup_expired: 'This setup has expired. Choose Start again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unseen_patient_message:
    'The patient wrote again in the meantime, so nothing was sent or closed. Read the new message, then try again.',
  unseen_staff_reply:
    'A colleague replied in the meantime, so nothing was sent or closed. Read their reply first.',
  version_conflict: 'Someone else changed this in the meantime, so your change was not saved.',
  wrong_password: 'The current password is incorrect.',
  wrong_setup_code: 'That code is incorrect. Check the time on your phone, then try the next one.',
  wrong_status: 'A colleague or the patient has already changed this, so nothing was done.',
} satisfies Partial<Record<ProblemCode, string>>;

/** The `detail` of these problems is written for staff, and names the cause and the fix. */
const DETAILED_CODES: string[] = [
  'invalid_import_file',
  'missing_import_column',
] satisfies ProblemCode[];

export function describeError(error: unknown): string {
  if (error instanceof UnreachableError) {
    return 'Can’t reach the server. Check the connection, then try again.';
  }
  if (error instanceof ProblemError && DETAILED_CODES.includes(error.problem.code)) {
    return error.problem.detail;
  }
  const message = error instanceof ProblemError ? PROBLEM_MESSAGES[error.problem.code] : undefined;
  return message ?? 'Something went wrong on our side. Try again in a moment.';
}
