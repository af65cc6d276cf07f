import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';

export const HomeSchema = v.object({
  nextAppointment: v.nullable(AppointmentSchema),
  unread: v.object({ messages: v.number(), alerts: v.number(), documents: v.number() }),
});
export type Home = v.InferOutput<typeof HomeSchema>;
