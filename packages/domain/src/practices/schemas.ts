import * as v from 'valibot';
import { CountrySchema, EmailSchema } from '../fields/contact';
import { TimeZoneSchema } from '../fields/dates';
import { createRequiredTextSchema, NameSchema } from '../fields/text';

export const PracticeSchema = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  city: v.string(),
  phone: v.string(),
  timeZone: v.string(),
  country: v.string(),
  subscribed: v.boolean(),
  checkinWindowMinutes: v.number(),
});
export type Practice = v.InferOutput<typeof PracticeSchema>;

export const NewPracticeSchema = v.object({
  name: NameSchema,
  address: NameSchema,
  city: NameSchema,
  phone: createRequiredTextSchema(40),
  timeZone: TimeZoneSchema,
  country: v.optional(CountrySchema, 'US'),
  subscribed: v.optional(v.boolean(), true),
});
export type NewPractice = v.InferOutput<typeof NewPracticeSchema>;

export const STAFF_ROLES = ['desk', 'manager'] as const;
export const KEY_ROLES = [...STAFF_ROLES, 'import'] as const;
export type Role = (typeof KEY_ROLES)[number];

export const NewStaffMemberSchema = v.object({
  email: EmailSchema,
  name: NameSchema,
  role: v.picklist(STAFF_ROLES),
});
export type NewStaffMember = v.InferOutput<typeof NewStaffMemberSchema>;

export const NewPracticeKeySchema = v.object({
  name: v.optional(NameSchema, 'Practice system'),
  role: v.picklist(KEY_ROLES),
});
export type NewPracticeKey = v.InferOutput<typeof NewPracticeKeySchema>;

export const StaffProfileSchema = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(KEY_ROLES),
  practice: PracticeSchema,
});
export type StaffProfile = v.InferOutput<typeof StaffProfileSchema>;
