import { AppointmentFormSchema, DAY_PARTS, PlainDateSchema, VisitTypeSchema } from '@portal/domain';
import * as v from 'valibot';

/** Becomes a pair of instants only on submit, because the provider determines the time zone. */
const WindowChoiceSchema = v.object({ date: PlainDateSchema, dayPart: v.picklist(DAY_PARTS) });
export type WindowChoice = v.InferOutput<typeof WindowChoiceSchema>;

export const RequestDraftSchema = v.object({
  providerId: v.string(),
  reason: v.string(),
  visitType: VisitTypeSchema,
  preferredWindows: v.array(WindowChoiceSchema),
});
export type RequestValues = v.InferOutput<typeof RequestDraftSchema>;

export const RequestValuesSchema = v.object({
  ...AppointmentFormSchema.entries,
  preferredWindows: RequestDraftSchema.entries.preferredWindows,
});
