import * as v from 'valibot';
import { InstantInputSchema, InstantSchema } from '../fields/dates';
import { failWith } from '../fields/field-errors';
import {
  createRequiredTextSchema,
  createTextSchema,
  normalizeIdentifier,
  removeSeparators,
} from '../fields/text';

export const MAX_CARD_FIELD_LENGTH = 40;
export const MAX_CARD_HELP_LENGTH = 2000;

/** A JSON number has already lost its leading zeros, so it is refused and never converted. */
const IdentifierSchema = v.pipe(
  v.string(failWith('expected_string')),
  v.transform(normalizeIdentifier),
);

/** Some processors use no PCN or no group. */
const OptionalFieldSchema = v.optional(
  v.pipe(IdentifierSchema, createTextSchema(MAX_CARD_FIELD_LENGTH)),
  '',
);
const RequiredFieldSchema = v.pipe(
  IdentifierSchema,
  createRequiredTextSchema(MAX_CARD_FIELD_LENGTH),
);

export const DiscountCardInputSchema = v.object({
  bin: v.pipe(
    RequiredFieldSchema,
    v.transform(removeSeparators),
    v.regex(/^(\d{6}|\d{8})$/, failWith('invalid_bin')),
  ),
  pcn: OptionalFieldSchema,
  group: OptionalFieldSchema,
  memberId: RequiredFieldSchema,
  helpText: v.optional(createTextSchema(MAX_CARD_HELP_LENGTH), ''),
});
export type DiscountCardInput = v.InferOutput<typeof DiscountCardInputSchema>;

export const DiscountCardChangeSchema = v.object({
  ...DiscountCardInputSchema.entries,
  expectedIssuedAt: v.nullish(InstantInputSchema),
});
export type DiscountCardChange = v.InferOutput<typeof DiscountCardChangeSchema>;

export const DiscountCardRemovalSchema = v.object({
  expectedIssuedAt: v.optional(InstantInputSchema),
});

export const DiscountCardSchema = v.object({
  patientId: v.string(),
  practiceId: v.string(),
  bin: v.string(),
  pcn: v.string(),
  group: v.string(),
  memberId: v.string(),
  helpText: v.string(),
  issuedAt: InstantSchema,
});
export type DiscountCard = v.InferOutput<typeof DiscountCardSchema>;
