import * as v from 'valibot';
import { createPhoneSchema, createPostalCodeSchema, EmailSchema } from '../fields/contact';
import { DemographicsInputSchema } from './schemas';

function allowBlank(schema: v.GenericSchema<string>) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || undefined),
    v.optional(schema),
    v.transform((text) => text ?? ''),
  );
}

/** Staff may know only some details, so each field is optional but must be valid when given. */
export function createPartialDemographicsSchema(country: string) {
  const { entries } = DemographicsInputSchema;
  return v.object({
    ...entries,
    address: v.object({
      ...entries.address.entries,
      postalCode: allowBlank(createPostalCodeSchema(country)),
    }),
    phone: allowBlank(createPhoneSchema(country)),
    email: allowBlank(EmailSchema),
  });
}
