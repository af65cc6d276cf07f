import { DemographicsUpdateSchema, NewDocumentSchema } from '@portal/domain';
import type * as v from 'valibot';
import { listProperties } from './json-schema';

/** Values by field name, for the fields in which a placeholder is invalid or unhelpful. */
const FIELD_EXAMPLES: Partial<Record<string, unknown>> = {
  address: '14 Elm Street',
  bin: '004336',
  body: 'Please bring your insurance card.',
  checkinWindowMinutes: 30,
  childAccessEndAge: 18,
  city: 'Albany',
  date: '2030-03-04',
  dateOfBirth: '1984-06-12',
  email: 'name@example.com',
  expectedVersion: 1,
  firstName: 'Maya',
  id: 'a-new-id-for-each-message',
  lastName: 'Reyes',
  minutes: 20,
  newEmail: 'name@example.org',
  phone: '(212) 555-0142',
  reason: 'Annual checkup',
  specialty: 'Family Medicine',
  startsAt: '2030-03-04T09:30:00-05:00',
  timeZone: 'America/New_York',
  title: 'Before your visit',
  visits: [{ id: '<appointmentId>', expectedVersion: 1 }],
};

/** Optional fields that a rule beyond the JSON Schema requires. */
const ADDITIONAL_FIELDS = new Map<v.GenericSchema, object>([
  [NewDocumentSchema, { kind: 'note', body: FIELD_EXAMPLES.body }],
  [
    DemographicsUpdateSchema,
    {
      address: { line1: '14 Elm Street', city: 'Albany', region: 'NY', postalCode: '12207' },
      phone: FIELD_EXAMPLES.phone,
      email: FIELD_EXAMPLES.email,
    },
  ],
]);

/**
 * Builds a body of the required fields, with `<name>` for a value that only the caller knows.
 * Swagger UI's default includes every optional field, such as `expectedVersion: 0`, which is refused.
 */
export function buildExampleBody(bodySchema: v.GenericSchema): Record<string, unknown> {
  const requiredProperties = listProperties(bodySchema).filter(({ required }) => required);
  const requiredFields = Object.fromEntries(
    requiredProperties.map(({ name, schema }) => [
      name,
      schema.enum?.[0] ?? FIELD_EXAMPLES[name] ?? (schema.type === 'boolean' ? true : `<${name}>`),
    ]),
  );
  return { ...requiredFields, ...ADDITIONAL_FIELDS.get(bodySchema) };
}
