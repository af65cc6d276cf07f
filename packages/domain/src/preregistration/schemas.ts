import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';
import { createPhoneSchema, createPostalCodeSchema, EmailSchema } from '../fields/contact';
import { InstantSchema } from '../fields/dates';
import { failWith } from '../fields/field-errors';
import { createIntegerSchema } from '../fields/numbers';
import { createTextSchema, MAX_NAME_LENGTH, NameSchema } from '../fields/text';
import { ChartSchema } from '../patients/schemas';

const OptionalTextSchema = v.nullish(createTextSchema(MAX_NAME_LENGTH), '');

/** The shape of the form. `createDemographicsFormSchema` adds the rules, which need a country. */
export const DemographicsInputSchema = v.object({
  address: v.object({
    line1: OptionalTextSchema,
    line2: OptionalTextSchema,
    city: OptionalTextSchema,
    region: OptionalTextSchema,
    postalCode: OptionalTextSchema,
  }),
  phone: OptionalTextSchema,
  email: v.nullish(createTextSchema(254), ''),
  insurer: OptionalTextSchema,
  memberId: OptionalTextSchema,
  groupNumber: OptionalTextSchema,
  policyHolder: OptionalTextSchema,
  holderRelationship: OptionalTextSchema,
});
export type DemographicsInput = v.InferOutput<typeof DemographicsInputSchema>;

export const DemographicsUpdateSchema = v.object({
  ...DemographicsInputSchema.entries,
  expectedVersion: v.optional(
    v.pipe(
      createIntegerSchema(1, 2 ** 31 - 1),
      v.description('The `version` last read. Overwriting a newer one is refused with 409.'),
    ),
  ),
});
export type DemographicsUpdate = v.InferOutput<typeof DemographicsUpdateSchema>;

export function createDemographicsFormSchema(country: string) {
  const { entries } = DemographicsInputSchema;
  return v.pipe(
    v.object({
      ...entries,
      address: v.object({
        ...entries.address.entries,
        line1: NameSchema,
        city: NameSchema,
        postalCode: createPostalCodeSchema(country),
      }),
      phone: createPhoneSchema(country),
      email: EmailSchema,
    }),
    v.forward(
      v.partialCheck(
        [['insurer'], ['memberId']],
        ({ insurer, memberId }) => insurer === '' || memberId !== '',
        failWith('required'),
      ),
      ['memberId'],
    ),
  );
}

export const DemographicsSchema = v.object({
  patientId: v.string(),
  practiceId: v.string(),
  address: v.object({
    line1: v.string(),
    line2: v.string(),
    city: v.string(),
    region: v.string(),
    postalCode: v.string(),
  }),
  phone: v.string(),
  email: v.string(),
  insurer: v.string(),
  memberId: v.string(),
  groupNumber: v.string(),
  policyHolder: v.string(),
  holderRelationship: v.string(),
  version: v.number(),
  updatedAt: InstantSchema,
});
export type Demographics = v.InferOutput<typeof DemographicsSchema>;

export const DEMOGRAPHIC_FIELDS = [
  'line1',
  'line2',
  'city',
  'region',
  'postalCode',
  'phone',
  'email',
  'insurer',
  'memberId',
  'groupNumber',
  'policyHolder',
  'holderRelationship',
] as const;

const FieldChangeSchema = v.object({
  field: v.picklist(DEMOGRAPHIC_FIELDS),
  before: v.string(),
  after: v.string(),
});
export type FieldChange = v.InferOutput<typeof FieldChangeSchema>;

/** One submission of the form, for staff to review. */
export const PreregistrationSchema = v.object({
  id: v.string(),
  patientId: v.string(),
  patient: ChartSchema,
  appointmentId: v.nullable(v.string()),
  appointment: v.nullable(v.pick(AppointmentSchema, ['status', 'startsAt'])),
  changes: v.array(FieldChangeSchema),
  submittedAt: InstantSchema,
  reviewedAt: v.nullable(InstantSchema),
});
export type Preregistration = v.InferOutput<typeof PreregistrationSchema>;

export const PreregistrationSummarySchema = v.object({ unreviewedCount: v.number() });
