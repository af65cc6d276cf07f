import * as v from 'valibot';
import { InstantSchema } from '../fields/dates';

/** One visit's offer of a freed slot. It holds nothing about any other patient. */
export const EarlierOfferSchema = v.object({
  id: v.string(),
  appointmentId: v.string(),
  status: v.picklist(['open', 'unavailable', 'expired']),
  startsAt: InstantSchema,
  visitStartsAt: v.pipe(InstantSchema, v.description('The time that the visit has now.')),
  expiresAt: InstantSchema,
  providerName: v.string(),
  timeZone: v.string(),
});
export type EarlierOffer = v.InferOutput<typeof EarlierOfferSchema>;

export const WaitlistChoiceSchema = v.object({ isWaiting: v.boolean() });

export const EarlierTimesSchema = v.object({
  ...WaitlistChoiceSchema.entries,
  offers: v.array(EarlierOfferSchema),
});
export type EarlierTimes = v.InferOutput<typeof EarlierTimesSchema>;

export const FreedSlotSchema = v.object({
  id: v.string(),
  providerName: v.string(),
  startsAt: InstantSchema,
  durationMinutes: v.number(),
  waitingCount: v.pipe(v.number(), v.description('Waitlisted visits that are later and fit.')),
  offerExpiresAt: v.pipe(v.nullable(InstantSchema), v.description('Null without an open offer.')),
});
export type FreedSlot = v.InferOutput<typeof FreedSlotSchema>;
