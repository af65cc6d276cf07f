import * as v from 'valibot';
import { GrantSchema } from '../patients/schemas';

/** Another account's access to a chart of the caller's own record. */
export const RecordGrantSchema = v.object({
  ...v.omit(GrantSchema, ['accountId', 'endsAt']).entries,
  patientId: v.string(),
  practiceId: v.string(),
  practice: v.object({ name: v.string(), timeZone: v.string() }),
});
export type RecordGrant = v.InferOutput<typeof RecordGrantSchema>;
