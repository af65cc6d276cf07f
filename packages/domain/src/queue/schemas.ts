import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';
import { createIntegerSchema } from '../fields/numbers';

export const MAX_DELAY_MINUTES = 240;

const QueueVisitSchema = v.object({
  ...v.pick(AppointmentSchema, [
    'id',
    'patientId',
    'practiceId',
    'calledAt',
    'staffNote',
    'peopleAhead',
    'delayMinutes',
    'version',
  ]).entries,
  patientFirstName: v.string(),
  providerName: v.string(),
});
export type QueueVisit = v.InferOutput<typeof QueueVisitSchema>;

export const QueueSchema = v.object({ visits: v.array(QueueVisitSchema) });

const ProviderDelaySchema = v.object({
  providerId: v.string(),
  providerName: v.string(),
  minutes: v.number(),
});
export type ProviderDelay = v.InferOutput<typeof ProviderDelaySchema>;

export const ProviderDelaysSchema = v.object({ delays: v.array(ProviderDelaySchema) });

const DelayMinutesSchema = createIntegerSchema(0, MAX_DELAY_MINUTES);

/** 0 minutes means no delay. */
export const DelayUpdateSchema = v.object({
  minutes: DelayMinutesSchema,
  expectedMinutes: v.optional(DelayMinutesSchema),
});
export type DelayUpdate = v.InferOutput<typeof DelayUpdateSchema>;
