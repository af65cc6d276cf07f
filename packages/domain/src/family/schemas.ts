import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';
import { HomeSchema } from '../home/schemas';

export const MAX_AGENDA_LENGTH = 50;

const FamilyMemberSchema = v.object({
  patientId: v.string(),
  unread: HomeSchema.entries.unread,
  nextVisitId: v.pipe(
    v.nullable(v.string()),
    v.description("The item of `visits` that the patient's Home shows."),
  ),
});

export const FamilySchema = v.object({
  members: v.array(FamilyMemberSchema),
  visits: v.pipe(
    v.array(AppointmentSchema),
    v.description(
      `The first ${MAX_AGENDA_LENGTH} upcoming visits and every member's next one, soonest first. Requests without a time come last.`,
    ),
  ),
  charts: v.pipe(
    v.array(v.object({ patientId: v.string(), practiceId: v.string() })),
    v.description('The charts covered. Discard a saved copy when access to one of them ends.'),
  ),
});
export type Family = v.InferOutput<typeof FamilySchema>;
