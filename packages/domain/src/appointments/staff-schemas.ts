import * as v from 'valibot';
import { InstantInputSchema, PlainDateSchema } from '../fields/dates';
import { failWith } from '../fields/field-errors';
import { createIntegerSchema } from '../fields/numbers';
import { IdSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { ReachabilitySchema } from '../notifications/reachability';
import { ChartSchema } from '../patients/schemas';
import {
  APPOINTMENT_STATUSES,
  AppointmentSchema,
  OptionalReasonSchema,
  VisitTypeSchema,
} from './schemas';

export const DEFAULT_VISIT_MINUTES = 20;
export const MAX_VISIT_MINUTES = 720;
const MAX_VISITS_PER_DAY_CANCELLATION = 500;

export const StaffAppointmentSchema = v.object({
  ...AppointmentSchema.entries,
  patient: ChartSchema,
  reachability: ReachabilitySchema,
  overdue: v.pipe(v.boolean(), v.description('The request is unanswered and its time has passed.')),
  preregChangeCount: v.pipe(
    v.number(),
    v.description('The number of fields that its unreviewed preregistrations changed.'),
  ),
});
export type StaffAppointment = v.InferOutput<typeof StaffAppointmentSchema>;

export const StaffAppointmentQuerySchema = v.object({
  date: v.optional(PlainDateSchema),
  status: v.optional(v.picklist(APPOINTMENT_STATUSES)),
  providerId: v.optional(IdSchema),
  patientId: v.optional(IdSchema),
  order: v.optional(v.picklist(['asc', 'desc'])),
  ...PageQuerySchema.entries,
});
export type StaffAppointmentQuery = v.InferOutput<typeof StaffAppointmentQuerySchema>;

const SlotSchema = v.object({
  startsAt: InstantInputSchema,
  durationMinutes: v.optional(createIntegerSchema(1, MAX_VISIT_MINUTES)),
  allowOverlap: v.optional(v.boolean(), false),
});

export const BookingSchema = v.object({
  patientId: IdSchema,
  providerId: IdSchema,
  visitType: VisitTypeSchema,
  reason: OptionalReasonSchema,
  ...SlotSchema.entries,
});
export type Booking = v.InferOutput<typeof BookingSchema>;

export const StaffActionSchema = v.object({
  note: OptionalReasonSchema,
  expectedVersion: v.optional(
    v.pipe(v.number(), v.description('Refuses the action if the appointment changed since.')),
  ),
});
export type StaffActionInput = v.InferOutput<typeof StaffActionSchema>;

export const SchedulingSchema = v.object({
  ...SlotSchema.entries,
  providerId: v.optional(IdSchema),
  ...StaffActionSchema.entries,
});
export type Scheduling = v.InferOutput<typeof SchedulingSchema>;

export const ReopeningSchema = v.object({
  allowOverlap: SlotSchema.entries.allowOverlap,
  ...StaffActionSchema.entries,
});
export type Reopening = v.InferOutput<typeof ReopeningSchema>;

export const AppointmentCountsSchema = v.object({
  openRequests: v.number(),
  likelyMoves: v.number(),
  waitingPatients: v.pipe(v.number(), v.description("Today's arrivals who are not called in yet.")),
});
export type AppointmentCounts = v.InferOutput<typeof AppointmentCountsSchema>;

export const DayCancellationSchema = v.object({
  date: PlainDateSchema,
  note: OptionalReasonSchema,
  visits: v.pipe(
    v.array(v.object({ id: IdSchema, expectedVersion: v.number() })),
    v.maxLength(MAX_VISITS_PER_DAY_CANCELLATION, failWith('too_many')),
    v.description('Every scheduled visit of that day whose patient is not called in yet.'),
  ),
});
export type DayCancellation = v.InferOutput<typeof DayCancellationSchema>;
