import * as v from 'valibot';
import { InstantSchema } from '../fields/dates';
import { createRequiredTextSchema, createTextSchema, IdSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { PracticeSchema } from '../practices/schemas';
import { PreferredWindowSchema, PreferredWindowsInputSchema } from './preferred-windows';

export const APPOINTMENT_STATUSES = [
  'requested',
  'confirmed',
  'reschedule_requested',
  'cancel_requested',
  'cancelled',
  'checked_in',
  'completed',
  'declined',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const VISIT_TYPES = ['in_person', 'phone'] as const;
export const VisitTypeSchema = v.picklist(VISIT_TYPES);

export const PREREG_STATUSES = ['not_started', 'submitted', 'reviewed'] as const;
export const CANCEL_CAUSES = ['patient', 'practice', 'no_show'] as const;
export const CHANGE_KINDS = ['reschedule', 'cancel'] as const;

export const MAX_REASON_LENGTH = 300;

/** What a pending reschedule request asks for. It applies only when staff confirm it. */
const RequestedChangeSchema = v.object({
  providerId: v.string(),
  visitType: VisitTypeSchema,
  reason: v.string(),
});
export type RequestedChange = v.InferOutput<typeof RequestedChangeSchema>;

export const AppointmentSchema = v.object({
  id: v.string(),
  patientId: v.string(),
  providerId: v.string(),
  practiceId: v.string(),
  startsAt: v.nullable(InstantSchema),
  durationMinutes: v.number(),
  visitType: VisitTypeSchema,
  reason: v.string(),
  preferredWindows: v.array(PreferredWindowSchema),
  requestedChange: v.nullable(RequestedChangeSchema),
  refusedChange: v.pipe(
    v.nullable(v.picklist(CHANGE_KINDS)),
    v.description("The patient's request that staff refused. The next action clears it."),
  ),
  status: v.picklist(APPOINTMENT_STATUSES),
  preregStatus: v.picklist(PREREG_STATUSES),
  checkedInAt: v.nullable(InstantSchema),
  calledAt: v.nullable(InstantSchema),
  peopleAhead: v.pipe(
    v.optional(v.number()),
    v.description('Present from the check-in until the call.'),
  ),
  delayMinutes: v.pipe(
    v.optional(v.number()),
    v.description("The provider's announced delay on the day of the visit, until the call."),
  ),
  cancelCause: v.nullable(v.picklist(CANCEL_CAUSES)),
  cancelReason: v.nullable(v.string()),
  staffNote: v.nullable(v.string()),
  version: v.pipe(v.number(), v.description('Increases with every change.')),
  updatedAt: InstantSchema,
  provider: v.object({ name: v.string(), specialty: v.string() }),
  practice: PracticeSchema,
});
export type Appointment = v.InferOutput<typeof AppointmentSchema>;

export const AppointmentListQuerySchema = v.object({
  patientId: IdSchema,
  period: v.optional(v.picklist(['all', 'upcoming', 'past']), 'all'),
  ...PageQuerySchema.entries,
});
export type AppointmentListQuery = v.InferOutput<typeof AppointmentListQuerySchema>;

/** The form behind both "Request appointment" and "Reschedule". */
export const AppointmentFormSchema = v.object({
  providerId: IdSchema,
  reason: createRequiredTextSchema(MAX_REASON_LENGTH),
  visitType: VisitTypeSchema,
  preferredWindows: v.optional(PreferredWindowsInputSchema, []),
});

export const AppointmentRequestSchema = v.object({
  patientId: IdSchema,
  ...AppointmentFormSchema.entries,
});
export type AppointmentRequest = v.InferOutput<typeof AppointmentRequestSchema>;

/** An omitted field keeps the appointment's current value. */
export const RescheduleRequestSchema = v.partial(AppointmentFormSchema, [
  'providerId',
  'reason',
  'visitType',
]);
export type RescheduleRequest = v.InferOutput<typeof RescheduleRequestSchema>;

export const OptionalReasonSchema = v.nullish(createTextSchema(MAX_REASON_LENGTH), '');
export const CancelRequestSchema = v.object({ reason: OptionalReasonSchema });
