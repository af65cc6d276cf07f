import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';
import { EarlierOfferSchema } from '../earlier-times/schemas';

export const HomeSchema = v.object({
  nextAppointment: v.nullable(AppointmentSchema),
  unread: v.object({ messages: v.number(), alerts: v.number(), documents: v.number() }),
  earlierOffers: v.optional(v.array(EarlierOfferSchema)),
  urgentAlert: v.optional(
    v.pipe(
      v.object({ id: v.string(), title: v.string() }),
      v.description('The newest unread urgent alert. Absent when there is none.'),
    ),
  ),
});
export type Home = v.InferOutput<typeof HomeSchema>;
