import * as v from 'valibot';

/** Every error code of the API, with its HTTP status. Codes are stable: clients branch on them. */
export const PROBLEM_STATUSES = {
  invalid_input: 400,
  malformed_request: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  code_required: 401,
  invalid_two_step_code: 401,

  patient_access_denied: 403,
  role_not_permitted: 403,
  two_step_required: 403,

  not_found: 404,

  already_called: 409,
  already_checked_in: 409,
  already_done: 409,
  email_taken: 409,
  idempotency_key_reused: 409,
  message_id_taken: 409,
  offer_unavailable: 409,
  patient_already_linked: 409,
  possible_duplicate: 409,
  provider_overlap: 409,
  record_number_taken: 409,
  two_step_already_enabled: 409,
  two_step_not_enabled: 409,
  unseen_patient_message: 409,
  unseen_staff_reply: 409,
  version_conflict: 409,

  body_too_large: 413,
  unsupported_media_type: 415,

  cancel_too_late: 422,
  invalid_email_code: 422,
  invalid_import_file: 422,
  invalid_invite_code: 422,
  last_manager: 422,
  missing_import_column: 422,
  not_in_person: 422,
  not_own_record: 422,
  not_subscribed: 422,
  password_unchanged: 422,
  patient_deceased: 422,
  practice_not_linked: 422,
  provider_inactive: 422,
  relationship_not_allowed: 422,
  too_early: 422,
  too_late: 422,
  two_step_setup_expired: 422,
  wrong_password: 422,
  wrong_setup_code: 422,
  wrong_status: 422,

  upgrade_required: 426,
  rate_limited: 429,

  internal_error: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** RFC 9457. Codes are plain strings here, so that an older client can parse a newer problem. */
export const ProblemSchema = v.object({
  type: v.string(),
  title: v.string(),
  status: v.number(),
  code: v.string(),
  detail: v.string(),
  errors: v.optional(
    v.array(
      v.object({
        field: v.string(),
        code: v.string(),
        limit: v.optional(v.number()),
        detail: v.string(),
      }),
    ),
  ),
});
export type Problem = v.InferOutput<typeof ProblemSchema>;
