import type * as fhir from '@medplum/fhirtypes';
import * as v from 'valibot';
import { cleanText } from '../values/text';

// Each schema lists the elements that the import reads, and parsing discards all others.
// `satisfies` checks their types against FHIR R4.

type FhirSchema<Element> = v.GenericSchema<unknown, Partial<Element>>;

/** FHIR forbids null, but some serializers write it for an absent element. */
function allowAbsent<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

function createListSchema<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.nullish(v.array(schema), []);
}

const TextSchema = allowAbsent(
  v.pipe(
    v.union([v.string(), v.pipe(v.number(), v.safeInteger())]),
    v.transform((value) => cleanText(String(value)) || undefined),
  ),
);
const FlagSchema = allowAbsent(v.boolean());
/** FHIR writes the year first, so the practice's order of day and month never applies. */
const DateSchema = v.pipe(
  TextSchema,
  v.check((text) => !text || /^\d{4}(-|$)/.test(text)),
);
const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);
const PeriodSchema = allowAbsent(v.object({ start: DateSchema, end: DateSchema }));

const ConceptSchema = v.object({
  text: TextSchema,
  coding: createListSchema(v.object({ code: TextSchema, display: TextSchema })),
}) satisfies FhirSchema<fhir.CodeableConcept>;
export type Concept = v.InferOutput<typeof ConceptSchema>;

const IdentifierSchema = v.object({
  use: allowAbsent(v.picklist(['usual', 'official', 'temp', 'secondary', 'old'])),
  type: allowAbsent(ConceptSchema),
  system: TextSchema,
  value: TextSchema,
}) satisfies FhirSchema<fhir.Identifier>;
export type Identifier = v.InferOutput<typeof IdentifierSchema>;

const ReferenceSchema = v.object({
  reference: TextSchema,
  type: v.fallback(v.optional(v.picklist(['Patient', 'Practitioner'])), undefined),
  identifier: allowAbsent(IdentifierSchema),
  display: TextSchema,
}) satisfies FhirSchema<fhir.Reference>;
export type Reference = v.InferOutput<typeof ReferenceSchema>;

const HumanNameSchema = v.object({
  use: allowAbsent(
    v.picklist(['usual', 'official', 'temp', 'nickname', 'anonymous', 'old', 'maiden']),
  ),
  text: TextSchema,
  family: TextSchema,
  given: createListSchema(v.nullable(v.string(), '')),
  prefix: createListSchema(v.nullable(v.string(), '')),
  period: PeriodSchema,
}) satisfies FhirSchema<fhir.HumanName>;
export type HumanName = v.InferOutput<typeof HumanNameSchema>;

const ContactPointSchema = v.object({
  system: v.fallback(v.optional(v.picklist(['phone', 'sms', 'email'])), undefined),
  use: v.fallback(v.optional(v.literal('old')), undefined),
  value: TextSchema,
  rank: v.fallback(v.optional(v.number()), undefined),
  period: PeriodSchema,
}) satisfies FhirSchema<fhir.ContactPoint>;

const AddressSchema = v.object({
  use: v.fallback(v.optional(v.picklist(['home', 'old'])), undefined),
  line: createListSchema(v.nullable(v.string(), '')),
  city: TextSchema,
  state: TextSchema,
  postalCode: TextSchema,
  period: PeriodSchema,
}) satisfies FhirSchema<fhir.Address>;

const IDENTITY_ENTRIES = {
  id: TextSchema,
  identifier: createListSchema(IdentifierSchema),
  // An invalid time does not lose the resource, which is then read like one without a time.
  meta: v.fallback(v.optional(v.object({ lastUpdated: InstantSchema })), undefined),
};

const PatientSchema = v.object({
  resourceType: v.literal('Patient'),
  ...IDENTITY_ENTRIES,
  name: createListSchema(HumanNameSchema),
  birthDate: DateSchema,
  deceasedBoolean: FlagSchema,
  deceasedDateTime: TextSchema,
  telecom: createListSchema(ContactPointSchema),
  address: createListSchema(AddressSchema),
}) satisfies FhirSchema<fhir.Patient>;

const CoverageSchema = v.object({
  resourceType: v.literal('Coverage'),
  ...IDENTITY_ENTRIES,
  status: allowAbsent(v.picklist(['active', 'cancelled', 'draft', 'entered-in-error'])),
  type: allowAbsent(ConceptSchema),
  beneficiary: ReferenceSchema,
  subscriber: allowAbsent(ReferenceSchema),
  policyHolder: allowAbsent(ReferenceSchema),
  subscriberId: TextSchema,
  relationship: allowAbsent(ConceptSchema),
  period: PeriodSchema,
  payor: createListSchema(ReferenceSchema),
  class: createListSchema(v.object({ type: ConceptSchema, value: v.nullish(v.string(), '') })),
  order: allowAbsent(v.number()),
}) satisfies FhirSchema<fhir.Coverage>;

const PractitionerSchema = v.object({
  resourceType: v.literal('Practitioner'),
  ...IDENTITY_ENTRIES,
  name: createListSchema(HumanNameSchema),
  active: FlagSchema,
}) satisfies FhirSchema<fhir.Practitioner>;

const PractitionerRoleSchema = v.object({
  resourceType: v.literal('PractitionerRole'),
  ...IDENTITY_ENTRIES,
  active: FlagSchema,
  practitioner: allowAbsent(ReferenceSchema),
  specialty: createListSchema(ConceptSchema),
}) satisfies FhirSchema<fhir.PractitionerRole>;

const ParticipantSchema = v.object({
  type: createListSchema(ConceptSchema),
  actor: allowAbsent(ReferenceSchema),
  status: v.nullish(v.picklist(['accepted', 'declined', 'tentative', 'needs-action']), 'accepted'),
}) satisfies FhirSchema<fhir.AppointmentParticipant>;

const AppointmentSchema = v.object({
  resourceType: v.literal('Appointment'),
  ...IDENTITY_ENTRIES,
  status: TextSchema,
  start: DateSchema,
  end: DateSchema,
  minutesDuration: allowAbsent(v.number()),
  appointmentType: allowAbsent(ConceptSchema),
  serviceType: createListSchema(ConceptSchema),
  reasonCode: createListSchema(ConceptSchema),
  description: TextSchema,
  participant: createListSchema(ParticipantSchema),
}) satisfies FhirSchema<Omit<fhir.Appointment, 'status'>>;

const OrganizationSchema = v.object({
  resourceType: v.literal('Organization'),
  ...IDENTITY_ENTRIES,
  name: TextSchema,
}) satisfies FhirSchema<fhir.Organization>;

const RelatedPersonSchema = v.object({
  resourceType: v.literal('RelatedPerson'),
  ...IDENTITY_ENTRIES,
  name: createListSchema(HumanNameSchema),
}) satisfies FhirSchema<fhir.RelatedPerson>;

export const ResourceSchema = v.variant('resourceType', [
  PatientSchema,
  CoverageSchema,
  PractitionerSchema,
  PractitionerRoleSchema,
  AppointmentSchema,
  OrganizationSchema,
  RelatedPersonSchema,
]);
export type Resource = v.InferOutput<typeof ResourceSchema>;
export type ResourceOf<Type extends Resource['resourceType']> = Extract<
  Resource,
  { resourceType: Type }
>;

/** What any resource has, and the entries of a Bundle. */
export const EnvelopeSchema = v.object({
  resourceType: v.pipe(v.string(), v.regex(/^[A-Za-z]{1,64}$/)),
  contained: createListSchema(v.unknown()),
  entry: createListSchema(
    v.fallback(v.object({ fullUrl: TextSchema, resource: v.optional(v.unknown()) }), {}),
  ),
});
